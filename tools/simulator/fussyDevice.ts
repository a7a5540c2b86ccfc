import { SimulatedDevice } from './device';

/** Addresses that exist. With a `width` of 2 they hold 32-bit values, which no read may split. */
export interface Stretch {
  first: number;
  last: number;
  width: 1 | 2;
}

export interface Layout {
  /** The only function code that the device knows. */
  functionCode: number;
  stretches: Stretch[];
  maxQuantity?: number;
  /** The exception for a read of more than that: 03 unless given. */
  tooMany?: number;
}

export function stretchesOf(width: Stretch['width'], ranges: [number, number][]): Stretch[] {
  return ranges.map(([first, last]) => ({ first, last, width }));
}

/** A device that refuses every read that its manual does not allow. */
export class FussyDevice extends SimulatedDevice {
  constructor(readonly layout: Layout) {
    super();
  }

  /** The exception code for a request, or null if it is served. */
  refusal(pdu: Uint8Array): number | null {
    const { functionCode, stretches, maxQuantity = Infinity, tooMany = 3 } = this.layout;
    if (pdu[0] !== functionCode) return 1;
    let address = (pdu[1] << 8) | pdu[2];
    const end = address + ((pdu[3] << 8) | pdu[4]);
    if (end - address > maxQuantity) return tooMany;
    while (address < end) {
      const stretch = stretches.find(({ first, last }) => address >= first && address <= last);
      if (!stretch || (address - stretch.first) % stretch.width !== 0) return 2;
      address += stretch.width;
    }
    return address === end ? null : 2;
  }

  override handle(pdu: Uint8Array): Uint8Array {
    const refusal = this.refusal(pdu);
    return refusal === null ? this.serve(pdu) : Uint8Array.of(pdu[0] | 0x80, refusal);
  }

  protected serve(pdu: Uint8Array): Uint8Array {
    return super.handle(pdu);
  }
}
