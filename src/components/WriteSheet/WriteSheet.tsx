import { type ReactNode, useState } from 'react';
import { Keyboard, Text } from 'react-native';

import { useAttempt } from '../../hooks/useAttempt';
import { useForm } from '../../hooks/useForm';
import { usePresentValue } from '../../hooks/usePresentValue';
import { useSendWrite } from '../../hooks/useSendWrite';
import type { Connection } from '../../types/model';
import type { Row } from '../../values/registers/rows';
import { planWrite, rangeOfRows, type WriteDraft, type WritePlan } from '../../values/writes/writePlan';
import { holdsWhatWasWritten, type WriteReport } from '../../values/writes/writeReport';
import { Sheet } from '../dialogs/Sheet';
import { useDismissGuard } from '../dialogs/useQuestion';
import { text } from '../ui/textStyles';
import { WriteConfirmation } from './WriteConfirmation';
import { WriteEntry } from './WriteEntry';
import { WriteResult } from './WriteResult';

interface Props {
  connection: Connection;
  row: Row;
  onClose(): void;
}

type Stage =
  | { name: 'entry' }
  | { name: 'confirm' | 'sending'; plan: WritePlan }
  | { name: 'result'; plan: WritePlan; report: WriteReport };

const ENTRY: Stage = { name: 'entry' };
const BLANK_DRAFT: WriteDraft = { texts: [''], preferMultiple: false };

/** Type, confirm, send, read back. Only a write that the device now holds closes the sheet by itself. */
export function WriteSheet({ connection, row, onClose }: Props): ReactNode {
  const sendWrite = useSendWrite(connection);
  const attempt = useAttempt();
  const form = useForm(BLANK_DRAFT, (draft) => planWrite(row, draft));
  const [stage, setStage] = useState(ENTRY);
  const [readRows, setReadRows] = useState([row]);
  const present = usePresentValue(connection, rangeOfRows(readRows));
  const [question, dismiss] = useDismissGuard(form.draft.texts.some(Boolean), onClose);

  const review = (): void => {
    const plan = form.submit();
    if (!plan) return;
    Keyboard.dismiss();
    setReadRows(plan.rows);
    setStage({ name: 'confirm', plan });
  };

  const send = async (plan: WritePlan): Promise<void> => {
    setStage({ name: 'sending', plan });
    const finished = await attempt('finish the write', async () => {
      const report = await sendWrite(plan);
      const { outcome, readBack } = report;
      if (outcome.status === 'done' && readBack?.ok && holdsWhatWasWritten(plan, readBack.cells)) onClose();
      else setStage({ name: 'result', plan, report });
    });
    if (!finished) onClose();
  };

  switch (stage.name) {
    case 'entry':
      return (
        <>
          <WriteEntry
            connection={connection}
            row={row}
            form={form}
            present={present}
            onReview={review}
            onCancel={onClose}
            onDismiss={dismiss}
          />
          {question}
        </>
      );
    case 'confirm':
      return (
        <WriteConfirmation
          connection={connection}
          plan={stage.plan}
          present={present}
          onConfirm={() => send(stage.plan)}
          onCancel={() => setStage(ENTRY)}
        />
      );
    case 'sending':
      return (
        <Sheet title="Writing…" onDismiss={() => undefined}>
          <Text style={text.body}>Sending once, then reading the value back.</Text>
        </Sheet>
      );
    case 'result':
      return (
        <WriteResult
          plan={stage.plan}
          report={stage.report}
          onEdit={() => setStage(ENTRY)}
          onClose={onClose}
        />
      );
  }
}
