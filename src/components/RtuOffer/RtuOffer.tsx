import type { ReactNode } from 'react';

import { type RtuTrial, useRtuTrial } from '../../hooks/discovery/useRtuTrial';
import { adviseOn } from '../../modbus/messages/advice';
import { describeFailure, type Failure } from '../../modbus/messages/failure';
import { RTU_OVER_TCP } from '../../values/connections/describeTarget';
import { Banner } from '../ui/Banner';

function wordsFor(failure: Failure | null, unitId: number): { message: string; advice?: string } {
  if (!failure) return { message: 'This may be a serial converter.' };
  // A Modbus TCP device may hang up on an RTU frame.
  if (failure.kind === 'timeout' || failure.kind === 'closed') {
    return {
      message: `Unit ${unitId} did not answer ${RTU_OVER_TCP} either.`,
      advice: 'Check the unit ID, and a converter’s baud rate, parity and wiring.',
    };
  }
  return { message: describeFailure(failure), advice: adviseOn(failure) };
}

/** For a port that is open and has never answered. */
export function RtuOffer({ trial, onAnswer }: { trial: RtuTrial; onAnswer(): void }): ReactNode {
  const { isTrying, failure, start } = useRtuTrial(trial, onAnswer);
  const words = isTrying ? { message: `Asking unit ${trial.unitId}…` } : wordsFor(failure, trial.unitId);
  return <Banner tone="notice" {...words} action={{ label: `Try ${RTU_OVER_TCP}`, onPress: start }} />;
}
