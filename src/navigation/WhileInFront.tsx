import { type ReactNode, useEffect, useMemo } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { paceStore } from '../hooks/polling/redrawPace';
import { useJobs } from '../hooks/useJobs';

/** Keeps what is drawn outside the screens, dialogs and toasts, from rendering in the background. */
export function WhileInFront({ children }: { children: ReactNode }): ReactNode {
  const { store, services } = useJobs();
  const { clock, lifecycle, showHeldMessages } = services;
  const pacedStore = useMemo(
    () =>
      paceStore(store, clock, {
        isInSight: () => lifecycle.visibility() !== 'background',
        onChange: lifecycle.onChange,
      }),
    [store, clock, lifecycle],
  );
  useEffect(() => {
    // An activity that Android had destroyed is in front before anything is mounted in it.
    showHeldMessages();
    return lifecycle.onChange(showHeldMessages);
  }, [lifecycle, showHeldMessages]);
  return <StoreProvider store={pacedStore}>{children}</StoreProvider>;
}
