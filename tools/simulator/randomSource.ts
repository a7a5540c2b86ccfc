export interface RandomSource {
  below(limit: number): number;
  oneOf<T>(list: readonly T[]): T;
}

export function randomSource(seed: number): RandomSource {
  let state = Math.imul(seed, 0x9e3779b9) || 1;
  const below = (limit: number): number => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) % limit;
  };
  return { below, oneOf: (list) => list[below(list.length)] };
}
