import { requireOptionalNativeModule } from 'expo';

import type { Parity, UsbAdapter } from '../types/model';

export interface UsbSerialEvents {
  onData: { id: string; bytes: Uint8Array };
  onLost: { id: string; detached: boolean; message: string };
}

/** The Android module in modules/usb-serial. It runs open, write and close in call order. */
export interface UsbSerialModule {
  listAdapters(): Promise<UsbAdapter[]>;
  requestPermission(id: string): Promise<boolean>;
  open(id: string, baud: number, dataBits: number, parity: Parity, stopBits: number): Promise<void>;
  write(id: string, bytes: Uint8Array): Promise<void>;
  close(id: string): Promise<void>;
  addListener<Name extends keyof UsbSerialEvents>(
    name: Name,
    listener: (event: UsbSerialEvents[Name]) => void,
  ): { remove(): void };
}

/** Null on iOS. */
export const usbSerialModule: UsbSerialModule | null =
  requireOptionalNativeModule<UsbSerialModule>('UsbSerial');
