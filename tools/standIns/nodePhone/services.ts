import { appendFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { UNKNOWN_NETWORK } from '../../../src/jobs/conditions';
import { systemClock } from '../../../src/modbus/link/clock';
import type { Services } from '../../../src/services';
import type { ExportFiles } from '../../../src/services/exportFiles';
import { openStorage } from '../../../src/services/storage';
import { dialTcp } from '../../../src/services/tcpSocket';
import { usbService } from '../../../src/services/usb';
import { expoSqlite } from '../expoSqlite';
import { SimulatedUsb } from '../usbSerial';

function exportFilesIn(folder: string): ExportFiles {
  return {
    begin({ folder: ids, name }) {
      const file = join(folder, ...ids, name);
      mkdirSync(join(file, '..'), { recursive: true });
      writeFileSync(file, '');
      return { append: async (text) => appendFileSync(file, text), share: async () => undefined };
    },
    remove: (...ids) => rmSync(join(folder, ...ids), { recursive: true, force: true }),
  };
}

/** The app's own socket, USB and storage adapters, on a phone that is always awake and online. */
export async function nodeServices(folder: string): Promise<Services> {
  expoSqlite.defaultDatabaseDirectory = folder;
  const neverChanges = () => () => undefined;
  return {
    clock: systemClock,
    background: null,
    dialTcp,
    usb: usbService(new SimulatedUsb(systemClock)),
    network: {
      read: async () => UNKNOWN_NETWORK,
      onChange: neverChanges,
    },
    lifecycle: { visibility: () => 'active', onChange: neverChanges, keepAwake: () => undefined },
    ...(await openStorage()),
    files: exportFilesIn(join(folder, 'exports')),
    pickFile: async () => null,
    notify: () => undefined,
    showHeldMessages: () => undefined,
  };
}
