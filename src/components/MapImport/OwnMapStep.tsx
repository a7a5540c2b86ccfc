import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { MAX_BLOCKS } from '../../constants/limits';
import { useSupportsUsb } from '../../hooks/useAdapters';
import { onEachUnit } from '../../maps/addContents';
import type { OwnMap } from '../../maps/own/readOwnMap';
import type { ConnectionContents, ConnectionSettings } from '../../types/model';
import { typedName } from '../../values/connections/names';
import { DEFAULT_UNIT } from '../../values/input/connectionForm';
import { countText } from '../../values/numbers/counts';
import { useBackStep } from '../dialogs/useBackStep';
import { Fields, FORM_SCROLLING } from '../forms/Fields';
import { FormScroll } from '../forms/FormScroll';
import { SectionBand } from '../ui/Bands';
import { Banner } from '../ui/Banner';
import { List } from '../ui/List';
import { FinishBar } from './FinishBar';
import { MapBand, type OpenedProps } from './MapBand';
import { SkippedLine } from './SkippedLine';
import { parseUnits, UnitsField, unitsLabel } from './UnitsField';

/** A name that the app made from the target goes with it. */
function withoutTarget({ target, ...settings }: Partial<ConnectionSettings>): Partial<ConnectionSettings> {
  const { name = '', defaultUnit = DEFAULT_UNIT } = settings;
  return target ? { ...settings, name: typedName({ name, target, defaultUnit }) } : settings;
}

/** Repeats the blocks of one unit on each of these. Its name stays with its own id. */
function onUnits({ blocks, units = {}, ...rest }: ConnectionContents, unitIds: number[]): ConnectionContents {
  return {
    ...rest,
    blocks: onEachUnit(blocks, unitIds),
    units: Object.fromEntries(Object.entries(units).filter(([unitId]) => unitIds.includes(Number(unitId)))),
  };
}

/** A file in the app's own format needs no answers. A whole, shared connection goes straight to the editor. */
export function OwnMapStep(props: OpenedProps & { map: OwnMap }): ReactNode {
  const { map, connection, fileName, onBack, onFinish } = props;
  const { settings, contents, skipped } = map;
  const question = useBackStep({ stepBack: onBack });
  const lacksUsb = !useSupportsUsb() && !connection && settings.target?.type === 'rtu';
  const known = lacksUsb ? withoutTarget(settings) : settings;
  const { target, defaultUnit = DEFAULT_UNIT } = connection ?? known;

  const fileUnits = [...new Set(contents.blocks.map(({ unitId }) => unitId))];
  const isOneUnit = fileUnits.length === 1;
  const [unitsText, setUnitsText] = useState(map.namesUnits ? fileUnits.join() : String(defaultUnit));
  const units = parseUnits(unitsText, target);

  const finish = (): void => {
    if (!units.ok) return;
    if (!isOneUnit || units.value.join() === fileUnits.join()) void onFinish(contents, known);
    else void onFinish(onUnits(contents, units.value), { ...known, defaultUnit: units.value[0] });
  };
  const skipIfWhole = useEffectEvent(() => {
    if (!connection && known.target && skipped.length === 0 && contents.blocks.length <= MAX_BLOCKS) finish();
  });
  useEffect(() => skipIfWhole(), []);

  const head = (
    <>
      <MapBand
        fileName={fileName}
        detail={`${countText(contents.blocks.length, 'block')} on ${countText(fileUnits.length, 'unit')}`}
      />
      {lacksUsb && (
        <Banner
          tone="notice"
          message="This connection used a USB adapter, which needs Android"
          advice="Continue to read the same registers through a gateway or serial converter on the network."
        />
      )}
      {isOneUnit && (
        <Fields>
          <UnitsField target={target} value={unitsText} onChange={setUnitsText} />
        </Fields>
      )}
      {skipped.length > 0 && <SectionBand title={`Skipped: ${skipped.length}`} />}
    </>
  );
  return (
    <>
      <List
        {...FORM_SCROLLING}
        renderScrollComponent={FormScroll}
        data={skipped}
        renderItem={({ item }) => <SkippedLine row={item} />}
        ListHeaderComponent={head}
      />
      <FinishBar
        connection={connection}
        blocks={contents.blocks}
        unitIds={isOneUnit && units.ok ? units.value : null}
        skippedCount={skipped.length}
        problem={units.ok ? null : `${unitsLabel(target)}: ${units.error}`}
        onFinish={finish}
      />
      {question}
    </>
  );
}
