import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Routes } from '../types/routes';

export function useRoutes(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
