import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard, Text } from 'react-native';
import { Portal } from 'react-native-paper';

import { Action } from '../ui/Action';
import { text } from '../ui/textStyles';
import { ConfirmAction } from './ConfirmAction';
import { Sheet } from './Sheet';

export interface Question {
  title: string;
  message: string;
  yes: string;
  /** A second way to go on, besides Cancel. */
  no?: string;
}

type Answer = 'yes' | 'no' | 'cancel';

export type Ask = (question: Question) => Promise<Answer>;

/** True if there is nothing to ask, or the answer is yes. */
export async function agrees(ask: Ask, question: Question | null): Promise<boolean> {
  return !question || (await ask(question)) === 'yes';
}

const DISCARD_QUESTION: Question = {
  title: 'Discard changes?',
  message: 'What you entered here will be lost.',
  yes: 'Discard',
};

/** A confirmation dialog: render the first part, and await the second. */
export function useQuestion(): [dialog: ReactNode, ask: Ask] {
  const [open, setOpen] = useState<(Question & { resolve(answer: Answer): void }) | null>(null);
  const ask = useCallback<Ask>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setOpen({ ...question, resolve }));
  }, []);
  if (!open) return [null, ask];

  const answer = (value: Answer) => (): void => {
    setOpen(null);
    open.resolve(value);
  };
  const actions = (
    <>
      <ConfirmAction key={open.title} label={open.yes} onPress={answer('yes')} />
      {open.no && <Action label={open.no} onPress={answer('no')} />}
      <Action label="Cancel" onPress={answer('cancel')} />
    </>
  );
  const dialog = (
    <Portal>
      <Sheet title={open.title} onDismiss={answer('cancel')} actions={actions}>
        <Text style={text.body}>{open.message}</Text>
      </Sheet>
    </Portal>
  );
  return [dialog, ask];
}

/** For Back and a tap outside a sheet, which may be slips: asks before typed text is dropped. */
export function useDiscardGuard(
  isDirty: boolean,
): [dialog: ReactNode, discardAnd: (leave: () => void) => void] {
  const [dialog, ask] = useQuestion();
  const discardAnd = async (leave: () => void): Promise<void> => {
    if (!isDirty || (await ask(DISCARD_QUESTION)) === 'yes') leave();
  };
  return [dialog, discardAnd];
}
