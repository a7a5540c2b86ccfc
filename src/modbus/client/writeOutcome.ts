import type { Response } from '../link/transport';
import { describeFailure, type Failure } from '../messages/failure';

export type WriteOutcome =
  { status: 'done' } | { status: 'refused' | 'not-sent' | 'unconfirmed'; failure: Failure };

/** Device failure, acknowledge, and a gateway's silent slave: each may follow an applied write. */
const INCONCLUSIVE_EXCEPTIONS = [0x04, 0x05, 0x0b];

export function writeOutcomeOf(response: Response): WriteOutcome {
  if (response.ok) return { status: 'done' };
  const { failure, sent } = response;
  if (!sent) return { status: 'not-sent', failure };
  const refused = failure.kind === 'exception' && !INCONCLUSIVE_EXCEPTIONS.includes(failure.code);
  return { status: refused ? 'refused' : 'unconfirmed', failure };
}

export function describeWrite(outcome: WriteOutcome): string {
  if (outcome.status === 'done') return 'Write done';
  const cause = describeFailure(outcome.failure);
  if (outcome.status === 'refused') return cause;
  if (outcome.status === 'not-sent') return `Write not sent (${cause})`;
  const code = outcome.failure.kind === 'exception' ? ` (${cause})` : '';
  return `Write not confirmed: it may have been applied${code}`;
}
