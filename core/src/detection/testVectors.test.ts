import { format } from 'prettier';
import { expect, it } from 'vitest';
import { createVector, type VectorInput } from '../../test-support/createVector';
import { SCENARIO_GROUPS } from '../../test-support/detectionScenarios';
import { buildPaddlingMotion, buildTrack } from '../../test-support/syntheticTrack';

const SESSION_INPUTS: VectorInput[] = [
  {
    title: 'counts strokes outside rides, across a rest and a GPS dropout',
    samples: buildTrack(
      [
        [20, 3.6, 180],
        [10, 18],
        [10, 0],
        [20, 3.6, 180],
      ],
      { hasDeviceSpeed: true },
    ).filter(({ timeS }) => timeS < 43 || timeS > 55),
    motion: [...buildPaddlingMotion(0, 30, 2), ...buildPaddlingMotion(40, 64, 1.2)],
  },
  {
    title: 'ignores weak, rapid and unordered motion, and has no position without a fix',
    samples: [],
    motion: [
      ...buildPaddlingMotion(0, 6, 2).map((sample) => ({
        ...sample,
        xMps2: 6,
        yMps2: 6,
        zMps2: sample.zMps2 / 3,
      })),
      ...buildPaddlingMotion(6, 14, 0.8),
      ...buildPaddlingMotion(10, 12, 2),
    ],
  },
  {
    title: 'takes the water temperature from the paddle out to the last wave',
    samples: buildTrack(
      [
        [100, 3.6, 180],
        [10, 18],
        [200, 0],
      ],
      { intervalS: 5 },
    ).map((sample) => ({
      ...sample,
      waterTempC: sample.timeS === 50 ? 99 : sample.timeS > 110 ? 33 : 27 + sample.timeS / 100,
    })),
  },
];

// The Swift tests read these files. After an intended change, rewrite them with `vitest run -u`.
it.each(Object.entries<VectorInput[]>({ ...SCENARIO_GROUPS, session: SESSION_INPUTS }))(
  'reproduces the test vectors in %s.json',
  async (groupName, inputs) => {
    const json = await format(JSON.stringify(inputs.map(createVector)), {
      parser: 'json',
      printWidth: 100,
    });
    await expect(json).toMatchFileSnapshot(`../../test-vectors/detection/${groupName}.json`);
  },
);
