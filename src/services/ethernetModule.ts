import { requireOptionalNativeModule } from 'expo';

/** The Android module in modules/ethernet. */
export interface EthernetModule {
  /** The phone's IPv4 addresses on cables, each as `address/prefix`. */
  listAddresses(): Promise<string[]>;
}

/** Null on iOS, which routes to a cable's subnet by itself. */
export const ethernetModule: EthernetModule | null = requireOptionalNativeModule<EthernetModule>('Ethernet');
