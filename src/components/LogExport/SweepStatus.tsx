import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSweep } from '../../hooks/logging/useSweep';
import { Banner } from '../ui/Banner';
import { Progress } from '../ui/Progress';

export function SweepStatus(): ReactNode {
  const { sweep, retry } = useSweep();
  if (!sweep) return null;
  if ('failure' in sweep) {
    return (
      <Banner
        tone="failure"
        message={`Could not finish deleting: ${sweep.failure}`}
        advice="It needs 2 MB of free storage."
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  return (
    <View>
      <Banner tone="notice" message="Deleting logs…" />
      <Progress label="Delete progress" fraction={sweep.percent / 100} />
    </View>
  );
}
