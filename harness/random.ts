/** Seeded numbers from 0 up to 1, from a linear congruential generator. */
export function seededRandom(seed: number) {
  let state = seed >>> 0;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}
