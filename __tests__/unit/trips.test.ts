import type { CaseSummary } from '@/models/case';
import type { Trip, TripEdit } from '@/models/trip';
import { createSketchProjection, sampleEvenly } from '@/utils/routeSketch';
import { applyTripEdit } from '@/utils/tripEdits';
import { formatDrive } from '@/utils/tripFormat';

const createStop = (id: string) => ({ id }) as CaseSummary;
const createInsertion = (id: string, successorIds: string[]): TripEdit => ({
  type: 'insert_stop',
  stop: createStop(id),
  successorIds,
});

describe('applyTripEdit', () => {
  const trip = { stopIds: ['a', 'b', 'c'], stops: ['a', 'b', 'c'].map(createStop) } as Trip;

  it.each<[string, TripEdit, string[]]>([
    [
      'inserts before the first successor that remains',
      createInsertion('x', ['removed', 'c']),
      ['a', 'b', 'x', 'c'],
    ],
    ['inserts last without a successor', createInsertion('x', []), ['a', 'b', 'c', 'x']],
    ['never inserts a case twice', createInsertion('c', ['a']), ['a', 'b', 'c']],
    [
      'keeps a stop that a new order omits',
      { type: 'reorder_stops', stopIds: ['c', 'a'] },
      ['c', 'a', 'b'],
    ],
    [
      'ignores a removed stop in a new order',
      { type: 'reorder_stops', stopIds: ['removed', 'c', 'b', 'a'] },
      ['c', 'b', 'a'],
    ],
  ])('%s', (_behavior, edit, expectedStopIds) => {
    expect(applyTripEdit(trip, edit).stopIds).toEqual(expectedStopIds);
  });
});

it.each([
  [69_200, 3_120, false, '43 mi · 52 min'],
  [154_500, 7_080, true, 'about 96 mi · 1 h 58 min'],
  [96_560, 3_590, false, '60 mi · 1 h'],
  [40, 5, true, '< 0.1 mi · < 1 min'],
])('formats a drive of %d m and %d s', (distanceM, timeS, isEstimate, expectedText) => {
  expect(formatDrive({ distanceM, timeS, isEstimate }).replaceAll('\u00A0', ' ')).toBe(
    expectedText,
  );
});

describe('route sketch', () => {
  const frame = { width: 200, height: 100, margin: 10 };

  it('puts the north end of a route at the top margin', () => {
    const projectPoint = createSketchProjection([-82, 38, -82, 40], frame);

    expect(projectPoint({ lat: 40, lng: -82 })).toEqual([100, 10]);
  });

  it('centers a single point', () => {
    const projectPoint = createSketchProjection([-82, 38, -82, 38], frame);

    expect(projectPoint({ lat: 38, lng: -82 })).toEqual([100, 50]);
  });

  it('keeps both ends of a sampled line', () => {
    expect(sampleEvenly([0, 1, 2, 3, 4, 5, 6, 7], 3)).toEqual([0, 4, 7]);
  });
});
