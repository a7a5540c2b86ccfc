import NetInfo from '@react-native-community/netinfo';
import ipaddr from 'ipaddr.js';
import { Platform } from 'react-native';

import { ethernetModule } from './ethernetModule';

// By default NetInfo asks a Google server whether there is internet. This must run before its first
// use, and only once: each call drops all listeners.
NetInfo.configure({ reachabilityShouldRun: () => false });

export type InterfaceName = 'wifi' | 'ethernet';

export interface LocalNetwork {
  available: boolean;
  /** The phone's own IPv4 address on it, if known. */
  address: string | null;
  /** What a socket to `host` has to be bound to. Null leaves it to the default route. */
  interfaceFor(host: string): InterfaceName | null;
}

export interface NetworkService {
  read(): Promise<LocalNetwork>;
  /** Android misses some changes, such as Wi-Fi joining behind mobile data, so callers also poll. */
  onChange(listener: () => void): () => void;
}

interface Interface {
  name: InterfaceName;
  address: ipaddr.IPv4;
  prefix: number;
}

async function readWifi(): Promise<Interface[]> {
  const { details } = await NetInfo.fetch('wifi');
  const { ipAddress, subnet } = (details ?? {}) as { ipAddress?: string; subnet?: string };
  // When not joined, Android leaves the address out and iOS gives 0.0.0.0.
  if (!ipAddress || ipAddress === '0.0.0.0' || !ipaddr.IPv4.isValidFourPartDecimal(ipAddress)) return [];
  const mask = subnet && ipaddr.IPv4.isValidFourPartDecimal(subnet) ? ipaddr.IPv4.parse(subnet) : null;
  const prefix = mask?.prefixLengthFromSubnetMask() || 24;
  return [{ name: 'wifi', address: ipaddr.IPv4.parse(ipAddress), prefix }];
}

async function readCables(): Promise<Interface[]> {
  const addresses = (await ethernetModule?.listAddresses()) ?? [];
  return addresses.map((cidr) => {
    const [address, prefix] = ipaddr.IPv4.parseCIDR(cidr);
    return { name: 'ethernet', address, prefix };
  });
}

function chooseInterface(
  host: string,
  interfaces: Interface[],
  behindMobileData: boolean,
): Interface | undefined {
  const ip = ipaddr.isValid(host) ? ipaddr.parse(host) : null;
  const holder = interfaces.find(({ address, prefix }) => ip?.kind() === 'ipv4' && ip.match(address, prefix));
  if (holder) return holder;
  // A host in none of the phone's subnets is behind the plant's router rather than the carrier's.
  const isOwn = host === 'localhost' || ip?.range() === 'loopback';
  return behindMobileData && !isOwn ? interfaces[0] : undefined;
}

async function read(): Promise<LocalNetwork> {
  // `type` is the default route, which is mobile data whenever the local network has no internet.
  const [{ type }, cables, wifi] = await Promise.all([NetInfo.fetch(), readCables(), readWifi()]);
  // A cable comes first, as somebody chose to plug it in.
  const interfaces = [...cables, ...wifi];
  return {
    available: interfaces.length > 0 || ['wifi', 'ethernet', 'vpn'].includes(type),
    address: interfaces[0]?.address.toString() ?? null,
    interfaceFor(host) {
      if (Platform.OS !== 'android') return null;
      return chooseInterface(host, interfaces, type === 'cellular')?.name ?? null;
    },
  };
}

export const network: NetworkService = {
  read,
  onChange: (listener) => NetInfo.addEventListener(listener),
};
