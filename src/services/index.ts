import { type Clock, systemClock } from '../modbus/link/clock';
import { type ExportFiles, exportFiles } from './exportFiles';
import { type Lifecycle, lifecycle } from './lifecycle';
import { network, type NetworkService } from './network';
import { type ConnectionStorage, connectionStorage } from './storage/connectionStorage';
import { openDatabase } from './storage/database';
import { type LogStorage, logStorage } from './storage/logStorage';
import { dialTcp } from './tcpSocket';
import { notify, type Notify } from './toast';
import { usbService, type UsbService } from './usb';
import { usbSerialModule } from './usbSerialModule';

/** Everything outside the app, as the jobs see it. */
export interface Services {
  clock: Clock;
  dialTcp: typeof dialTcp;
  /** Null where there is no USB serial support. */
  usb: UsbService | null;
  network: NetworkService;
  lifecycle: Lifecycle;
  connections: ConnectionStorage;
  logs: LogStorage;
  files: ExportFiles;
  notify: Notify;
}

export async function openServices(): Promise<Services> {
  const database = await openDatabase();
  return {
    clock: systemClock,
    dialTcp,
    usb: usbSerialModule && usbService(usbSerialModule),
    network,
    lifecycle,
    connections: connectionStorage(database),
    logs: logStorage(database),
    files: exportFiles,
    notify,
  };
}
