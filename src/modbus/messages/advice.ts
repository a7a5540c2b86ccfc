import type { AdapterProblem, ConnectProblem, Failure } from './failure';

/** What else is known about a failure. Whatever is left out counts as unknown. */
export interface Evidence {
  /** Of the request that failed. */
  functionCode?: number;
  /** The request went onto a serial bus as an RTU frame, with no gateway to report a silent slave. */
  isSerial?: boolean;
  /** Those RTU frames went through a socket. */
  hasConverter?: boolean;
  /** No unit on this link has ever sent a frame. */
  isLinkMute?: boolean;
  /** The device had answered before this failure. */
  hasAnswered?: boolean;
  /** A reply of this unit came late around the time of the failure. */
  answersLate?: boolean;
  /** The same request failed before, and the unit has answered another in between. */
  answersOthers?: boolean;
  /** The unit's last wrong transaction id before this failure. */
  earlierWrongId?: number;
}

const BY_LACKING_FUNCTION: Partial<Record<number, string>> = {
  1: 'The device lacks FC01. Its bits may be discrete inputs: try FC02.',
  2: 'The device lacks FC02. Its bits may be coils: try FC01.',
  3: 'The device lacks FC03. Its values may be input registers: try FC04.',
  4: 'The device lacks FC04. Its values may be holding registers: try FC03.',
  5: 'The device does not take FC05. Write the coil with FC15.',
  6: 'The device does not take FC06. Write the register with FC16.',
  15: 'The device does not take FC15. Write one coil at a time, with FC05.',
  16: 'The device does not take FC16. A single register can be written with FC06.',
};

const BY_EXCEPTION: Partial<Record<number, string>> = {
  0x01: 'The device lacks this function code. Its manual lists the ones that it takes.',
  0x02: 'Check the address and quantity. Many manuals count from 1, so the address may be off by one.',
  0x03: 'The device rejects the quantity or the value. Try a smaller block, or check the allowed range.',
  0x04: 'The device failed while handling the request. Check its own fault display.',
  0x05: 'The device took the request and needs more time. Read the value again later.',
  0x06: 'The device is busy. Poll less often, or set a gap between requests.',
  0x0a: 'The gateway has no route to this unit. Check the unit ID and the gateway’s routing table.',
  0x0b: 'The gateway is up but the slave is not. Check the unit ID, the wiring and the serial settings.',
};

const BY_CONNECT_PROBLEM: Record<ConnectProblem, string> = {
  refused: 'Wrong port, or another client holds the device’s only connection.',
  silent: 'Check the address, and that the phone is on the device’s network.',
  'no-route': 'Check the address. On an iPhone, Local Network may also be off for this app in Settings.',
  'unknown-host': 'Check the host name, or use the device’s IP address.',
  dropped: 'Another client may hold the device’s only connection, or the device filters addresses.',
  other: 'Check the address, the port and the phone’s network.',
};

const BY_ADAPTER_PROBLEM: Record<AdapterProblem, string> = {
  missing: 'Plug in the adapter. Some phones need USB-OTG switched on in Settings.',
  denied: 'Tap Retry and allow access to the adapter.',
  removed: 'Plug the adapter in again and check the OTG cable.',
  'in-use': 'Stop the scan on this adapter, or the poll that uses it with other line settings.',
  ambiguous: 'Unplug one of them, so that no request can reach the wrong bus.',
  failed: 'Replug the adapter, and check that it supports these line settings.',
};

/** The address and port have worked, so they are not the cause. */
const BY_LOST_CONNECTION: Partial<Record<ConnectProblem, string>> = {
  refused:
    'As the device answered before, it may be off or restarting, or another client has taken its place.',
  silent:
    'As the device answered before, it may be off or restarting; check its cable and the phone’s Wi-Fi.',
  'no-route':
    'As the device answered before, it may be off or restarting, or the phone has left its network.',
};

