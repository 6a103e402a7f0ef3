import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureStopOrders } from '../../benchmark/stopOrderQuality.js';
import { estimateDrive } from '../../src/modules/routing/estimate.js';
import {
  findBestInsertIndex,
  getPathCost,
  optimizePath,
  orderByNearestNeighbor,
} from '../../src/modules/routing/stopOrder.js';

const SEED = 1966;

function createLineCost(positions) {
  return (fromIndex, toIndex) => Math.abs(positions[toIndex] - positions[fromIndex]);
}

const asymmetricProblems = fc.integer({ min: 2, max: 12 }).chain((size) => {
  const lengths = { minLength: size, maxLength: size };
  return fc.record({
    path: fc.constant(range(size)),
    getLegCost: fc
      .array(fc.array(fc.nat(1000), lengths), lengths)
      .map((rows) => (fromIndex, toIndex) => rows[fromIndex][toIndex]),
    hasFixedEnd: fc.boolean(),
  });
});

describe('orderByNearestNeighbor', () => {
  it('visits the nearest remaining point next', () => {
    expect(orderByNearestNeighbor([0, 1, 2, 3], createLineCost([0, -4, 5, 1]), false)).toEqual([
      0, 3, 2, 1,
    ]);
  });
});

describe('optimizePath', () => {
  it('shortens a nearest-neighbor order that doubles back', () => {
    expect(optimizePath([0, 3, 2, 1], createLineCost([0, -4, 5, 1]), false)).toEqual([0, 1, 3, 2]);
  });

  it('counts the leg to a fixed end', () => {
    expect(optimizePath([0, 1, 2, 3], createLineCost([0, -1, 5, -9]), true)).toEqual([0, 2, 1, 3]);
  });

  it('keeps the given order when no other is shorter', () => {
    expect(optimizePath([0, 2, 1], createLineCost([0, 3, 3]), false)).toEqual([0, 2, 1]);
  });

  it('returns a permutation with the same fixed ends', () => {
    fc.assert(
      fc.property(asymmetricProblems, ({ path, getLegCost, hasFixedEnd }) => {
        const optimizedPath = optimizePath(path, getLegCost, hasFixedEnd);

        expect(optimizedPath.toSorted((a, b) => a - b)).toEqual(path);
        expect(optimizedPath[0]).toBe(0);
        if (hasFixedEnd) expect(optimizedPath.at(-1)).toBe(path.at(-1));
      }),
      { seed: SEED },
    );
  });

  it('never costs more than the given order or the nearest-neighbor order', () => {
    fc.assert(
      fc.property(asymmetricProblems, ({ path, getLegCost, hasFixedEnd }) => {
        const nearestNeighborPath = orderByNearestNeighbor(path, getLegCost, hasFixedEnd);

        const cost = getPathCost(optimizePath(path, getLegCost, hasFixedEnd), getLegCost);

        expect(cost).toBeLessThanOrEqual(getPathCost(path, getLegCost));
        expect(cost).toBeLessThanOrEqual(getPathCost(nearestNeighborPath, getLegCost));
      }),
      { seed: SEED },
    );
  });

  it('averages within 0.5% of the brute-force order over 500 random 8-stop trips', () => {
    const degrees = fc.nat(3000).map((thousandths) => thousandths / 1000);
    const stops = fc.array(fc.record({ lat: degrees, lng: degrees }), {
      minLength: 8,
      maxLength: 8,
    });
    const matrices = fc
      .sample(stops, { seed: SEED, numRuns: 500, unbiased: true })
      .map((points) => points.map((from) => points.map((to) => estimateDrive(from, to))))
      .map((rows) => (fromIndex, toIndex) => rows[fromIndex][toIndex]);

    const { autoRoute } = measureStopOrders(matrices, 8);

    expect(autoRoute.meanExcess).toBeLessThan(0.005);
  });
});

describe('findBestInsertIndex', () => {
  it.each([
    { position: 15, isFixed: false, expectedIndex: 2 },
    { position: -5, isFixed: false, expectedIndex: 0 },
    { position: 25, isFixed: false, expectedIndex: 3 },
    { position: -5, isFixed: true, expectedIndex: 1 },
    { position: 25, isFixed: true, expectedIndex: 2 },
  ])(
    'inserts $position among 0, 10 and 20 at $expectedIndex when fixed ends are $isFixed',
    ({ position, isFixed, expectedIndex }) => {
      const getLegCost = createLineCost([0, 10, 20, position]);
      const ends = { hasFixedStart: isFixed, hasFixedEnd: isFixed };

      expect(findBestInsertIndex([0, 1, 2], 3, getLegCost, ends)).toBe(expectedIndex);
    },
  );

  it('appends when both ends cost the same', () => {
    const ends = { hasFixedStart: false, hasFixedEnd: false };

    expect(findBestInsertIndex([0], 1, createLineCost([0, 10]), ends)).toBe(1);
  });
});
