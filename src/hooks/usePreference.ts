import { useCallback } from 'react';

import { type Preference, preferencesChanged, selectPreference } from '../reducers/preferences';
import { useAppState } from './useAppState';
import { useAttempt } from './useAttempt';
import { useJobs } from './useJobs';

export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => void] {
  const { store, services } = useJobs();
  const attempt = useAttempt();
  const { name } = preference;
  const remember = useCallback(
    (value: Value) => {
      store.dispatch(preferencesChanged({ [name]: value }));
      void attempt('remember the setting', () => services.preferences.save(name, value));
    },
    [store, services, attempt, name],
  );
  return [useAppState((state) => selectPreference(state, preference)), remember];
}
