const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a deterministic replacement for `Math.random`: the Park-Miller generator. `seed` is positive. */
export function createRandomGenerator(seed) {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
