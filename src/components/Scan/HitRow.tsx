import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useAppState } from '../../hooks/useAppState';
import { useRoutes } from '../../hooks/useRoutes';
import type { ScanHit } from '../../reducers/scans';
import type { Connection } from '../../types/model';
import { sameTarget } from '../../values/connections/describeTarget';
import { TARGET_ICONS } from '../ui/Icon';
import { ListRow, RowButton } from '../ui/ListRow';
import { text } from '../ui/textStyles';
import { describeHit } from './scanWords';

function reaches(connection: Connection, { target, unitIds }: ScanHit): boolean {
  return (
    sameTarget(target, connection.target) &&
    (unitIds.length === 0 || unitIds.includes(connection.defaultUnit))
  );
}

/** A tap prefills a connection. Once there is one, a tap opens its Poll Table. */
export function HitRow({ hit, onLeave }: { hit: ScanHit; onLeave(): void }): ReactNode {
  const navigation = useRoutes();
  const connectionId = useAppState(
    ({ connections }) => connections.findLast((saved) => reaches(saved, hit))?.id,
  );
  const { target, unitIds, timeoutMs } = hit;
  const row = { icon: TARGET_ICONS[target.type], ...describeHit(hit) };
  const create = (): void =>
    navigation.navigate('ConnectionEditor', {
      type: target.type,
      known: { target, timeoutMs, defaultUnit: unitIds[0] },
    });
  if (!connectionId) return <ListRow {...row} onPress={create} />;

  const open = (): void => {
    onLeave();
    navigation.navigate('PollTable', { connectionId });
  };
  return (
    <ListRow
      {...row}
      status={<Text style={text.strong}>Saved</Text>}
      button={<RowButton icon="plus" label={`Add another connection to ${row.title}`} onPress={create} />}
      onPress={open}
    />
  );
}
