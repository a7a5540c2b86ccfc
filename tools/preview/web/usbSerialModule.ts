import { systemClock } from '../../../src/modbus/link/clock';
import { SimulatedUsb } from '../../standIns/usbSerial';

export const usbSerialModule = new SimulatedUsb(systemClock);

// To unplug the adapter or deny its permission from the browser's console or a test.
Object.assign(globalThis, { previewUsb: usbSerialModule });
