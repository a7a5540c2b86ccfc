import { TIMEOUT_MS } from '../../constants/limits';
import { MBAP_UNIT_AT } from '../../modbus/framing/mbap';
import { type Failure, isGatewayException } from '../../modbus/messages/failure';
import { wordAt } from '../../modbus/pdu/bytes';
import { encodeRead, EXCEPTION_FLAG } from '../../modbus/pdu/pdu';
import type { Flaw } from '../../reducers/scans';
import type { Target } from '../../types/model';

/** What is known of one unit. */
export interface Finding {
  unitId: number;
  /** `absent`: a gateway has no device there. `awaited`: its late reply is being listened for. */
  verdict: 'answered' | 'absent' | 'garbled' | 'awaited' | 'silent' | 'unsent';
  flaw: Flaw | null;
  tookMs: number;
}

export const PROBE: Uint8Array = encodeRead({ unitId: 0, functionCode: 3, startAddress: 0, quantity: 1 });

const TIMEOUT_STEP_MS = 1000;
const TIMEOUT_MARGIN = 1.5;

/** Every other failure is silence. On a serial line, only a fitting CRC shows whose frame it was. */
const VERDICTS: Record<Target['type'], Partial<Record<Failure['kind'], Finding['verdict']>>> = {
  tcp: {
    transaction: 'answered',
    unit: 'answered',
    function: 'answered',
    length: 'answered',
    'cut-off': 'answered',
  },
  rtu: {
    function: 'answered',
    length: 'answered',
    'swapped-crc': 'answered',
    crc: 'garbled',
    garbled: 'garbled',
    'cut-off': 'garbled',
    unit: 'garbled',
    'other-master': 'garbled',
  },
};

export function judge(type: Target['type'], failure: Failure | null): Pick<Finding, 'verdict' | 'flaw'> {
  if (!failure) return { verdict: 'answered', flaw: null };
  if (failure.kind === 'exception') {
    const isAbsent = type === 'tcp' && isGatewayException(failure);
    return { verdict: isAbsent ? 'absent' : 'answered', flaw: null };
  }
  return {
    verdict: VERDICTS[type][failure.kind] ?? 'silent',
    flaw: failure.kind === 'timeout' ? null : failure,
  };
}

/** Protocol 0 and the probe's function code, whatever else in the MBAP header is wrong. */
export function startsLikeReply(bytes: Uint8Array): boolean {
  return wordAt(bytes, 2) === 0 && (bytes[MBAP_UNIT_AT + 1] & ~EXCEPTION_FLAG) === PROBE[0];
}

/** A timeout with room for these answers: no shorter than the scan's, or than a second. */
export function timeoutFor(answers: Finding[], scanTimeoutMs: number): number {
  const steps = answers.map(({ tookMs }) => Math.ceil((tookMs * TIMEOUT_MARGIN) / TIMEOUT_STEP_MS));
  return Math.min(Math.max(scanTimeoutMs, Math.max(1, ...steps) * TIMEOUT_STEP_MS), TIMEOUT_MS.max);
}
