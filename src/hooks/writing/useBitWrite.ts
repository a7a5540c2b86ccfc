import { useMemo, useState } from 'react';

import type { ReadOutcome } from '../../modbus/client/client';
import { hideToast } from '../../services/toast';
import type { Connection } from '../../types/model';
import type { Row } from '../../values/registers/rows';
import { type BitGoal, planBitFlip } from '../../values/writes/bitWrite';
import type { WritePlan } from '../../values/writes/writePlan';
import { usePreference } from '../usePreference';
import { usePresentValue } from './usePresentValue';
import { multiplePreference, type Sending, useSending, type WriteEnding } from './useSending';

interface BitWrite {
  goal: BitGoal;
  present: ReadOutcome | null;
  /** Null without a present value, or if that meets the goal already. */
  plan: WritePlan | null;
  sending: Sending;
  /** Of the last try. */
  ending: WriteEnding | null;
  preferMultiple: boolean;
  setPreferMultiple(isOn: boolean): void;
  /** Reads the word anew, for a new confirmation. */
  review(): void;
  send(plan: WritePlan): Promise<void>;
}

/** Read, confirm, send. The goal stays fixed, so that asking again never turns "set" into "clear". */
export function useBitWrite(connection: Connection, row: Row, tapped: BitGoal, onEnd: () => void): BitWrite {
  const [preferMultiple, setPreferMultiple] = usePreference(multiplePreference(connection, row));
  const [present, readAgain] = usePresentValue(connection, row);
  const [goal, setGoal] = useState(tapped);
  const [ending, setEnding] = useState<WriteEnding | null>(null);
  const [sending, send] = useSending(connection, {
    done: onEnd,
    cancelled: onEnd,
    other(last) {
      setEnding(last);
      if (last.report.outcome.status !== 'not-sent') return;
      // The next confirmation says the same, and needs the room.
      hideToast();
      readAgain([row]);
    },
  });

  const flipping = useMemo(
    () => (present?.ok ? planBitFlip(row, goal.bit, present.cells, preferMultiple) : null),
    [present, row, goal.bit, preferMultiple],
  );
  const flip = flipping?.flip;
  if (flip && goal.isSet === null) setGoal({ bit: goal.bit, isSet: !flip.isSet });
  const plan = flip?.isSet === goal.isSet ? null : flipping;

  const review = (): void => {
    setEnding(null);
    readAgain([row]);
  };
  return { goal, present, plan, sending, ending, preferMultiple, setPreferMultiple, review, send };
}
