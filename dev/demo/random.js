/** Repeatable randomness, so that demo data and benchmarks are the same on every machine. */
export function createRandom(seed) {
  let state = (seed * 2654435761) % 2147483647 || 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const between = (low, high) => low + next() * (high - low);
  return {
    between,
    whole: (low, high) => Math.floor(between(low, high + 1)),
    chance: (odds) => next() < odds,
    pick: (items) => items[Math.floor(next() * items.length)],
    some: (items, count) =>
      items
        .map((item) => [next(), item])
        .sort((a, b) => a[0] - b[0])
        .slice(0, count)
        .map(([, item]) => item),
    bell: (spread) => spread * Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next()),
  };
}
