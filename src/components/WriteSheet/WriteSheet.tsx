import type { ReactNode } from 'react';

import { useWriteFlow } from '../../hooks/writing/useWriteFlow';
import type { Connection } from '../../types/model';
import type { Row } from '../../values/registers/rows';
import { WriteConfirmation } from './WriteConfirmation';
import { WriteEntry } from './WriteEntry';
import { WriteProgress } from './WriteProgress';
import { WriteResult } from './WriteResult';

interface Props {
  connection: Connection;
  row: Row;
  onClose(): void;
}

export function WriteSheet({ connection, row, onClose }: Props): ReactNode {
  const { stage, sending, form, present, ...flow } = useWriteFlow(connection, row, onClose);
  if (sending.progress) return <WriteProgress sending={sending} onClose={onClose} />;

  switch (stage.name) {
    case 'entry':
      return (
        <WriteEntry
          connection={connection}
          row={row}
          form={form}
          present={present}
          onRetry={() => flow.readAgain([row])}
          onReview={flow.review}
          onCancel={onClose}
        />
      );
    case 'confirm':
      return (
        <WriteConfirmation
          connection={connection}
          plan={stage.plan}
          present={present}
          onRetry={() => flow.readAgain(stage.plan.rows)}
          onConfirm={() => flow.send(stage.plan)}
          onCancel={flow.edit}
        />
      );
    case 'result':
      return (
        <WriteResult
          connection={connection}
          plan={stage.plan}
          report={stage.report}
          onRetry={flow.review}
          onEdit={flow.edit}
          onClose={onClose}
        />
      );
  }
}
