import type { ReactNode } from 'react';

import type { WriteOutcome } from '../../modbus/client/writeOutcome';
import { adviseOn } from '../../modbus/messages/advice';
import { describeFailure } from '../../modbus/messages/failure';
import type { Connection } from '../../types/model';
import { newValuesText, readText, reportText } from '../../values/writes/describeWrite';
import type { WritePlan } from '../../values/writes/writePlan';
import type { WriteReport } from '../../values/writes/writeReport';
import { Sheet } from '../dialogs/Sheet';
import { Action } from '../ui/Action';
import { Banner } from '../ui/Banner';
import { Facts } from '../ui/Facts';
import { LinkBanner } from './LinkBanner';

interface Props {
  connection: Connection;
  plan: WritePlan;
  report: WriteReport;
  onRetry(): void;
  onEdit(): void;
  onClose(): void;
}

const TITLES: Record<WriteOutcome['status'], string> = {
  done: 'The write was accepted',
  refused: 'The device refused',
  'not-sent': 'Nothing was sent',
  unconfirmed: 'Check the device',
};

function adviceOn({ request }: WritePlan, { outcome, readBack }: WriteReport): string {
  if (outcome.status === 'done')
    return readBack?.ok ? 'It may limit this setting, or reset it by itself.' : 'Check it on the device.';
  const { status, failure } = outcome;
  return status === 'unconfirmed'
    ? `${describeFailure(failure)}. It is not sent again.`
    : adviseOn(failure, { functionCode: request.functionCode });
}

export function WriteResult({ connection, plan, report, onRetry, onEdit, onClose }: Props): ReactNode {
  const { outcome, readBack } = report;
  const actions = (
    <>
      <Action look="filled" label="Close" onPress={onClose} />
      {!readBack && <Action label="Back to the value" onPress={onEdit} />}
    </>
  );
  return (
    <Sheet title={TITLES[outcome.status]} onDismiss={onClose} actions={actions}>
      {outcome.status === 'not-sent' && outcome.failure.kind === 'adapter' ? (
        <LinkBanner target={connection.target} failure={outcome.failure} onRetry={onRetry} />
      ) : (
        <Banner
          tone={outcome.status === 'done' ? 'notice' : 'failure'}
          message={reportText(plan, report)}
          advice={adviceOn(plan, report)}
        />
      )}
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
