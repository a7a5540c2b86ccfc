import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFigures } from '../../hooks/diagnostics/useFigures';
import type { Connection } from '../../types/model';
import { unitWord } from '../../values/connections/describeTarget';
import { connectionFacts, countsText, ROUND_TRIP_LEGEND } from '../../values/diagnostics/figureText';
import { partTitle } from '../../values/diagnostics/findingText';
import type { Part, UnitReport } from '../../values/diagnostics/unitReports';
import { Fields } from '../forms/Fields';
import { SectionBand } from '../ui/Bands';
import { EmptyState } from '../ui/EmptyState';
import { Facts } from '../ui/Facts';
import { List } from '../ui/List';
import { PartLine, UnitLine } from './FigureLines';
import { Findings } from './Findings';

interface Line {
  unit: UnitReport;
  /** Left out on the unit's own line. */
  part?: Part;
}

/** A new finding must come into sight, not grow above the top of the screen. */
const STAY_AT_TOP = { disabled: true };

export function FigureList({ connection }: { connection: Connection }): ReactNode {
  const { target, pollMs } = connection;
  const { counters, cycle, units, findings, isLinkDown } = useFigures(connection);
  const [opened, setOpened] = useState<Partial<Record<number, boolean>>>({});
  const isOpen = ({ unitId }: UnitReport): boolean => opened[unitId] ?? units.length === 1;
  const lines = units.flatMap((unit): Line[] =>
    isOpen(unit) ? [{ unit }, ...unit.parts.map((part) => ({ unit, part }))] : [{ unit }],
  );

  const head = (
    <View>
      <Findings findings={findings} connection={connection} />
      <SectionBand title={countsText(counters)} />
      <Fields>
        <Facts facts={connectionFacts(counters, cycle, pollMs)} />
      </Fields>
      <SectionBand title={`${unitWord(target.type)}s: ${units.length}`} detail={ROUND_TRIP_LEGEND} />
    </View>
  );

  return (
    <List
      testID="figures"
      data={lines}
      keyExtractor={({ unit, part }) => `${unit.unitId} ${part ? partTitle(part) : ''}`}
      getItemType={({ part }) => (part ? 'part' : 'unit')}
      renderItem={({ item: { unit, part } }) =>
        part ? (
          <PartLine unit={unit} part={part} connection={connection} />
        ) : (
          <UnitLine
            unit={unit}
            connection={connection}
            isLinkDown={isLinkDown}
            isOpen={isOpen(unit)}
            onPress={() => setOpened({ ...opened, [unit.unitId]: !isOpen(unit) })}
          />
        )
      }
      maintainVisibleContentPosition={STAY_AT_TOP}
      ListHeaderComponent={head}
      ListEmptyComponent={
        <EmptyState icon="table" title="Nothing to count yet" advice="Add a block and start polling." />
      }
    />
  );
}
