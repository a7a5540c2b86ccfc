import ipaddr from 'ipaddr.js';

import { PORT, WIDEST_SCAN_PREFIX } from '../../constants/limits';
import { accept, type Parsed, reject } from './parsed';
import { parseInteger } from './typedNumber';
import { toPlain } from './typedText';

export interface Endpoint {
  host: string;
  /** Set if the text held one. */
  port: number | null;
}

/** The hosts of an IPv4 subnet, as a run of 32-bit numbers. */
export interface Subnet {
  first: number;
  count: number;
}

const MAX_HOST_LENGTH = 253;
const NAME = /^(?!-)[\w-]{1,63}(\.(?!-)[\w-]{1,63})*\.?$/;
/** Resolvers read such a "name" as a short or hex address, so it would reach some other host. */
const ENDS_IN_NUMBER = /(^|[.,])(\d+|0x[\da-f]*)[.,]?$/;
const IPV4_ADVICE = 'An IPv4 address has four numbers from 0 to 255';

/** Always decimal: PLC displays pad with zeros, which resolvers would read as octal. */
function parseIpv4(text: string): ipaddr.IPv4 | null {
  const parts = text.split(/[.,]/).map((part) => part.trim());
  const valid = parts.length === 4 && parts.every((part) => /^\d{1,3}$/.test(part) && Number(part) <= 255);
  return valid ? new ipaddr.IPv4(parts.map(Number)) : null;
}

/** An address with a slip in it, such as `o` for 0 or a hyphen for a dot, is valid as a name but never meant as one. */
function isMistypedIpv4(text: string): boolean {
  if (/^([\dilo]{1,3}\.){3}[^.]+\.?$/.test(text)) return true;
  const lettersUnlikeDigits = text.replace(/[^a-z]|[ilo]/g, '');
  const startsAsAddress = /^(\d|[ilo]\d+\.)/.test(text) && text.split(/[^\da-z]+/).length >= 3;
  return startsAsAddress && lettersUnlikeDigits.length <= 1;
}

function parseBareHost(text: string): Parsed<string> {
  if (text === '') return reject('Enter a host name or an IP address');
  if (text.length > MAX_HOST_LENGTH) return reject(`At most ${MAX_HOST_LENGTH} characters`);
  const ipv4 = parseIpv4(text);
  if (ipv4) return accept(ipv4.toString());
  if (text.includes(':'))
    return ipaddr.IPv6.isValid(text) ? accept(text) : reject('Not a valid IPv6 address');
  if (ENDS_IN_NUMBER.test(text) || isMistypedIpv4(text)) return reject(IPV4_ADVICE);
  return NAME.test(text) ? accept(text) : reject('A host name has only letters, digits, hyphens and dots');
}

export function parseEndpoint(text: string): Parsed<Endpoint> {
  const typed = toPlain(text)
    .trim()
    .toLowerCase()
    .replace(/^[a-z+-]+:\/\/|\/$/g, '');
  const [, hostText = typed, portText] =
    /^\[(.*)\](?::(.*))?$/.exec(typed) ?? /^([^:]*):([^:]*)$/.exec(typed) ?? [];
  const host = parseBareHost(hostText.trim());
  if (!host.ok) return host;
  if (portText === undefined) return accept({ host: host.value, port: null });
  const port = parseInteger(portText, PORT);
  return port.ok
    ? accept({ host: host.value, port: port.value })
    : reject(`Port after the colon: ${port.error}`);
}

export function endpointText(host: string, port: number): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

export function parseSubnet(text: string): Parsed<Subnet> {
  const [addressText, prefixText, ...extra] = toPlain(text).split('/');
  const address = parseIpv4(addressText);
  if (!address || extra.length > 0) return reject(`${IPV4_ADVICE}, then a prefix: 192.168.1.0/24`);
  if (prefixText === undefined) return reject('Add /24 for the whole subnet, or /32 for this host alone');
  const typedPrefix = parseInteger(prefixText, { min: 0, max: 32 });
  const prefix = typedPrefix.ok ? typedPrefix.value : parseIpv4(prefixText)?.prefixLengthFromSubnetMask();
  if (prefix === null || prefix === undefined)
    return reject('After the slash comes a prefix such as 24, or a mask');
  if (prefix < WIDEST_SCAN_PREFIX) return reject(`A scan covers at most a /${WIDEST_SCAN_PREFIX}`);

  const size = 2 ** (32 - prefix);
  const number = address.octets.reduce((sum, octet) => sum * 256 + octet);
  const network = number - (number % size);
  // The first and last address name the network and its broadcast, except in a /31 or /32.
  return accept(size > 2 ? { first: network + 1, count: size - 2 } : { first: network, count: size });
}

export function hostAt({ first }: Subnet, index: number): string {
  return [24, 16, 8, 0].map((shift) => ((first + index) >>> shift) & 0xff).join('.');
}
