import { orderBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { getDistanceM, METERS_PER_MILE } from '../../src/common/geo.js';
import { MAX_ACCESS_DISTANCE_M } from '../../src/modules/cases/accessPoint.js';
import { categorySchema } from '../../src/modules/cases/cases.schemas.js';
import { readCatalog } from '../../src/modules/catalog/catalogFiles.js';
import { loadPlaces } from '../../src/modules/places/placeData.js';
import { STATE_NAMES } from '../../src/modules/places/states.js';

const NON_ENTRANCE_KINDS = [
  'town',
  'former_town',
  'area',
  'water',
  'mountain',
  'event',
  'school',
  'historic_district',
  'marker_missing',
  'marker_private',
];

// Reading validates every field against the catalog's schema.
const entries = await readCatalog();

function getName({ state, slug }) {
  return `${state}/${slug}`;
}

function countEntries(isMatch) {
  return entries.filter(isMatch).length;
}

function countWords(text) {
  return text.split(/\s+/).length;
}

function normalizeTitle(title) {
  return title
    .normalize('NFD')
    .toLowerCase()
    .replace(/^the |[^a-z0-9]/g, '');
}

describe('the bundled catalog', () => {
  it('has at least 1,000 entries', () => {
    expect(entries.length).toBeGreaterThanOrEqual(1000);
  });

  it('has at least 8 entries in each state and DC', () => {
    const sparseStates = Object.keys(STATE_NAMES).filter(
      (state) => countEntries((entry) => entry.state === state) < 8,
    );

    expect(sparseStates).toEqual([]);
  });

  it.each(categorySchema.options)('has at least 50 entries in %s', (category) => {
    expect(countEntries((entry) => entry.category === category)).toBeGreaterThanOrEqual(50);
  });

  it('has at least 3 entries within 50 miles of each of the 100 largest cities', () => {
    const towns = loadPlaces().filter(({ kind }) => kind === 'town');
    const cities = orderBy(towns, ['population'], ['desc']).slice(0, 100);

    const sparseCities = cities.filter(
      (city) => countEntries(({ point }) => getDistanceM(city, point) <= 50 * METERS_PER_MILE) < 3,
    );

    expect(sparseCities).toEqual([]);
  });

  it.each([
    [
      'a story of 80 to 180 words',
      ({ story }) => countWords(story) >= 80 && countWords(story) <= 180,
    ],
    ['an access note', ({ accessNote }) => accessNote !== ''],
    [
      'no clock time or price in its access note',
      ({ accessNote }) => !/\$\d|\d\s?[ap]\.?m\b/i.test(accessNote),
    ],
    [
      'an access point within 2 km',
      ({ point, accessPoint }) => getDistanceM(point, accessPoint) <= MAX_ACCESS_DISTANCE_M,
    ],
    [
      'an access point that is an entrance',
      ({ accessPoint }) => !NON_ENTRANCE_KINDS.includes(accessPoint.kind),
    ],
    [
      "a locality in its file's state",
      ({ state, locality }) => state in STATE_NAMES && locality.endsWith(`, ${state}`),
    ],
  ])('gives every entry %s', (_rule, isValid) => {
    const invalidEntries = entries.filter((entry) => !isValid(entry));

    expect(invalidEntries.map(getName)).toEqual([]);
  });

  it.each([
    ['slug in a state', getName],
    ['title', ({ title }) => normalizeTitle(title)],
    ['story', ({ story }) => story],
    ['point in a category', ({ point, category }) => `${point.lat},${point.lng},${category}`],
  ])('repeats no %s', (_field, getKey) => {
    const keys = entries.map(getKey);

    const duplicates = entries.filter((_, index) => keys.indexOf(keys[index]) < index);

    expect(duplicates.map(getName)).toEqual([]);
  });
});
