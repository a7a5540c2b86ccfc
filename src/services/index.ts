import { type Clock, systemClock } from '../modbus/link/clock';
import { backgroundModule } from './background/backgroundModule';
import { backgroundService, type BackgroundService } from './background/backgroundService';
import { holdInBackground, type Messages } from './background/heldMessages';
import { askToNotify } from './background/notificationPermission';
import { type ExportFiles, exportFiles } from './exportFiles';
import { pickFile } from './filePicker';
import { type Lifecycle, lifecycle } from './lifecycle';
import { network, type NetworkService } from './network';
import { openStorage, type StorageServices } from './storage';
import { dialTcp } from './tcpSocket';
import { showToast } from './toast';
import { usbService, type UsbService } from './usb';
import { usbSerialModule } from './usbSerialModule';

/** Everything outside the app, as the jobs see it. */
export interface Services extends StorageServices, Messages {
  clock: Clock;
  /** Null where the app cannot run in the background. */
  background: BackgroundService | null;
  dialTcp: typeof dialTcp;
  /** Null where there is no USB serial support. */
  usb: UsbService | null;
  network: NetworkService;
  lifecycle: Lifecycle;
  files: ExportFiles;
  pickFile: typeof pickFile;
}

export async function openServices(): Promise<Services> {
  const background = backgroundModule && backgroundService(backgroundModule, systemClock, askToNotify);
  return {
    clock: background?.clock ?? systemClock,
    background,
    dialTcp,
    usb: usbSerialModule && usbService(usbSerialModule),
    network,
    lifecycle,
    ...(await openStorage()),
    files: exportFiles,
    pickFile,
    ...holdInBackground(lifecycle, showToast),
  };
}
