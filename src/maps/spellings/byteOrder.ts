import type { Order32, Order64 } from '../../types/model';
import { meaningOf, type Spellings, squeezed } from './cellText';

export const ORDER_64: Record<Order32, Order64> = {
  abcd: 'abcdefgh',
  cdab: 'ghefcdab',
  badc: 'badcfehg',
  dcba: 'hgfedcba',
};

/** "Little endian" and digits such as 1234 are missing because makers disagree on what they mean. */
const ORDERS: Spellings<Order32> = [
  [/^(abcd(efgh)?|be|big(endian)?|(msw|highword)first)$/, 'abcd'],
  [/^((ghef)?cdab|sw|wordswap(ped)?|swapwords?|(lsw|lowword)first)$/, 'cdab'],
  [/^(badc(fehg)?|byteswap(ped)?|swapbytes?)$/, 'badc'],
  [/^(hgfe)?dcba$/, 'dcba'],
];

export function readOrder(cell: string): Order32 | undefined {
  return meaningOf(squeezed(cell), ORDERS);
}
