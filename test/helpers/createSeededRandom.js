import * as fc from 'fast-check';

const SAMPLE_COUNT = 50021;
const RESOLUTION = 2 ** 30;

const SAMPLES = fc.sample(fc.noBias(fc.nat(RESOLUTION - 1)), { seed: 1, numRuns: SAMPLE_COUNT });

/** Returns a deterministic replacement for Math.random. `seed` is a non-negative integer. */
export function createSeededRandom(seed) {
  let index = seed;
  return () => {
    index = (index + 1) % SAMPLE_COUNT;
    return SAMPLES[index] / RESOLUTION;
  };
}
