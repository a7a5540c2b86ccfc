import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { paceStore, type Sight } from '../hooks/polling/redrawPace';
import { useJobs } from '../hooks/useJobs';
import type { Lifecycle } from '../services/lifecycle';
import type { Routes } from '../types/routes';

type Navigation = Pick<NativeStackNavigationProp<Routes>, 'isFocused' | 'addListener'>;

function sightOf(navigation: Navigation, lifecycle: Lifecycle): Sight {
  // A back swipe shows the screen before it has the focus, and it must not show old values then.
  let isAppearing = false;
  return {
    isInSight: () => lifecycle.visibility() !== 'background' && (isAppearing || navigation.isFocused()),
    onChange(listener) {
      const subscriptions = [
        lifecycle.onChange(listener),
        navigation.addListener('focus', listener),
        navigation.addListener('transitionStart', ({ data }) => {
          isAppearing = !data.closing;
          listener();
        }),
        navigation.addListener('transitionEnd', () => (isAppearing = false)),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Screens stay mounted under the one on top, and in the background. This keeps them from rendering unseen. */
export function WhileInSight({
  navigation,
  children,
}: {
  navigation: Navigation;
  children: ReactNode;
}): ReactNode {
  const { store, services } = useJobs();
  const pacedStore = useMemo(
    () => paceStore(store, services.clock, sightOf(navigation, services.lifecycle)),
    [store, services, navigation],
  );
  return <StoreProvider store={pacedStore}>{children}</StoreProvider>;
}
