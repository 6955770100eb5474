import * as fc from 'fast-check';

import { createRange } from '../../arrays';
import { createRandomGenerator } from '../../random';
import { createDiscPaths, drawStartPoints, type DiscPath } from './discMotion';

const TOLERANCE = 1e-9;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const pathsArbitrary = fc
  .record({
    seed: fc.integer(),
    discCount: fc.integer({ min: 8, max: 11 }),
    widthsPerSec: fc.double({ min: 0.15, max: 0.55, noNaN: true }),
  })
  .map(({ seed, discCount, widthsPerSec }) => {
    const generator = createRandomGenerator(seed);
    const startPoints = drawStartPoints(generator, discCount);
    const paths = createDiscPaths(generator, startPoints, widthsPerSec, 6000);
    return { startPoints, widthsPerSec, paths };
  });

describe('createDiscPaths', () => {
  test('starts each path at its start point', () => {
    fc.assert(
      fc.property(pathsArbitrary, ({ startPoints, paths }) => {
        expect(paths.map(({ xs, ys }) => ({ x: xs[0]!, y: ys[0]! }))).toEqual(startPoints);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('orders the keyframes from 0 to 6,000 ms', () => {
    fc.assert(
      fc.property(pathsArbitrary, ({ paths }) => {
        for (const { timesMs } of paths) {
          expect([timesMs[0], timesMs.at(-1)]).toEqual([0, 6000]);
          expect(timesMs).toEqual([...timesMs].sort((first, second) => first - second));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps every disc at the requested speed through its collisions', () => {
    const computeLength = ({ xs, ys }: DiscPath) =>
      createRange(xs.length - 1).reduce(
        (sum, index) => sum + Math.hypot(xs[index + 1]! - xs[index]!, ys[index + 1]! - ys[index]!),
        0,
      );
    fc.assert(
      fc.property(pathsArbitrary, ({ widthsPerSec, paths }) =>
        paths.every((path) => Math.abs(computeLength(path) - 6 * widthsPerSec) < TOLERANCE),
      ),
      PROPERTY_OPTIONS,
    );
  });
});
