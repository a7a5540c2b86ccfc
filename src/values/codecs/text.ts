import type { Cells } from '../../modbus/pdu/pdu';
import { MODES } from '../registers/displayModes';
import type { Codec } from './codec';

const UTF8 = new TextDecoder();
/** Control characters, line separators, and the marks that reorder the text around them. */
const UNPRINTABLE = /[^ -~\u00a0-\uffff]|[\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;

function decodeText(cells: Cells, offset: number, width: number, isSwapped: boolean): string {
  const bytes = new Uint8Array(2 * width);
  const view = new DataView(bytes.buffer);
  for (let i = 0; i < width; i++) view.setUint16(2 * i, cells[offset + i], isSwapped);
  const end = bytes.indexOf(0);
  const text = UTF8.decode(end < 0 ? bytes : bytes.subarray(0, end));
  return text.trim().replace(UNPRINTABLE, '\ufffd');
}

function textCodec(isSwapped: boolean): Codec {
  return {
    isQuantity: false,
    isScalable: false,
    hasNames: false,
    isWritable: false,
    isCharted: false,
    modeFor: () => MODES.uint16,
    read: ({ width }, cells, offset) => ({ is: 'text', text: decodeText(cells, offset, width, isSwapped) }),
    show: (_, { text }) => text || '(empty)',
  };
}

export const TEXT = textCodec(false);
export const SWAPPED_TEXT = textCodec(true);
