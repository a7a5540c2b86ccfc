import { type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { useAppState } from '../../hooks/useAppState';
import { useRoutes } from '../../hooks/useRoutes';
import { useScanControls } from '../../hooks/useScanControls';
import type { Scan, ScanHit } from '../../reducers/scans';
import type { Target } from '../../types/model';
import { AboveKeyboard, Fields, FORM_SCROLLING } from '../forms/Fields';
import { Action } from '../ui/Action';
import { AdapterBanner } from '../ui/AdapterBanner';
import { SectionBand } from '../ui/Bands';
import { BottomSpace } from '../ui/BottomBar';
import { EmptyState } from '../ui/EmptyState';
import { TARGET_ICONS } from '../ui/Icon';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Progress } from '../ui/Progress';
import { SwitchPill } from '../ui/SwitchPill';
import { describeHit, emptyScanAdvice } from './scanWords';

interface Props {
  type: Target['type'];
  onStart(): void;
  /** The form's fields. */
  children: ReactNode;
}

const STATUS_WORDS: Record<Scan['status'], string> = {
  idle: '',
  running: 'Scanning',
  done: 'Finished',
  cancelled: 'Stopped',
};

/** The switch, the form, the progress and the hits of either scan. */
export function ScanView({ type, onStart, children }: Props): ReactNode {
  const controls = useScanControls();
  const navigation = useRoutes();
  const scan = useAppState((state) => state.scans[type]);
  const { status, hits, probed, total, stoppedBy } = scan;
  const isRunning = status === 'running';
  const cancel = (): void => controls.cancel(type);
  // Nothing probes a plant's network from a screen that is gone.
  useEffect(() => () => controls.cancel(type), [controls, type]);

  const start = (): void => {
    Keyboard.dismiss();
    onStart();
  };
  const createConnection = ({ target, unitIds }: ScanHit): void =>
    navigation.navigate('ConnectionEditor', { type, known: { target, defaultUnit: unitIds[0] } });

  const head = (
    <View>
      {type === 'tcp' && <OfflineBanner />}
      <SwitchPill label="Scan" value={isRunning} onChange={(on) => (on ? start() : cancel())} />
      <Fields>{children}</Fields>
      {stoppedBy && <AdapterBanner failure={stoppedBy} onRetry={start} />}
      {status !== 'idle' && (
        <>
          <Progress label="Scan progress" fraction={probed / total} />
          <SectionBand
            title={`Found: ${hits.length}`}
            detail={`${STATUS_WORDS[status]}, ${probed} of ${total} tried`}
          >
            {isRunning && <Action label="Cancel" onPress={cancel} />}
          </SectionBand>
        </>
      )}
    </View>
  );
  const empty =
    status === 'done' ? (
      <EmptyState icon="magnify-close" title="Nothing found" advice={emptyScanAdvice(scan)} />
    ) : (
      status === 'idle' && (
        <EmptyState
          icon="radar"
          title="Ready to scan"
          advice="Switch Scan on to look for devices. A scan only reads."
        />
      )
    );

  return (
    <AboveKeyboard>
      <List
        {...FORM_SCROLLING}
        data={hits}
        keyExtractor={(hit) => describeHit(hit).title}
        renderItem={({ item }) => (
          <ListRow icon={TARGET_ICONS[type]} {...describeHit(item)} onPress={() => createConnection(item)} />
        )}
        ListHeaderComponent={head}
        ListEmptyComponent={empty || null}
        ListFooterComponent={BottomSpace}
      />
    </AboveKeyboard>
  );
}
