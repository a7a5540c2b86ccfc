import { placeBetween } from '../numbers/decimal';
import type { Row } from './rows';
import type { Sample } from './sample';
import { seriesOf } from './series';

export interface Plot {
  width: number;
  height: number;
  /** How many samples span the width; fewer take their share of it. The newest stands at the right. */
  slots: number;
}

/** An SVG path of a row's latest samples over time, broken at stops, pauses and samples without a number. */
export function trendPath(row: Row, history: readonly Sample[], { width, height, slots }: Plot): string {
  const samples = history.length > slots ? history.slice(-slots) : history;
  const { values, extremes } = seriesOf(row, samples);
  if (!extremes) return '';
  const placeOf = placeBetween(extremes);
  const endAt = samples[samples.length - 1].steadyAt;
  const spanMs = endAt - samples[0].steadyAt;
  const widthPerMs = spanMs > 0 ? (width * (samples.length - 1)) / (slots - 1) / spanMs : 0;

  const steps: string[] = [];
  let penY: number | null = null;
  let wasLevel = false;
  for (let i = 0; i < samples.length; i++) {
    const value = values[i];
    if (!value || (i > 0 && samples[i].run !== samples[i - 1].run)) penY = null;
    if (!value) continue;
    const x = Math.round(width - (endAt - samples[i].steadyAt) * widthPerMs);
    const y = Math.round(height * (1 - placeOf(value)));
    // A level stretch is one step, so that a steady value keeps its path and is not drawn again.
    if (wasLevel && y === penY) steps.pop();
    // "h0" leaves a dot for a sample between two gaps.
    steps.push(penY === null ? `M${x} ${y}h0` : `L${x} ${y}`);
    wasLevel = y === penY;
    penY = y;
  }
  return steps.join('');
}
