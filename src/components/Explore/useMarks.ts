import { useState } from 'react';

export interface Marks<Key> {
  has(key: Key): boolean;
  toggle(key: Key): void;
  reset(keys?: Key[]): void;
}

export function useMarks<Key>(): Marks<Key> {
  const [marked, setMarked] = useState(new Set<Key>());
  return {
    has: (key) => marked.has(key),
    toggle(key) {
      const next = new Set(marked);
      if (!next.delete(key)) next.add(key);
      setMarked(next);
    },
    reset: (keys) => setMarked(new Set(keys)),
  };
}
