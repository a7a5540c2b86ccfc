import { format } from 'date-fns/format';

export function durationText(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / 1000));
  if (seconds < 120) return `${seconds} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 120 ? `${minutes} min` : `${Math.round(minutes / 60)} h`;
}

/** To two digits, rounded up, so that jitter seldom changes it and it never flatters. */
export function intervalText(ms: number): string {
  const step = 10 ** Math.max(0, String(Math.ceil(ms)).length - 2);
  const rounded = Math.ceil(ms / step) * step;
  return rounded < 1000 ? `${rounded} ms` : `${rounded / 1000} s`;
}

export function timeText(at: number): string {
  return format(at, 'HH:mm:ss');
}
