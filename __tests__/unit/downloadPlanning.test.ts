import fc from 'fast-check';

import type { Coverage, TileRegion } from '@/models/download';
import type { BoundingBox } from '@/models/geo';
import { countTilePacks, planTiles } from '@/services/downloads/tilePlan';
import { getCircleBox, getCoverage } from '@/utils/boundingBox';

const TOWN: BoundingBox = [-82.15, 38.83, -82.12, 38.86];
const STATE: BoundingBox = [-84, 37, -79, 40];

describe('countTilePacks', () => {
  it('counts one pack at each of zooms 0, 6 and 11 for a town', () => {
    expect(countTilePacks([{ bbox: TOWN, maxZoom: 14 }])).toBe(3);
  });

  it('counts a pack that two regions share once', () => {
    expect(
      countTilePacks([
        { bbox: TOWN, maxZoom: 14 },
        { bbox: STATE, maxZoom: 10 },
      ]),
    ).toBe(3);
  });
});

describe('planTiles', () => {
  it('plans streets for a small area', () => {
    expect(planTiles({ boxes: [TOWN] }, [])).toEqual({
      detail: 'streets',
      regions: [{ bbox: TOWN, maxZoom: 14 }],
      estimatedBytes: 28_500_000,
    });
  });

  it('plans main roads for a large area', () => {
    expect(planTiles({ boxes: [STATE] }, [])?.regions).toEqual([{ bbox: STATE, maxZoom: 10 }]);
  });

  it('adds streets at the stops of a long trip', () => {
    const trip = { id: 'trip-1', name: 'Trip', accessPoints: [{ lat: 38.84, lng: -82.13 }] };

    expect(planTiles({ boxes: [STATE], trip }, [])).toMatchObject({
      detail: 'streets_at_stops',
      regions: [{ maxZoom: 10 }, { maxZoom: 14 }],
    });
  });

  it('splits a box at the antimeridian', () => {
    const plan = planTiles({ boxes: [[179, 51, -179, 52]] }, []);

    expect(plan?.regions.map(({ bbox }) => bbox)).toEqual([
      [179, 51, 180, 52],
      [-180, 51, -179, 52],
    ]);
  });

  it('returns null when other downloads use every tile pack', () => {
    expect(planTiles({ boxes: [TOWN] }, [{ bbox: [0, -60, 180, 60], maxZoom: 10 }])).toBeNull();
  });

  it('never plans more than 750 tile packs in total', () => {
    const arbitraryBox = fc
      .tuple(
        fc.integer({ min: 25, max: 65 }),
        fc.integer({ min: -160, max: -65 }),
        fc.integer({ min: 30, max: 90 }),
      )
      .map(([lat, lng, radiusKm]) => getCircleBox({ lat, lng }, radiusKm * 1000));
    const property = fc.property(fc.array(arbitraryBox, { minLength: 40 }), (boxes) => {
      const regions: TileRegion[] = [];
      for (const bbox of boxes)
        regions.push(...(planTiles({ boxes: [bbox] }, regions)?.regions ?? []));

      expect(countTilePacks(regions)).toBeLessThanOrEqual(750);
    });

    fc.assert(property, { seed: 1, numRuns: 5 });
  });
});

describe('getCoverage', () => {
  it.each<[string, BoundingBox, BoundingBox[], Coverage]>([
    ['inside a box', TOWN, [STATE], 'full'],
    ['equal to a box', STATE, [STATE], 'full'],
    ['around a box', STATE, [TOWN], 'partial'],
    ['beside a box', [-70, 37, -69, 40], [STATE], 'none'],
    [
      'over a gap between boxes',
      [1, 1, 9, 2],
      [
        [0, 0, 4, 3],
        [5, 0, 10, 3],
      ],
      'partial',
    ],
    ['inside a box across the antimeridian', [179, 51, -179, 52], [[170, 50, -170, 53]], 'full'],
  ])('classifies an area %s', (_description, bbox, boxes, expectedCoverage) => {
    expect(getCoverage(bbox, boxes)).toBe(expectedCoverage);
  });
});
