import { hex } from '../pdu/bytes';
import { frameHex } from './frameText';

export interface IdentityFact {
  label: string;
  text: string;
  mono?: boolean;
}

export interface RawIdentity {
  /** Of FC43/14, by object id. */
  objects: Map<number, Uint8Array>;
  /** The data of FC17. */
  serverId: Uint8Array | null;
}

const OBJECT_LABELS = ['Vendor', 'Product', 'Version', 'Vendor URL', 'Product name', 'Model', 'Application'];
const BASIC_IDS = [0, 1, 2];

function objectText(bytes: Uint8Array | undefined): string {
  return new TextDecoder()
    .decode(bytes)
    .replace(/[\x00-\x20\x7f-\x9f]+/g, ' ')
    .trim();
}

/** Each maker lays FC17 out in its own way, so a lone printable byte is more likely an ID than a letter. */
function printableText(bytes: Uint8Array | null): string {
  return (String.fromCharCode(...(bytes ?? [])).match(/[ -~]{3,}/g) ?? []).join(' ').trim();
}

export function identityTitle({ objects, serverId }: RawIdentity): string {
  const basics = BASIC_IDS.map((id) => objectText(objects.get(id)));
  return basics.filter(Boolean).join(' ') || printableText(serverId);
}

export function identityFacts({ objects, serverId }: RawIdentity): IdentityFact[] {
  const facts: IdentityFact[] = [...objects]
    .sort(([a], [b]) => a - b)
    .map(([id, bytes]) => ({
      label: OBJECT_LABELS[id] ?? `Object 0x${hex(id, 2)}`,
      text: objectText(bytes),
    }));
  if (serverId) {
    facts.push(
      { label: 'Server ID', text: printableText(serverId) },
      { label: 'Server ID bytes', text: frameHex(serverId), mono: true },
    );
  }
  return facts.filter(({ text }) => text !== '');
}
