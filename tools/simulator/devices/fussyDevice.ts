import { type Access, type Refusal, RegisterDevice } from './registerDevice';

/** Addresses that exist. With a `width` of 2 they hold 32-bit values, which no read may split. */
export interface Stretch {
  first: number;
  last: number;
  width: 1 | 2;
}

export interface Layout {
  /** Of its only table. */
  functionCode: number;
  stretches: Stretch[];
  maxQuantity?: number;
  /** For a read of more than that: exception 03 unless given. */
  tooMany?: Refusal;
  /** For a read that touches a hole or splits a value: exception 02 unless given. */
  atHoles?: Refusal;
}

export function stretchesOf(width: Stretch['width'], ranges: [number, number][]): Stretch[] {
  return ranges.map(([first, last]) => ({ first, last, width }));
}

/** A device that refuses every read that its manual does not allow. */
export class FussyDevice extends RegisterDevice {
  constructor(private readonly layout: Layout) {
    super();
  }

  protected override refusalOf({ code, start, quantity }: Access): Refusal | null {
    const { functionCode, stretches, maxQuantity = Infinity, tooMany = 3, atHoles = 2 } = this.layout;
    if (code !== functionCode) return this.lacking;
    if (quantity > maxQuantity) return tooMany;
    let address = start;
    while (address < start + quantity) {
      const stretch = stretches.find(({ first, last }) => address >= first && address <= last);
      if (!stretch || (address - stretch.first) % stretch.width !== 0) return atHoles;
      address += stretch.width;
    }
    return address === start + quantity ? null : atHoles;
  }
}
