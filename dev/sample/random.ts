export type Random = ReturnType<typeof seededRandom>;

/** A repeatable source of chance: one seed always gives the same values. */
export function seededRandom(seed: number) {
  let state = Math.imul(seed, 0x85ebca6b) ^ 0x27d4eb2f;

  /** From 0 up to, but not including, 1. A 32-bit SplitMix. */
  function next(): number {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  }

  /** Both ends are included. */
  const between = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));

  const hex = (digits: number) =>
    between(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');

  function pick<Item>(items: readonly Item[]): Item {
    const item = items[between(0, items.length - 1)];
    if (item === undefined) throw new Error('There is nothing to pick from');
    return item;
  }

  return {
    next,
    between,
    pick,
    chance: (probability: number) => next() < probability,
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(6)}${hex(6)}`,
  };
}
