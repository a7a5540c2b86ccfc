import type { Failed } from '../link/transport';
import { describeFailure } from '../messages/failure';
import { type IdentityFact, identityFacts, identityTitle } from '../messages/identityText';
import {
  BASIC,
  decodeDeviceId,
  decodeServerId,
  encodeDeviceId,
  REGULAR,
  SERVER_ID_REQUEST,
} from '../pdu/identity';
import type { ModbusClient } from './client';

/** The standard names seven objects, and a page holds at least one. */
const MAX_PAGES = 8;
const ENDLESS = 'The device’s list of identity objects does not end';

export interface Identity {
  /** Vendor, product and version in one line, or the text of FC17. Empty if the device gave neither. */
  title: string;
  /** All that it gave. None, without a problem, means "not offered". */
  facts: IdentityFact[];
  /** Why there may be more to know. Silence and exceptions are no problem. */
  problem: string | null;
}

function isNotOffered({ failure }: Failed): boolean {
  // Some devices hang up on a function code that they lack.
  return failure.kind === 'timeout' || failure.kind === 'exception' || failure.kind === 'closed';
}

class Inquiry {
  readonly objects = new Map<number, Uint8Array>();
  level = BASIC;
  problem: string | null = null;
  private isOver = false;

  constructor(
    private readonly client: Pick<ModbusClient, 'ask'>,
    private readonly unitId: number,
  ) {}

  async ask(pdu: Uint8Array): Promise<Uint8Array | null> {
    if (this.isOver) return null;
    const response = await this.client.ask(this.unitId, pdu);
    if (response.ok) return response.pdu;
    this.isOver = !response.sent || response.failure.kind === 'cancelled';
    if (!isNotOffered(response)) this.problem ??= describeFailure(response.failure);
    return null;
  }

  /** True if the list came to its end. */
  async listObjects(readCode: number): Promise<boolean> {
    for (let pages = 0, firstId = 0; pages < MAX_PAGES; pages++) {
      const reply = await this.ask(encodeDeviceId(readCode, firstId));
      if (!reply) return false;
      const { level, nextId, objects } = decodeDeviceId(reply);
      this.level = level;
      for (const [id, bytes] of objects) this.objects.set(id, bytes);
      if (nextId === null) return true;
      if (nextId <= firstId) break;
      firstId = nextId;
    }
    this.problem = ENDLESS;
    return false;
  }
}

/** Asks FC43/14 and then FC17. Cancelling the client ends it, with what was found. */
export async function identify(client: Pick<ModbusClient, 'ask'>, unitId: number): Promise<Identity> {
  const inquiry = new Inquiry(client, unitId);
  if ((await inquiry.listObjects(BASIC)) && inquiry.level >= REGULAR) await inquiry.listObjects(REGULAR);
  const reply = await inquiry.ask(SERVER_ID_REQUEST);
  const found = { objects: inquiry.objects, serverId: reply && decodeServerId(reply) };
  return { title: identityTitle(found), facts: identityFacts(found), problem: inquiry.problem };
}
