import { nanoid } from '@reduxjs/toolkit';

/** Short, because every log row carries one. */
export function newId(): string {
  return nanoid(12);
}
