import type { PhoneSystem } from './tcpSockets';

export interface PhoneNetworks {
  /** The default route. */
  route: 'wifi' | 'cellular' | 'ethernet' | 'vpn' | 'none';
  /** The phone's address on Wi-Fi, if it has joined one. */
  wifi: string | null;
  /** Its address on a cable, with the prefix. */
  ethernet?: string;
}

export const ON_WIFI: PhoneNetworks = { route: 'wifi', wifi: '127.0.0.1' };

/** The native halves of NetInfo and modules/ethernet. */
export class NetInfoStandIn {
  networks = ON_WIFI;

  constructor(
    private readonly system: PhoneSystem,
    private readonly emit: (name: string, state: object) => void,
  ) {}

  change(networks: PhoneNetworks): void {
    const routeChanged = networks.route !== this.networks.route;
    this.networks = networks;
    // No event comes when a network joins or leaves behind another default route.
    if (routeChanged) this.emit('netInfo.networkStatusDidChange', this.state());
  }

  readonly getCurrentState = async (requested?: string): Promise<object> => this.state(requested);
  readonly listAddresses = async (): Promise<string[]> =>
    this.networks.ethernet ? [this.networks.ethernet] : [];
  readonly configure = (): void => undefined;
  readonly addListener = (): void => undefined;
  readonly removeListeners = (): void => undefined;

  private state(requested?: string): object {
    const { route, wifi } = this.networks;
    const type = requested ?? route;
    const notJoined = this.system === 'ios' ? '0.0.0.0' : undefined;
    const ipAddress = type === 'wifi' ? (wifi ?? notJoined) : undefined;
    return {
      type,
      isConnected: route !== 'none',
      // Android gives the system's verdict. iOS leaves it to NetInfo's own request.
      ...(this.system === 'android' && { isInternetReachable: false }),
      details: ipAddress ? { ipAddress, subnet: '255.255.255.0' } : {},
    };
  }
}
