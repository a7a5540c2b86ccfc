import type { ReactNode } from 'react';

import { describeWrite, type WriteOutcome } from '../../modbus/client/writeOutcome';
import { adviseOn } from '../../modbus/messages/advice';
import { describeFailure } from '../../modbus/messages/failure';
import { newValuesText, readText } from '../../values/writes/describeWrite';
import type { WritePlan } from '../../values/writes/writePlan';
import type { WriteReport } from '../../values/writes/writeReport';
import { Sheet } from '../dialogs/Sheet';
import { Action } from '../ui/Action';
import { Banner } from '../ui/Banner';
import { Facts } from '../ui/Facts';

interface Props {
  plan: WritePlan;
  report: WriteReport;
  onEdit(): void;
  onClose(): void;
}

const TITLES: Record<WriteOutcome['status'], string> = {
  done: 'The write was accepted',
  refused: 'The device refused',
  'not-sent': 'Nothing was sent',
  unconfirmed: 'Check the device',
};

function OutcomeBanner({ outcome, readBack }: WriteReport): ReactNode {
  if (outcome.status === 'done') {
    const message = readBack?.ok
      ? 'The device holds another value. It may limit this setting.'
      : 'The value could not be read back.';
    return <Banner tone="notice" message={message} />;
  }
  const { status, failure } = outcome;
  const advice =
    status === 'unconfirmed'
      ? `${describeFailure(failure)}. It is not sent again.`
      : adviseOn(failure, false);
  return <Banner tone="failure" message={describeWrite(outcome)} advice={advice} />;
}

export function WriteResult({ plan, report, onEdit, onClose }: Props): ReactNode {
  const { outcome, readBack } = report;
  const actions = (
    <>
      <Action look="filled" label="Close" onPress={onClose} />
      {!readBack && <Action label="Back to the value" onPress={onEdit} />}
    </>
  );
  return (
    <Sheet title={TITLES[outcome.status]} onDismiss={onClose} actions={actions}>
      <OutcomeBanner {...report} />
      {readBack && (
        <Facts
          facts={[
            { label: 'Sent', text: newValuesText(plan), mono: true },
            { label: 'Device holds', text: readText(plan.rows, readBack), mono: readBack.ok },
          ]}
        />
      )}
    </Sheet>
  );
}
