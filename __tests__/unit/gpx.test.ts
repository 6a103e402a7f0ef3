import type { Case } from '@/models/case';
import { createGpxFile } from '@/utils/gpx';

import { readGpx } from '../support/gpx';

function createCase(overrides: Partial<Case> = {}) {
  const defaults = { title: 'Old Mill', locality: 'Athens, OH', accessLat: 39, accessLng: -82 };
  return { ...defaults, story: '', accessNote: '', safetyNote: null, ...overrides } as Case;
}

function exportWaypoint(overrides: Partial<Case>) {
  const { content } = createGpxFile({ name: 'Saved', cases: [createCase(overrides)] });
  return readGpx(content).waypoints[0];
}

it.each(['Mill & Pond (Old)', '</name><x a="1">', '&amp; ]]>', 'Cañon 👻'])(
  'keeps the title %s as text',
  (title) => {
    expect(exportWaypoint({ title })).toMatchObject({ name: title });
  },
);

it('replaces characters that XML forbids', () => {
  expect(exportWaypoint({ title: 'Old\u000bMill\ud83dPond' })).toMatchObject({
    name: 'Old Mill Pond',
  });
});

it('describes a waypoint with its locality, access note and safety note', () => {
  const waypoint = exportWaypoint({ accessNote: 'Park at the gate.', safetyNote: 'Loose rock.' });

  expect(waypoint).toMatchObject({ desc: 'Athens, OH\nPark at the gate.\nLoose rock.' });
});

it('writes a coordinate near zero without an exponent', () => {
  const { content } = createGpxFile({ name: 'Saved', cases: [createCase({ accessLng: 1e-7 })] });

  expect(content).toContain('lon="0.000000"');
});

it.each([
  ['Ghosts & <Lights>', 'Ghosts-Lights.gpx'],
  ['../Route 66/West', 'Route-66-West.gpx'],
  ['Cañon City', 'Cañon-City.gpx'],
  ['👻', 'Lorepike.gpx'],
])('names the file of %s %s', (name, expectedFileName) => {
  expect(createGpxFile({ name, cases: [] }).name).toBe(expectedFileName);
});
