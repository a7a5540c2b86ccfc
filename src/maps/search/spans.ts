import type { Cells } from '../../modbus/pdu/pdu';
import type { ReadRange } from '../../types/model';
import { registerKey } from '../../values/registers/addressing';

/** A read that the device has served. */
export interface Piece {
  startAddress: number;
  cells: Cells;
}

/** Readable addresses without a hole. It may be longer than one request. */
export interface Span extends ReadRange {
  pieces: Piece[];
  /** Its table has refused every half of a 32-bit value. */
  hasWholeValues: boolean;
}

export function endOf({ startAddress, cells }: Piece): number {
  return startAddress + cells.length;
}

export function spansOf(
  pieces: Piece[],
  table: Pick<Span, 'unitId' | 'functionCode' | 'hasWholeValues'>,
): Span[] {
  const spans: Span[] = [];
  let span: Span | undefined;
  for (const piece of [...pieces].sort((a, b) => a.startAddress - b.startAddress)) {
    const { startAddress } = piece;
    if (!span || span.startAddress + span.quantity !== startAddress)
      spans.push((span = { ...table, startAddress, quantity: 0, pieces: [] }));
    span.pieces.push(piece);
    span.quantity += piece.cells.length;
  }
  return spans;
}

/** The reads that cover a span, each of which the device has served. */
export function rangesOf({ unitId, functionCode, pieces }: Span): ReadRange[] {
  return pieces.map(({ startAddress, cells }) => ({
    unitId,
    functionCode,
    startAddress,
    quantity: cells.length,
  }));
}

/** Of the whole span, or of a part of it. */
export function wordsOf(span: Span, { startAddress, quantity }: ReadRange = span): Uint16Array {
  const words = new Uint16Array(quantity);
  for (const piece of span.pieces) {
    const at = piece.startAddress - startAddress;
    if (at < quantity && endOf(piece) > startAddress)
      words.set(piece.cells.subarray(Math.max(0, -at), quantity - at), Math.max(0, at));
  }
  return words;
}

/** Stays the same while the span grows. */
export function spanKey(span: Span): string {
  return registerKey(span, span.startAddress);
}
