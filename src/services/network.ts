import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import ipaddr from 'ipaddr.js';
import { Platform } from 'react-native';

// By default NetInfo asks a Google server whether there is internet. This must run before its first
// use, and only once: each call drops all listeners.
NetInfo.configure({ reachabilityShouldRun: () => false });

export interface LocalNetwork {
  available: boolean;
  /** The phone's own IPv4 address on it, if known. */
  address: string | null;
  /** Whether a socket to `host` has to be bound to Wi-Fi to get there. */
  needsWifi(host: string): boolean;
}

export interface NetworkService {
  read(): Promise<LocalNetwork>;
  /** Android misses some changes, such as Wi-Fi joining behind mobile data, so callers also poll. */
  onChange(listener: () => void): () => void;
}

interface Interface {
  address: ipaddr.IPv4;
  prefix: number;
}

function interfaceOf({ details }: NetInfoState): Interface | null {
  const { ipAddress, subnet } = (details ?? {}) as { ipAddress?: string; subnet?: string };
  // When not joined, Android leaves the address out and iOS gives 0.0.0.0.
  if (!ipAddress || ipAddress === '0.0.0.0' || !ipaddr.IPv4.isValidFourPartDecimal(ipAddress)) return null;
  const mask = subnet && ipaddr.IPv4.isValidFourPartDecimal(subnet) ? ipaddr.IPv4.parse(subnet) : null;
  return { address: ipaddr.IPv4.parse(ipAddress), prefix: mask?.prefixLengthFromSubnetMask() || 24 };
}

async function read(): Promise<LocalNetwork> {
  // `type` is the default route, which is mobile data whenever Wi-Fi has no internet.
  const [route, wifiState] = await Promise.all([NetInfo.fetch(), NetInfo.fetch('wifi')]);
  const wifi = interfaceOf(wifiState);
  const wired = route.type === 'ethernet' ? interfaceOf(route) : null;
  return {
    available: wifi !== null || ['wifi', 'ethernet', 'vpn'].includes(route.type),
    address: (wired ?? wifi)?.address.toString() ?? null,
    needsWifi(host) {
      if (Platform.OS !== 'android' || !wifi) return false;
      const ip = ipaddr.isValid(host) ? ipaddr.parse(host) : null;
      if (ip?.kind() === 'ipv4' && ip.match(wifi.address, wifi.prefix)) {
        // A cable into the same subnet is the route that the user chose.
        return !wired || !ip.match(wired.address, wired.prefix);
      }
      return route.type === 'cellular' && host !== 'localhost' && ip?.range() !== 'loopback';
    },
  };
}

export const network: NetworkService = {
  read,
  onChange: (listener) => NetInfo.addEventListener(listener),
};
