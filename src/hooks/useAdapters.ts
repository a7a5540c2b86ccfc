import { useEffect, useState } from 'react';

import type { UsbAdapter } from '../types/model';
import { useJobs } from './useJobs';

const REFRESH_MS = 1500;

/** The attached adapters, kept up to date while shown. Null until the first answer. */
export function useAdapters(): UsbAdapter[] | null {
  const { usb } = useJobs().services;
  const [adapters, setAdapters] = useState<UsbAdapter[] | null>(null);

  useEffect(() => {
    const refresh = async (): Promise<void> => {
      const found = (await usb?.list().catch(() => [])) ?? [];
      setAdapters((shown) => (JSON.stringify(shown) === JSON.stringify(found) ? shown : found));
    };
    void refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [usb]);
  return adapters;
}

export function useSupportsUsb(): boolean {
  return useJobs().services.usb !== null;
}
