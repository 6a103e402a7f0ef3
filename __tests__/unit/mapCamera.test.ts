import fc from 'fast-check';

import type { BoundingBox } from '@/models/geo';
import { canSplitCluster, getViewport, resolveCamera } from '@/utils/mapCamera';

const NO_INSETS = { top: 0, bottom: 0 };
const TILE_FRAME = { width: 512, height: 512, insets: NO_INSETS };
const PHONE_FRAME = { width: 390, height: 844, insets: { top: 47, bottom: 300 } };

function matchBbox(bbox: BoundingBox) {
  return bbox.map((degrees) => expect.closeTo(degrees, 4));
}

describe('getViewport', () => {
  it('returns the bounds of one Web Mercator tile for a 512 pt map', () => {
    const { bbox } = getViewport({ center: { lat: 40.979898, lng: -45 }, zoom: 2 }, TILE_FRAME);

    expect(bbox).toEqual(matchBbox([-90, 0, 0, 66.51326]));
  });

  it.each([175, -185, 535])('returns west > east across the antimeridian at lng %d', (lng) => {
    const [west, , east] = getViewport({ center: { lat: 52, lng }, zoom: 4 }, TILE_FRAME).bbox;

    expect([west, east]).toEqual([163.75, -173.75]);
  });

  it('returns every longitude when the map is wider than the world', () => {
    const frame = { ...TILE_FRAME, width: 1100 };

    const [west, , east] = getViewport({ center: { lat: 0, lng: -100 }, zoom: 1 }, frame).bbox;

    expect([west, east]).toEqual([-180, 180]);
  });
});

describe('resolveCamera', () => {
  it('moves the camera south of the target when the bottom is covered', () => {
    const frame = { width: 512, height: 1024, insets: { top: 0, bottom: 512 } };

    const { center } = resolveCamera({ center: { lat: 40.979898, lng: -45 } }, frame, 2);

    expect(center).toEqual({ lat: expect.closeTo(0, 4), lng: -45 });
  });

  it('centers a box that crosses the antimeridian on its short side', () => {
    const { center } = resolveCamera({ bbox: [170, 50, -165, 55] }, PHONE_FRAME, 8);

    expect(center.lng).toBe(-177.5);
  });

  it('stops at MAX_FIT_ZOOM for a box with no area', () => {
    expect(resolveCamera({ bbox: [-82, 38, -82, 38] }, PHONE_FRAME, 8).zoom).toBe(15);
  });

  it('returns MIN_ZOOM when the insets cover the whole map', () => {
    const frame = { ...PHONE_FRAME, height: 200 };

    expect(resolveCamera({ bbox: [-83, 38, -82, 39] }, frame, 8).zoom).toBe(1);
  });

  it('keeps any fitted box inside the viewport', () => {
    const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const boxes = fc
      .tuple(createRange(-125, -70), createRange(20, 60), createRange(0, 40), createRange(0, 15))
      .map(([west, south, width, height]): BoundingBox => [
        west,
        south,
        west + width,
        south + height,
      ]);

    fc.assert(
      fc.property(boxes, (bbox) => {
        const [west, south, east, north] = getViewport(
          resolveCamera({ bbox }, PHONE_FRAME, 8),
          PHONE_FRAME,
        ).bbox;
        return west < bbox[0] && south < bbox[1] && east > bbox[2] && north > bbox[3];
      }),
      { seed: 1 },
    );
  });
});

describe('canSplitCluster', () => {
  it.each<[string, BoundingBox, boolean]>([
    ['at the same coordinates', [-82, 38, -82, 38], false],
    ['50 m apart', [-82, 38, -82, 38.00045], false],
    ['500 m apart', [-82, 38, -82, 38.0045], true],
  ])('for cases %s', (_description, bbox, expected) => {
    expect(canSplitCluster(bbox)).toBe(expected);
  });
});
