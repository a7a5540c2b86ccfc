import { type Preference, preferencesChanged, selectPreference } from '../reducers/preferences';
import { useAppState } from './useAppState';
import { useAttempt } from './useAttempt';
import { useJobs } from './useJobs';

export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => void] {
  const { store, services } = useJobs();
  const attempt = useAttempt();
  const remember = (value: Value): void => {
    store.dispatch(preferencesChanged({ [preference.name]: value }));
    void attempt('remember the setting', () => services.preferences.save(preference.name, value));
  };
  return [useAppState((state) => selectPreference(state, preference)), remember];
}
