import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { useJobs } from '../hooks/useJobs';
import type { AppStore } from '../reducers/store';
import type { Routes } from '../types/routes';

type Navigation = Pick<NativeStackNavigationProp<Routes>, 'isFocused' | 'addListener'>;

function quietWhileCovered(store: AppStore, navigation: Navigation): AppStore {
  return {
    ...store,
    subscribe(listener) {
      // A back swipe shows the screen before it has the focus, and it must not show old values then.
      let isAppearing = false;
      const refresh = (): void => {
        if (isAppearing || navigation.isFocused()) listener();
      };
      const subscriptions = [
        store.subscribe(refresh),
        navigation.addListener('focus', refresh),
        navigation.addListener('transitionStart', ({ data }) => {
          isAppearing = !data.closing;
          refresh();
        }),
        navigation.addListener('transitionEnd', () => (isAppearing = false)),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Screens stay mounted under the one on top. This keeps them from rendering each reply unseen. */
export function WhileInSight({
  navigation,
  children,
}: {
  navigation: Navigation;
  children: ReactNode;
}): ReactNode {
  const { store } = useJobs();
  const quietStore = useMemo(() => quietWhileCovered(store, navigation), [store, navigation]);
  return <StoreProvider store={quietStore}>{children}</StoreProvider>;
}
