import { getPrecisePosition, LocationError } from '@/services/location/position';
import { applySyncAction, isWithinFoundRadius } from '@/utils/library';

import { offsetNorth, TEST_POINT } from '../support/testServer';

describe('isWithinFoundRadius with the access point 1,500 m north of the case', () => {
  const accessPoint = offsetNorth(TEST_POINT, 1_500);
  const caseSummary = { ...TEST_POINT, accessLat: accessPoint.lat, accessLng: accessPoint.lng };

  it.each([
    [499, true],
    [501, false],
    [1_999, true],
    [2_001, false],
  ])('at %i m north is %s', (offsetM, expected) => {
    expect(isWithinFoundRadius(offsetNorth(TEST_POINT, offsetM), caseSummary)).toBe(expected);
  });
});

describe('getPrecisePosition', () => {
  const createLocation = ({ accuracyM, ageMs }) => ({
    getCurrentPosition: async () => ({ ...TEST_POINT, accuracyM, timestampMs: Date.now() - ageMs }),
  });

  it('accepts a position that is 30 s old and accurate to 500 m', async () => {
    const position = await getPrecisePosition(createLocation({ accuracyM: 500, ageMs: 30_000 }));

    expect(position).toMatchObject(TEST_POINT);
  });

  it.each([
    { accuracyM: 501, ageMs: 0 },
    { accuracyM: 5, ageMs: 61_000 },
  ])('rejects a position with %j', async (quality) => {
    await expect(getPrecisePosition(createLocation(quality))).rejects.toThrow(LocationError);
  });
});

describe('applySyncAction', () => {
  it('keeps the time of the first Found', () => {
    const library = { saved: {}, found: { a: '2026-01-01' } };

    const result = applySyncAction(library, {
      type: 'found',
      caseId: 'a',
      createdAt: '2026-02-02',
    });

    expect(result.found).toEqual({ a: '2026-01-01' });
  });

  it('keeps the Found mark of a case that is unsaved', () => {
    const library = { saved: { a: '2026-01-01' }, found: { a: '2026-01-01' } };

    const result = applySyncAction(library, {
      type: 'unsave',
      caseId: 'a',
      createdAt: '2026-02-02',
    });

    expect(result).toEqual({ saved: {}, found: { a: '2026-01-01' } });
  });
});