function adviseOnFirstSilence({ isSerial, hasConverter, isLinkMute }: Evidence): string {
  if (hasConverter && isLinkMute) {
    return 'Check the converter’s baud rate and parity, that it is in transparent mode, the A/B wiring and the unit ID.';
  }
  if (isSerial)
    return 'Check the slave ID, baud rate, parity and A/B wiring. A slave ignores a frame that it cannot read.';
  return isLinkMute
    ? 'The port is open but has never answered. A serial converter needs the framing RTU over TCP. Other devices may need another unit ID, or a wait after connecting.'
    : 'Check the unit ID. Some devices also need a wait after connecting, or a gap between requests.';
}

function adviseOnSilence(evidence: Evidence): string {
  const { isSerial, hasAnswered, answersLate, answersOthers } = evidence;
  if (answersLate) return 'Its replies come late: raise the timeout.';
  if (answersOthers) {
    return 'It answers other requests. Check this one’s address and quantity, or set a gap between requests.';
  }
  if (!hasAnswered) return adviseOnFirstSilence(evidence);
  return isSerial
    ? 'As it answered before, check its power and the A/B wiring, and whether its baud rate or parity has changed.'
    : 'As it answered before, it may be busy, off or restarting; check its power and cable.';
}

function adviseOnTransaction(expected: number, got: number, { earlierWrongId }: Evidence): string {
  const needsMending = 'If every reply does, look for a Modbus TCP mode or newer firmware.';
  // Ids start again at 1 on a reopened socket, where 0 is also the id before.
  if (got === 0 && (expected > 1 || !earlierWrongId))
    return `The reply carries id 0 in place of the request’s. ${needsMending}`;
  if ((got % 0xffff) + 1 === expected) {
    return 'The reply carries the previous request’s id. Restart the device, and switch off a gateway’s reply buffer.';
  }
  if (got === (((expected & 0xff) << 8) | (expected >> 8))) {
    return `The reply carries the id with its bytes swapped. ${needsMending}`;
  }
  return 'The device does not repeat the transaction id. Check that it is set to Modbus TCP.';
}

/** One line on what to try next. */
export function adviseOn(failure: Failure, evidence: Evidence = {}): string {
  switch (failure.kind) {
    case 'exception':
      return (
        (failure.code === 1 ? BY_LACKING_FUNCTION[evidence.functionCode ?? 0] : null) ??
        BY_EXCEPTION[failure.code] ??
        'Look this exception code up in the device’s manual.'
      );
    case 'unreachable':
      return (
        (evidence.hasAnswered && BY_LOST_CONNECTION[failure.problem]) || BY_CONNECT_PROBLEM[failure.problem]
      );
    case 'adapter':
      return BY_ADAPTER_PROBLEM[failure.problem];
    case 'timeout':
      return adviseOnSilence(evidence);
    case 'closed':
      return 'Another client may have taken the connection, or the device may need a gap between requests.';
    case 'transaction':
      return adviseOnTransaction(failure.expected, failure.got, evidence);
    case 'unit':
    case 'function':
      return 'This reply belongs to another request. Check the unit ID, and look for a second master.';
    case 'length':
      return failure.field === 'byte count' && failure.got === 2 * failure.expected
        ? 'Twice the bytes came: the device keeps 32 bits at each address (Enron or Daniel mode). Set it to 16-bit registers, or use its 16-bit address range.'
        : 'The reply has the wrong size. Try a smaller quantity that does not split a 32-bit value.';
    case 'crc':
    case 'garbled':
      return 'Check baud rate, parity, A/B wiring and termination, and that no two slaves share an ID.';
    case 'swapped-crc':
      return 'The device sends its CRC high byte first. Look for a CRC order setting in it.';
    case 'cut-off':
      return 'The reply began and never ended. Check the cable, raise the timeout, or try a smaller quantity.';
    case 'malformed':
    case 'not-modbus':
      return 'Something else answers on this port. Check the port and the device’s protocol setting.';
    case 'other-master':
      return 'A bus takes one master. Disconnect the other one while you poll.';
    case 'echo':
      return 'Read the value to see what the device holds.';
    case 'cancelled':
      return 'Try again.';
  }
}
