import { accept, type Checked, type Parsed, reject } from '../../values/input/parsed';
import type { SheetRow } from './sheetRow';

export interface SkippedLine {
  line: number;
  text: string;
  reason: string;
}

export function skippedLine({ line, cells }: SheetRow, reason: string): SkippedLine {
  return { line, text: cells.slice(0, 3).join(' ').trim().slice(0, 80), reason };
}

/** The first faulty field stands for the line: `address: Must be from 0 to 65535`. */
export function firstProblem<T>(checked: Checked<T>): Parsed<T> {
  return checked.ok ? accept(checked.value) : reject(Object.entries(checked.errors)[0].join(': '));
}
