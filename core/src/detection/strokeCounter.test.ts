import { describe, expect, it } from 'vitest';
import { buildPaddlingMotion } from '../../test-support/syntheticTrack';
import type { MotionSample } from './samples';
import { StrokeCounter } from './strokeCounter';

function countStrokes(samples: MotionSample[]) {
  const counter = new StrokeCounter();
  return samples.filter((sample) => counter.addSample(sample)).length;
}

describe('StrokeCounter', () => {
  it.each([1.1, 1.5, 2, 2.5])('counts one stroke per arm cycle of %f s', (periodS) => {
    // The filter delays each peak, so the last one can fall after the end of the stream.
    expect(countStrokes(buildPaddlingMotion(0, 40 * periodS, periodS))).toBeOneOf([39, 40]);
  });

  it('does not depend on the orientation of the watch', () => {
    const rotated = buildPaddlingMotion(0, 20, 2).map(({ timeS, zMps2 }) => ({
      timeS,
      xMps2: -0.6 * zMps2,
      yMps2: 0.8 * zMps2,
      zMps2: 0,
    }));
    expect(countStrokes(rotated)).toBe(10);
  });

  it('ignores bobbing on the swell', () => {
    const bobbing = buildPaddlingMotion(0, 60, 2).map((sample) => ({
      ...sample,
      zMps2: 9.81 + 2 * Math.sin(sample.timeS),
    }));
    expect(countStrokes(bobbing)).toBe(0);
  });

  it('ignores non-finite and repeated samples', () => {
    const samples = buildPaddlingMotion(0, 20, 2).flatMap((sample) => [
      { ...sample, xMps2: NaN },
      sample,
      sample,
    ]);
    expect(countStrokes(samples)).toBe(10);
  });
});
