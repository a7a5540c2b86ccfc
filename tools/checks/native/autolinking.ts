import { ROOT } from '../../node/folders';
import { runExpo } from './project';

interface ExpoModule {
  packageName: string;
  /** Android only. */
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
  /** Apple only. */
  appDelegateSubscribers?: string[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: Record<string, { sourceDir?: string } | null> }>;
}

function query<T>(command: string, platform: string): T {
  return JSON.parse(runExpo('autolinking', [command, '--platform', platform, '--json'], ROOT)) as T;
}

export function expoModules(platform: 'android' | 'apple'): ExpoModule[] {
  return query<{ modules: ExpoModule[] }>('resolve', platform).modules;
}

export function reactNativeLibraries(platform: 'android' | 'ios'): ReactNativeConfig['dependencies'] {
  return query<ReactNativeConfig>('react-native-config', platform).dependencies;
}

/** The Gradle folder of every library that is linked into the Android app. */
export function androidLibraryFolders(): string[] {
  return [
    ...expoModules('android').flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(reactNativeLibraries('android')).flatMap(
      ({ platforms }) => platforms.android?.sourceDir ?? [],
    ),
  ];
}
