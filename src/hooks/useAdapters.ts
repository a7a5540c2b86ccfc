import { useEffect, useState } from 'react';

import type { AdapterFailure } from '../modbus/messages/failure';
import type { UsbAdapter } from '../types/model';
import { useJobs } from './useJobs';

const REFRESH_MS = 1500;

/** The attached adapters, kept up to date while wanted. Null until the first answer. */
export function useAdapters(isWanted: boolean = true): UsbAdapter[] | null {
  const { usb } = useJobs().services;
  const [adapters, setAdapters] = useState<UsbAdapter[] | null>(null);

  useEffect(() => {
    if (!isWanted) return;
    const refresh = async (): Promise<void> => {
      const found = (await usb?.list().catch(() => [])) ?? [];
      setAdapters((shown) => (JSON.stringify(shown) === JSON.stringify(found) ? shown : found));
    };
    void refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => {
      clearInterval(timer);
      setAdapters(null);
    };
  }, [usb, isWanted]);
  return adapters;
}

/** Which adapter is attached now, if `failure` says that this one was not. */
export function useReplugged(
  failure: AdapterFailure | null,
  adapterId: string | undefined,
): 'same' | 'another' | null {
  const wasAway =
    adapterId !== undefined && (failure?.problem === 'removed' || failure?.problem === 'missing');
  const adapters = useAdapters(wasAway);
  if (!wasAway || !adapters?.length) return null;
  return adapters.some(({ id }) => id === adapterId) ? 'same' : 'another';
}

export function useSupportsUsb(): boolean {
  return useJobs().services.usb !== null;
}
