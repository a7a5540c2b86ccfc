import type { AdapterProblem, ConnectProblem, Failure } from './failure';

const BY_EXCEPTION: Partial<Record<number, string>> = {
  0x01: 'The device lacks this function code. Try FC03 for FC04 or the reverse, and FC16 for FC06.',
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
  'in-use': 'Stop the other poll or scan on this adapter.',
  ambiguous: 'Unplug one of them, so that no request can reach the wrong bus.',
  failed: 'Replug the adapter, and check that it supports these line settings.',
};

/** One line on what to try next. */
export function adviseOn(failure: Failure, sawLateReplies: boolean): string {
  switch (failure.kind) {
    case 'exception':
      return BY_EXCEPTION[failure.code] ?? 'Look this exception code up in the device’s manual.';
    case 'unreachable':
      return BY_CONNECT_PROBLEM[failure.problem];
    case 'adapter':
      return BY_ADAPTER_PROBLEM[failure.problem];
    case 'timeout':
      return sawLateReplies
        ? 'Replies come late: raise the timeout.'
        : 'Check the unit ID. Some devices also need a wait after connecting, or a gap between requests.';
    case 'closed':
      return 'Another client may have taken the connection, or the device may need a gap between requests.';
    case 'transaction':
      return 'The device does not repeat the transaction id. Check that it is set to Modbus TCP.';
    case 'unit':
    case 'function':
      return 'This reply belongs to another request. Check the unit ID, and look for a second master.';
    case 'length':
      return 'The reply has the wrong size. Try a smaller quantity that does not split a 32-bit value.';
    case 'crc':
    case 'garbled':
      return 'Check baud rate, parity, A/B wiring and termination, and that no two slaves share an ID.';
    case 'swapped-crc':
      return 'The device sends its CRC high byte first. Look for a CRC order setting in it.';
    case 'cut-off':
      return 'The reply began and never ended. Check the cable, or try a smaller quantity.';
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
