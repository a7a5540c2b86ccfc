import type { ReactNode } from 'react';

import { useRoutes } from '../../hooks/useRoutes';
import { Action, type ActionProps } from '../ui/Action';

export function AboutAction({ stacked }: Pick<ActionProps, 'stacked'>): ReactNode {
  const navigation = useRoutes();
  return (
    <Action
      stacked={stacked}
      icon="information-outline"
      label="About"
      onPress={() => navigation.navigate('About')}
    />
  );
}
