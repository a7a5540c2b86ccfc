import type { ReactNode } from 'react';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { Icon, type IconName } from './Icon';

const { page, band, text, secondaryText, focus } = colors;

/** Replaces every tint of Paper's default purple. */
export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: focus,
    secondary: focus,
    tertiary: focus,
    primaryContainer: band,
    secondaryContainer: band,
    onSecondaryContainer: text,
    background: page,
    surface: page,
    surfaceVariant: band,
    surfaceDisabled: colors.pressed,
    onBackground: text,
    onSurface: text,
    onSurfaceVariant: secondaryText,
    onSurfaceDisabled: secondaryText,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.failure,
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: page,
      level2: page,
      level3: page,
      level4: page,
      level5: page,
    },
  },
};

export const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};
