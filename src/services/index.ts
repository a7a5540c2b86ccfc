import { type Clock, systemClock } from '../modbus/link/clock';
import { type ExportFiles, exportFiles } from './exportFiles';
import { pickFile } from './filePicker';
import { type Lifecycle, lifecycle } from './lifecycle';
import { network, type NetworkService } from './network';
import { openStorage, type StorageServices } from './storage';
import { dialTcp } from './tcpSocket';
import { notify, type Notify } from './toast';
import { usbService, type UsbService } from './usb';
import { usbSerialModule } from './usbSerialModule';

/** Everything outside the app, as the jobs see it. */
export interface Services extends StorageServices {
  clock: Clock;
  dialTcp: typeof dialTcp;
  /** Null where there is no USB serial support. */
  usb: UsbService | null;
  network: NetworkService;
  lifecycle: Lifecycle;
  files: ExportFiles;
  pickFile: typeof pickFile;
  notify: Notify;
}

export async function openServices(): Promise<Services> {
  return {
    clock: systemClock,
    dialTcp,
    usb: usbSerialModule && usbService(usbSerialModule),
    network,
    lifecycle,
    ...(await openStorage()),
    files: exportFiles,
    pickFile,
    notify,
  };
}
