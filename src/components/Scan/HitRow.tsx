import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useAppState } from '../../hooks/useAppState';
import { useRoutes } from '../../hooks/useRoutes';
import type { ScanHit } from '../../reducers/scans';
import type { Connection, ConnectionSettings } from '../../types/model';
import { overRtu, RTU_OVER_TCP, sameTarget } from '../../values/connections/describeTarget';
import { RtuOffer } from '../RtuOffer/RtuOffer';
import { TARGET_ICONS } from '../ui/Icon';
import { ListRow, RowButton } from '../ui/ListRow';
import { text } from '../ui/textStyles';
import { describeHit } from './scanWords';

function reaches(connection: Connection, { target, unitIds }: ScanHit): boolean {
  if (unitIds.length > 0)
    return sameTarget(target, connection.target) && unitIds.includes(connection.defaultUnit);
  return [target, overRtu(target)].some((either) => sameTarget(either, connection.target));
}

/** A tap prefills a connection. Once there is one, a tap opens its Poll Table. */
export function HitRow({ hit, onLeave }: { hit: ScanHit; onLeave(): void }): ReactNode {
  const navigation = useRoutes();
  const saved = useAppState(({ connections }) => connections.findLast((each) => reaches(each, hit)));
  const { target, unitIds, silentSlaveId, timeoutMs } = hit;
  const row = { icon: TARGET_ICONS[target.type], ...describeHit(hit) };
  const prefill = (known: Partial<ConnectionSettings>): void =>
    navigation.navigate('ConnectionEditor', { type: target.type, known: { ...known, timeoutMs } });
  const create = (): void => prefill({ target, defaultUnit: unitIds[0] ?? silentSlaveId });
  const createOverRtu = (): void => {
    if (navigation.isFocused()) prefill({ target: overRtu(target), defaultUnit: silentSlaveId });
  };
  if (!saved) {
    return (
      <>
        <ListRow {...row} onPress={create} />
        {silentSlaveId !== undefined && (
          <RtuOffer
            key={row.title}
            trial={{ target, unitId: silentSlaveId, timing: { timeoutMs } }}
            onAnswer={createOverRtu}
          />
        )}
      </>
    );
  }

  const open = (): void => {
    onLeave();
    navigation.navigate('PollTable', { connectionId: saved.id });
  };
  return (
    <ListRow
      {...row}
      detail={sameTarget(saved.target, target) ? row.detail : RTU_OVER_TCP}
      status={<Text style={text.strong}>Saved</Text>}
      button={<RowButton icon="plus" label={`Add another connection to ${row.title}`} onPress={create} />}
      onPress={open}
    />
  );
}
