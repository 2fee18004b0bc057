/** A seeded generator (Park-Miller), so that a seed always gives the same run. */
export function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = ((seed * 7919 + 104_729) % (modulus - 1)) + 1;

  function drawFraction() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  const drawInteger = (limit: number) => Math.floor(drawFraction() * limit);

  return {
    drawFraction,
    /** From 0 to `limit` - 1. */
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    drawElement: <Element>(elements: readonly Element[]) => elements[drawInteger(elements.length)],
  };
}

export type Random = ReturnType<typeof createRandom>;
