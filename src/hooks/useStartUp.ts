import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { MONO_FONT } from '../constants/metrics';
import { type Jobs, startJobs } from '../jobs';
import { openServices } from '../services';
import { errorText } from '../services/errorText';

export type StartUp =
  | { status: 'loading' }
  | { status: 'ready'; jobs: Jobs }
  | { status: 'failed'; message: string; retry(): void };

const LOADING: StartUp = { status: 'loading' };

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the database are in. */
export function useStartUp(): StartUp {
  const [fontsLoaded, fontError] = useFonts({
    [MONO_FONT]: SpaceMono_400Regular,
    ...MaterialCommunityIcons.font,
  });
  const [startUp, setStartUp] = useState(LOADING);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const starting = openServices().then(startJobs);
    starting.then(
      (jobs) => setStartUp({ status: 'ready', jobs }),
      (error: unknown) =>
        setStartUp({ status: 'failed', message: errorText(error), retry: () => setAttempt(attempt + 1) }),
    );
    return () => void starting.then((jobs) => jobs.dispose()).catch(() => undefined);
  }, [attempt]);

  const shown = fontsLoaded || fontError ? startUp : LOADING;
  useEffect(() => {
    if (shown.status !== 'loading') SplashScreen.hide();
  }, [shown.status]);
  return shown;
}
