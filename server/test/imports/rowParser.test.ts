import { describe, expect, it } from 'vitest';
import { parseRow } from '../../src/modules/imports/rowParser.js';

const VALUES = { title: 'Old Mill', lat: '38.5', lng: '-82.25' };
const INVALID_POINT = 'must be one latitude (±90) and one longitude (±180) in degrees';

describe('points', () => {
  it.each([
    '-82.25',
    '-82,25',
    '−82.25°',
    '82.25 W',
    'w82.25',
    `82°15'00"W`,
    'W 82° 15.000',
    '82 15 00 W',
    '-82:15:00',
    '82˚15’00’’W',
    '-8.225E+01',
  ])('reads the longitude %s', (lng) => {
    expect(parseRow({ ...VALUES, lng }).fields.lng).toBe(-82.25);
  });

  it.each([
    '(38.5, -82.25)',
    '38.5,-82.25',
    '38.5 -82.25',
    '38,5; -82,25',
    '38,5, -82,25',
    '38.5° N 82.25° W',
    'N 38° 30.000 W 082° 15.000',
    'N38 30.000 W82 15.000',
    'POINT (-82.25 38.5)',
  ])('reads the pair %s', (coordinates) => {
    expect(parseRow({ title: 'Old Mill', coordinates }).fields).toMatchObject({
      lat: 38.5,
      lng: -82.25,
    });
  });

  it.each(['NA', '91', '38.5.1', '0x26', '38.5 W', '-38.5 N', `38°75'N`, '1,234.5'])(
    'rejects the latitude %s',
    (lat) => {
      expect(parseRow({ ...VALUES, lat, lng: '-105' })).toEqual({
        problems: [`lat "${lat}", lng "-105": ${INVALID_POINT}`],
      });
    },
  );

  it.each([
    [undefined, undefined, 'lat and lng are missing'],
    ['38.5', undefined, INVALID_POINT],
    ['0', '0', 'placeholder for a missing point'],
    ['-82.25', '38.5', 'appear to be swapped'],
    ['-118.2', '34.1', 'appear to be swapped'],
    ['82.25 W', '38.5 N', 'appear to be swapped'],
    ['38.5', '82.25', 'a US longitude needs a minus sign or W'],
    [`21°18'`, `157°51'`, 'a US longitude needs a minus sign or W'],
  ])('rejects lat %s with lng %s', (lat, lng, expectedCause) => {
    expect(parseRow({ ...VALUES, lat, lng })).toEqual({
      problems: [expect.stringContaining(expectedCause)],
    });
  });

  it.each([
    ['82.25 E', 82.25],
    ['+82.25', 82.25],
    ['139.75', 139.75],
  ])('reads the eastern longitude %s', (lng, expectedLng) => {
    expect(parseRow({ ...VALUES, lng }).fields.lng).toBe(expectedLng);
  });

  it('quotes only the start of a long value that is not a point', () => {
    const coordinates = `LINESTRING (${'-82.25 38.5, '.repeat(100)}-83 39)`;

    expect(parseRow({ title: 'Mill Road', coordinates })).toEqual({
      problems: [`coordinates "${coordinates.slice(0, 60)}…": ${INVALID_POINT}`],
    });
  });

  it.each([
    [{ accessCoordinates: 'Parking lot' }, `accessCoordinates "Parking lot": ${INVALID_POINT}`],
    [{ accessLat: '38.5' }, `accessLat "38.5": ${INVALID_POINT}`],
    [{ accessLat: '-82.25', accessLng: '38.5' }, 'appear to be swapped'],
  ])('reports the access point %o and keeps the rest of the row', (values, expectedProblem) => {
    expect(parseRow({ ...VALUES, ...values })).toEqual({
      fields: { title: 'Old Mill', lat: 38.5, lng: -82.25 },
      problems: [expect.stringContaining(expectedProblem)],
    });
  });
});

describe('text', () => {
  it.each([
    ['<p>Built 1850.</p>\n<p>Burned <i>twice</i>.</p>', 'Built 1850.\n\nBurned twice.'],
    ['Mill &amp; Pond\nBuilt 1850', 'Mill & Pond\nBuilt 1850'],
    ['<img src="mill.jpg"><a href="https://mill.test">The mill</a>', 'The mill'],
    [
      '<h2>History</h2><script>alert(1)</script><style>p {}</style>Built 1850',
      'History\n\nBuilt 1850',
    ],
    [
      '<table><tr><th>Built</th><td>1850</td></tr><tr><th>Burned</th><td>1901</td></tr></table>',
      'Built 1850\nBurned 1901',
    ],
    ['<img src="mill.jpg"><br>', undefined],
    ['Built 1850\r\nBurned 1901', 'Built 1850\nBurned 1901'],
  ])('converts the story %j to plain text', (story, expectedStory) => {
    expect(parseRow({ ...VALUES, story }).fields.story).toBe(expectedStory);
  });

  it.each(['The sign reads <no entry>', 'Under 5 ft: a < b > c', 'A B&B; once a mill'])(
    'keeps the story %j, which is not HTML',
    (story) => {
      expect(parseRow({ ...VALUES, story }).fields.story).toBe(story);
    },
  );

  it.each(['Old\tMill', 'Old \r\nMill', '\x1b[32mOld Mill\x1b[0m'])(
    'cleans the title %j',
    (title) => {
      expect(parseRow({ ...VALUES, title }).fields.title).toBe('Old Mill');
    },
  );

  it('rejects a title that contains NUL', () => {
    expect(parseRow({ ...VALUES, title: 'Old\0Mill' })).toEqual({
      problems: ['title "Old\\u0000Mill": must not contain NUL or an unpaired surrogate'],
    });
  });
});

describe('labels', () => {
  it.each([
    ['category', 'Ghost lore', 'ghost_lore'],
    ['category', 'ODD-HISTORY', 'odd_history'],
    ['category', 'UFO', 'uap'],
    ['accessType', 'Open any time', 'any_time'],
    ['verification', 'Legend / unverified', 'unverified'],
    ['coverScene', 'Lake monster', 'lake_monster'],
  ])('reads the %s %j', (field, label, expectedValue) => {
    expect(parseRow({ ...VALUES, [field]: label }).fields[field]).toBe(expectedValue);
  });

  it('reports an unknown label and keeps the rest of the row', () => {
    expect(parseRow({ ...VALUES, category: 'UAP', verification: 'maybe' })).toEqual({
      fields: { title: 'Old Mill', lat: 38.5, lng: -82.25, category: 'uap' },
      problems: ['verification "maybe": must be one of unverified, documented'],
    });
  });
});
