import { computeSha256, interpolateLinear } from '@alun/core';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface SeededRandom {
  sampleUniform(minimum: number, maximum: number): number;
  /** Zero-mean noise with a triangular distribution, so it never exceeds `amplitude`. */
  sampleNoise(amplitude: number): number;
}

export function createSeededRandom(seed: string): SeededRandom {
  const generator = xoroshiro128plus(Number.parseInt(computeSha256(seed).slice(0, 8), 16));
  return {
    sampleUniform: (minimum, maximum) =>
      interpolateLinear(minimum, maximum, uniformFloat64(generator)),
    sampleNoise: (amplitude) => amplitude * (uniformFloat64(generator) - uniformFloat64(generator)),
  };
}
