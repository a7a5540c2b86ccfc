import type { AdapterFailure } from '../modbus/messages/failure';
import type { AppStore } from '../reducers/store';
import type { Services } from '../services';
import type { Channels } from './channels/channels';
import type { Conditions } from './conditions';

/** What every job is handed at start-up. */
export interface JobContext {
  services: Services;
  store: AppStore;
  conditions: Conditions;
  channels: Channels;
}

/** Asks for an adapter's permission, or without one, brings the network state up to date. */
export async function prepareLink(
  context: JobContext,
  adapterId: string | null,
): Promise<AdapterFailure | null> {
  const { services, conditions } = context;
  if (adapterId === null) {
    await conditions.checkNetwork();
    return null;
  }
  if (!services.usb) return { kind: 'adapter', problem: 'missing' };
  const failure = await services.usb.requestAccess(adapterId);
  // The prompt puts the app in the background, and its answer can come before the app is back.
  if (!failure) await conditions.untilInForeground();
  return failure;
}
