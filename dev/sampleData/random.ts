/** A seeded linear congruential generator, so that generated data is reproducible. */
export function createRandom(seed: number) {
  let state = seed;

  /** Returns an integer from `min` to `max` inclusive. */
  function getInteger(min: number, max: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[getInteger(0, items.length - 1)] as Item;
  }

  /** Returns an id with the length and form of a UUID. */
  function createId(): string {
    const createGroup = () => getInteger(0, 0xffff).toString(16).padStart(4, '0');
    return 'xx-x-x-x-xxx'.replace(/x/g, createGroup);
  }

  return { getInteger, pickItem, createId };
}

export type Random = ReturnType<typeof createRandom>;
