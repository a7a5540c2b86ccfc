import type { Dial } from '../modbus/link/link';
import type { AdapterFailure, AdapterProblem } from '../modbus/messages/failure';
import type { RtuTarget, UsbAdapter } from '../types/model';
import { errorText } from './errorText';
import type { UsbSerialModule } from './usbSerialModule';

export interface UsbService {
  list(): Promise<UsbAdapter[]>;
  /** Shows the system's prompt if needed. Null means that the adapter may be opened. */
  requestAccess(adapterId: string): Promise<AdapterFailure | null>;
  dial(target: RtuTarget): Dial;
}

const PROBLEMS_BY_CODE: Partial<Record<string, AdapterProblem>> = {
  ERR_USB_NOT_FOUND: 'missing',
  // Access is asked for before each use and lasts until unplugging, so nobody has denied it here.
  ERR_USB_PERMISSION: 'removed',
  ERR_USB_IN_USE: 'in-use',
  ERR_USB_AMBIGUOUS: 'ambiguous',
  ERR_USB_DETACHED: 'removed',
};

function failureOf(error: unknown): AdapterFailure {
  const problem = PROBLEMS_BY_CODE[(error as { code?: string } | null)?.code ?? ''];
  return problem
    ? { kind: 'adapter', problem }
    : { kind: 'adapter', problem: 'failed', detail: errorText(error) };
}

export function usbService(module: UsbSerialModule): UsbService {
  // The module closes by adapter id, so only the one link that holds an id may open or close it.
  const held = new Set<string>();

  const dial =
    ({ adapterId, baud, dataBits, parity, stopBits }: RtuTarget): Dial =>
    (events) => {
      const isHolder = !held.has(adapterId);
      let state: 'opening' | 'open' | 'over' = 'opening';
      const close = (): void => {
        if (state === 'over') return;
        state = 'over';
        for (const subscription of subscriptions) subscription.remove();
        if (!isHolder) return;
        held.delete(adapterId);
        module.close(adapterId).catch(() => undefined);
      };
      const fail = (failure: AdapterFailure): void => {
        if (state === 'over') return;
        close();
        events.closed(failure);
      };
      const subscriptions = [
        module.addListener('onData', ({ id, bytes }) => {
          if (id === adapterId && state === 'open') events.data(bytes);
        }),
        module.addListener('onLost', ({ id, detached, message }) => {
          if (id === adapterId) fail(detached ? { kind: 'adapter', problem: 'removed' } : failureOf(message));
        }),
      ];

      held.add(adapterId);
      const opening = isHolder
        ? module.open(adapterId, baud, dataBits, parity, stopBits)
        : Promise.reject({ code: 'ERR_USB_IN_USE' });
      opening.then(
        () => {
          if (state === 'over') return;
          state = 'open';
          events.opened();
        },
        (error: unknown) => fail(failureOf(error)),
      );
      return {
        write: (bytes) =>
          void module.write(adapterId, bytes).catch((error: unknown) => fail(failureOf(error))),
        close,
      };
    };

  return {
    list: () => module.listAdapters(),
    requestAccess: (adapterId) =>
      module
        .requestPermission(adapterId)
        .then(
          (granted): AdapterFailure | null => (granted ? null : { kind: 'adapter', problem: 'denied' }),
          failureOf,
        ),
    dial,
  };
}
