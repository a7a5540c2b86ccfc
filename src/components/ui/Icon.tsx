import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { colors } from '../../constants/colors';
import type { Target } from '../../types/model';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const TARGET_ICONS: Record<Target['type'], IconName> = { tcp: 'lan', rtu: 'usb' };

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the words beside it carry the meaning. */
export function Icon({ name, size = 24, color = colors.text }: Props): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
