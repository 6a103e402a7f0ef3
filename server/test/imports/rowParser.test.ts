import { describe, expect, it } from 'vitest';
import { parseRow } from '../../src/modules/imports/rowParser.js';

const VALUES = { title: 'Old Mill', lat: '38.5', lng: '-82.25' };

describe('points', () => {
  it.each([
    '-82.25',
    '-82,25',
    '−82.25°',
    '82.25 W',
    'w82.25',
    `82°15'00"W`,
    'W 82° 15.000',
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
      expect(parseRow({ ...VALUES, lat })).toEqual({
        problems: [`lat "${lat}": must be degrees from -90 to 90`],
      });
    },
  );

  it.each([
    [{ lng: undefined }, 'lng is missing'],
    [{ lat: '0', lng: '0' }, 'lat 0 and lng 0 are a placeholder for a missing point'],
    [{ lat: '-82.25', lng: '38.5' }, 'lat -82.25 and lng 38.5 are in Antarctica; swap them'],
  ])('rejects the point %o', (point, expectedProblem) => {
    expect(parseRow({ ...VALUES, ...point })).toEqual({ problems: [expectedProblem] });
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
