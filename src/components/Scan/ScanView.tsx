import { type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { useScanControls } from '../../hooks/discovery/useScanControls';
import { useAppState } from '../../hooks/useAppState';
import type { Target } from '../../types/model';
import { AboveKeyboard, Fields, FORM_SCROLLING } from '../forms/Fields';
import { FormScroll } from '../forms/FormScroll';
import { Action } from '../ui/Action';
import { AdapterBanner } from '../ui/AdapterBanner';
import { SectionBand } from '../ui/Bands';
import { Banner } from '../ui/Banner';
import { BottomSpace } from '../ui/BottomBar';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Progress } from '../ui/Progress';
import { SwitchPill } from '../ui/SwitchPill';
import { HitRow } from './HitRow';
import { describeGarbled, describeProgress, emptyScanAdvice, GARBLED_ADVICE } from './scanWords';

interface Props {
  type: Target['type'];
  adapterId?: string;
  onStart(): void;
  /** The form's fields. */
  children: ReactNode;
}

/** The switch, the form, the progress and the hits of either scan. */
export function ScanView({ type, adapterId, onStart, children }: Props): ReactNode {
  const controls = useScanControls();
  const scan = useAppState((state) => state.scans[type]);
  const { status, hits, probed, total, stoppedBy } = scan;
  const garbled = describeGarbled(scan);
  const isRunning = status === 'running';
  const cancel = (): void => controls.cancel(type);
  // Nothing probes a plant's network from a screen that is gone.
  useEffect(() => () => controls.cancel(type), [controls, type]);

  const start = (): void => {
    Keyboard.dismiss();
    onStart();
  };

  const head = (
    <View>
      {type === 'tcp' && <OfflineBanner />}
      <SwitchPill label="Scan" value={isRunning} onChange={(on) => (on ? start() : cancel())} />
      <Fields>{children}</Fields>
      {stoppedBy && <AdapterBanner failure={stoppedBy} adapterId={adapterId} onRetry={start} />}
      {status !== 'idle' && (
        <>
          <Progress label="Scan progress" fraction={probed / total} />
          <SectionBand title={`Found: ${hits.length}`} detail={describeProgress(scan)}>
            {isRunning && <Action label="Cancel" onPress={cancel} />}
          </SectionBand>
          {garbled && <Banner tone="notice" message={garbled} advice={GARBLED_ADVICE} />}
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
        renderScrollComponent={FormScroll}
        data={hits}
        keyExtractor={(hit) => String(hit.rank)}
        renderItem={({ item }) => <HitRow hit={item} onLeave={cancel} />}
        ListHeaderComponent={head}
        ListEmptyComponent={empty || null}
        ListFooterComponent={BottomSpace}
      />
    </AboveKeyboard>
  );
}
