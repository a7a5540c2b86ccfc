import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { MONO_FONT } from '../constants/metrics';
import { type Jobs, startJobs } from '../jobs';
import { openServices } from '../services';
import { errorText } from '../services/errorText';
import { oncePerRuntime } from '../services/runtime';

export type StartUp =
  | { status: 'loading' }
  | { status: 'ready'; jobs: Jobs }
  | { status: 'failed'; message: string; retry(): void };

const LOADING: StartUp = { status: 'loading' };

void SplashScreen.preventAutoHideAsync();

/**
 * Android mounts the app again on a change of font size or language. Polls and logs go on through
 * that, and a database opened a second time would be closed when the first handle is collected.
 */
async function runningJobs(): Promise<Jobs> {
  const services = await oncePerRuntime('services', openServices);
  return oncePerRuntime('jobs', () => startJobs(services));
}

/** Holds the splash screen until the fonts and the database are in. */
export function useStartUp(): StartUp {
  const [fontsLoaded, fontError] = useFonts({
    [MONO_FONT]: SpaceMono_400Regular,
    ...MaterialCommunityIcons.font,
  });
  const [startUp, setStartUp] = useState(LOADING);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    runningJobs().then(
      (jobs) => setStartUp({ status: 'ready', jobs }),
      (error: unknown) =>
        setStartUp({ status: 'failed', message: errorText(error), retry: () => setAttempt(attempt + 1) }),
    );
  }, [attempt]);

  const shown = fontsLoaded || fontError ? startUp : LOADING;
  useEffect(() => {
    if (shown.status !== 'loading') SplashScreen.hide();
  }, [shown.status]);
  return shown;
}
