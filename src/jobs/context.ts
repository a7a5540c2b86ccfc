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
  const { usb } = context.services;
  if (adapterId !== null) return usb ? usb.requestAccess(adapterId) : { kind: 'adapter', problem: 'missing' };
  await context.conditions.checkNetwork();
  return null;
}
