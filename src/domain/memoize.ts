/**
 * Caches `compute` by the identity of its argument. App data is immutable, so a shard that an
 * action did not touch keeps its identity and its cached result.
 */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    if (!cache.has(input)) cache.set(input, compute(input));
    return cache.get(input) as Output;
  };
}
