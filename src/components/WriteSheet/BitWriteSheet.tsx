import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useBitWrite } from '../../hooks/writing/useBitWrite';
import type { ReadOutcome } from '../../modbus/client/client';
import type { Connection } from '../../types/model';
import type { Row } from '../../values/registers/rows';
import type { BitGoal } from '../../values/writes/bitWrite';
import { presentFacts, reportText } from '../../values/writes/describeWrite';
import { Sheet } from '../dialogs/Sheet';
import { Action } from '../ui/Action';
import { Banner } from '../ui/Banner';
import { Facts } from '../ui/Facts';
import { text } from '../ui/textStyles';
import { LinkBanner } from './LinkBanner';
import { MultipleSwitch } from './MultipleSwitch';
import { WriteConfirmation } from './WriteConfirmation';
import { WriteProgress } from './WriteProgress';
import { WriteResult } from './WriteResult';

interface Props {
  connection: Connection;
  row: Row;
  goal: BitGoal;
  onClose(): void;
}

function whyNoPlan({ bit, isSet }: BitGoal, present: ReadOutcome): string {
  return present.ok
    ? `Bit ${bit} is already ${Number(isSet)}. There is nothing to write.`
    : 'One bit cannot be written while the others are unknown.';
}

export function BitWriteSheet({ connection, row, goal: tapped, onClose }: Props): ReactNode {
  const { goal, present, plan, sending, ending, review, ...flow } = useBitWrite(
    connection,
    row,
    tapped,
    onClose,
  );
  if (sending.progress) return <WriteProgress sending={sending} onClose={onClose} />;
  if (ending && ending.report.outcome.status !== 'not-sent')
    return (
      <WriteResult connection={connection} {...ending} onRetry={review} onEdit={review} onClose={onClose} />
    );

  const lastTry = ending && <Banner tone="notice" message={reportText(ending.plan, ending.report)} />;
  if (plan)
    return (
      <WriteConfirmation
        connection={connection}
        plan={plan}
        present={present}
        notice={lastTry}
        onRetry={review}
        onConfirm={() => flow.send(plan)}
        onCancel={onClose}
      >
        <MultipleSwitch row={row} value={flow.preferMultiple} onChange={flow.setPreferMultiple} />
      </WriteConfirmation>
    );

  const failure = present?.ok ? undefined : present?.failure;
  const actions = (
    <>
      {failure && <Action look="filled" label="Read again" onPress={review} />}
      <Action label="Close" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={`Write bit ${goal.bit}`} onDismiss={onClose} actions={actions}>
      <LinkBanner target={connection.target} failure={failure} onRetry={review} />
      {lastTry}
      <Facts facts={presentFacts([row], present)} />
      {present && <Text style={text.body}>{whyNoPlan(goal, present)}</Text>}
    </Sheet>
  );
}
