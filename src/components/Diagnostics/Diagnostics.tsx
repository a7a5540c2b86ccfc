import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFrameFreeze } from '../../hooks/diagnostics/useFrames';
import { useShareDiagnostics } from '../../hooks/diagnostics/useShareDiagnostics';
import { usePollControls } from '../../hooks/polling/usePollControls';
import type { Connection } from '../../types/model';
import { Action } from '../ui/Action';
import { BottomBar } from '../ui/BottomBar';
import { Tabs } from '../ui/Tabs';
import { layout } from '../ui/textStyles';
import { FigureList } from './FigureList';
import { FrameList } from './FrameList';

const TABS = ['Figures', 'Frames'] as const;

export function Diagnostics({ connection }: { connection: Connection }): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Figures');
  const [frozen, freeze] = useFrameFreeze(connection.id);
  const { resetCounters } = usePollControls(connection.id);
  const share = useShareDiagnostics(connection, frozen);

  const toggleFreeze = (): void => {
    freeze(!frozen);
    setTab('Frames');
  };
  const reset = (): void => {
    freeze(false);
    resetCounters();
  };

  return (
    <View style={layout.fill}>
      <Tabs labels={TABS} selected={tab} onSelect={setTab} />
      {tab === 'Figures' ? (
        <FigureList connection={connection} />
      ) : (
        <FrameList connection={connection} frozen={frozen} />
      )}
      <BottomBar>
        <Action
          stacked
          icon={frozen ? 'play' : 'pause'}
          label={frozen ? 'Resume frames' : 'Freeze frames'}
          onPress={toggleFreeze}
        />
        <Action stacked icon="share-variant-outline" label="Share" onPress={share} />
        <Action stacked icon="restore" label="Reset" onPress={reset} />
      </BottomBar>
    </View>
  );
}
