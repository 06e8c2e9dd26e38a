export interface Random {
  /** Uniform in [0, 1). */
  nextFraction(): number;
  nextBoolean(probability: number): boolean;
  pick<Value>(values: readonly Value[]): Value;
}

/** A Park-Miller generator, so that a seed always yields the same flock. */
export function createRandom(seed: number): Random {
  const modulus = 2147483647;
  let state = seed;
  function nextFraction(): number {
    state = (state * 48271) % modulus;
    return state / modulus;
  }
  return {
    nextFraction,
    nextBoolean: probability => nextFraction() < probability,
    pick: values => values[Math.floor(nextFraction() * values.length)],
  };
}
