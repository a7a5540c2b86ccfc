/** What answers behind a unit ID. */
export interface Device {
  /** An empty reply is silence. */
  handle(pdu: Uint8Array): Uint8Array;
}

/** A well-formed read or write. */
export interface Access {
  code: number;
  start: number;
  quantity: number;
}

/** An exception code, or no reply at all. */
export type Refusal = number | 'silence';

const MAX_PDU_SIZE = 253;

function refuse(code: number, refusal: Refusal): Uint8Array {
  return refusal === 'silence' ? new Uint8Array() : Uint8Array.of(code | 0x80, refusal);
}

/** As many objects as fit one reply, from `firstId` on. */
function identityPage(objects: string[], [, , readCode, firstId]: Uint8Array): Uint8Array {
  const offered = readCode === 1 ? objects.slice(0, 3) : objects;
  const page = [43, 14, readCode, objects.length > 3 ? 2 : 1, 0, 0, 0];
  for (let id = firstId < offered.length ? firstId : 0; id < offered.length; id++) {
    const text = new TextEncoder().encode(offered[id]);
    if (page.length + 2 + text.length > MAX_PDU_SIZE) {
      page.splice(4, 2, 0xff, id);
      break;
    }
    page.push(id, text.length, ...text);
    page[6]++;
  }
  return Uint8Array.from(page);
}

/**
 * Four tables and the requests on them. A kind of device overrides the hooks. It shares no code with
 * the client, so that neither hides the other's slips.
 */
export class RegisterDevice implements Device {
  readonly coils: Uint8Array;
  readonly discreteInputs: Uint8Array;
  readonly holding: Uint16Array;
  readonly input: Uint16Array;
  /** The objects of FC43/14: vendor, product code, revision, URL, product name, model, application. */
  identity: string[] | null = null;
  /** The data of FC17. */
  serverId: Uint8Array | null = null;
  /** For a function code that it lacks. */
  lacking: Refusal = 1;

  constructor(addressCount: number = 65_536) {
    this.coils = new Uint8Array(addressCount);
    this.discreteInputs = new Uint8Array(addressCount);
    this.holding = new Uint16Array(addressCount);
    this.input = new Uint16Array(addressCount);
  }

  handle(pdu: Uint8Array): Uint8Array {
    const code = pdu[0];
    if (code === 43 && this.identity) return identityPage(this.identity, pdu);
    if (code === 17 && this.serverId) return Uint8Array.of(17, this.serverId.length, ...this.serverId);
    const max = { 1: 2000, 2: 2000, 3: 125, 4: 125, 5: 1, 6: 1, 15: 1968, 16: 123 }[code];
    if (max === undefined) return refuse(code, this.lacking);
    if (pdu.length < 5) return refuse(code, 3);
    const start = (pdu[1] << 8) | pdu[2];
    const operand = (pdu[3] << 8) | pdu[4];
    const quantity = max === 1 ? 1 : operand;
    const dataBytes = code === 15 ? Math.ceil(quantity / 8) : quantity * 2;
    const malformed = code >= 15 && (pdu[5] !== dataBytes || pdu.length !== 6 + dataBytes);
    if (quantity < 1 || quantity > max || malformed) return refuse(code, 3);
    if (code === 5 && operand !== 0 && operand !== 0xff00) return refuse(code, 3);

    const access = { code, start, quantity };
    const refusal = this.refusalOf(access) ?? (start + quantity > this.holding.length ? 2 : null);
    if (refusal !== null) return refuse(code, refusal);
    return code <= 4 ? this.read(access) : this.write(access, pdu);
  }

  /** For holes, limits and missing tables. Null serves the request. */
  protected refusalOf(_access: Access): Refusal | null {
    return null;
  }

  protected beforeRead(_access: Access): void {}

  protected afterWrite(_access: Access): void {}

  protected wordAt(table: Uint16Array, address: number): number {
    return table[address];
  }

  private read(access: Access): Uint8Array {
    const { code, start, quantity } = access;
    this.beforeRead(access);
    const reply = new Uint8Array(2 + (code <= 2 ? Math.ceil(quantity / 8) : quantity * 2));
    reply.set([code, reply.length - 2]);
    for (let i = 0; i < quantity; i++) {
      if (code <= 2) {
        reply[2 + (i >> 3)] |= (code === 1 ? this.coils : this.discreteInputs)[start + i] << (i % 8);
      } else {
        const word = this.wordAt(code === 3 ? this.holding : this.input, start + i);
        reply[2 + 2 * i] = word >> 8;
        reply[3 + 2 * i] = word;
      }
    }
    return reply;
  }

  private write(access: Access, pdu: Uint8Array): Uint8Array {
    const { code, start, quantity } = access;
    const data = pdu.subarray(code >= 15 ? 6 : 3);
    for (let i = 0; i < quantity; i++) {
      if (code === 5 || code === 15) this.coils[start + i] = (data[i >> 3] >> (i % 8)) & 1;
      else this.holding[start + i] = (data[2 * i] << 8) | data[2 * i + 1];
    }
    this.afterWrite(access);
    return pdu.slice(0, 5);
  }
}
