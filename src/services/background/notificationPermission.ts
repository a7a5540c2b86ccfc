import { PermissionsAndroid, Platform } from 'react-native';

/** Earlier versions need no permission. */
const ANDROID_13 = 33;

export async function askToNotify(): Promise<void> {
  if (Number(Platform.Version) >= ANDROID_13)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}
