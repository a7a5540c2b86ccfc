/** Calls `make` once for each key. Past `limit` keys, the oldest is forgotten. */
export function remembering<T extends object>(limit: number, make: (key: string) => T): (key: string) => T {
  const made = new Map<string, T>();
  return (key) => {
    let result = made.get(key);
    if (!result) {
      const [oldest] = made.keys();
      if (made.size === limit) made.delete(oldest);
      made.set(key, (result = make(key)));
    }
    return result;
  };
}
