import { describe, expect, it } from 'vitest';
import { parseTestFile } from '../support/importFiles.js';

const OLD_MILL = { title: 'Old Mill', story: 'Wheel turns, no water', lat: 38.5, lng: -82.25 };
const HEADER = 'title,story,lat,lng';
const RECORD = 'Old Mill,"Wheel turns, no water",38.5,-82.25';

function parseCsvText(text, options?) {
  return parseTestFile('cases.csv', text, options);
}

describe('CSV dialects', () => {
  it.each([
    ['plain commas', `${HEADER}\n${RECORD}`],
    ['a byte-order mark', `\uFEFF${HEADER}\n${RECORD}\n`],
    ['CRLF', `${HEADER}\r\n${RECORD}\r\n`],
    ['CR', `${HEADER}\r${RECORD}\r`],
    ['mixed line endings', `${HEADER}\r\n${RECORD}\n,,,\n`],
    [
      'semicolons and decimal commas',
      'title;story;lat;lng\nOld Mill;Wheel turns, no water;38,5;-82,25',
    ],
    ['tabs', 'title\tstory\tlat\tlng\nOld Mill\tWheel turns, no water\t38.5\t-82.25'],
    ['header synonyms in any case', `NAME,Description,Latitude,LON\n${RECORD}`],
    ['a title above the header', `Odd places, West Virginia\n\n${HEADER}\n${RECORD}`],
    ['an Excel sep= line', `sep=,\n${HEADER}\n${RECORD}`],
    ['empty rows', `\n${HEADER}\n\n,,,\n${RECORD}\n \n`],
    [
      'stray spaces',
      'title , story, lat, lng\n Old Mill , "Wheel turns, no water" , 38.5, -82.25 ',
    ],
    ['a trailing delimiter', `${HEADER}\n${RECORD},`],
  ])('reads a file with %s', async (_dialect, text) => {
    expect(await parseCsvText(text)).toEqual({ rows: [OLD_MILL], reasons: [] });
  });

  it('keeps spaces and quotes inside a quoted cell', async () => {
    const { rows } = await parseCsvText(
      `${HEADER}\nOld Mill,"He said, ""run"" , twice",38.5,-82.25`,
    );

    expect(rows[0].story).toBe('He said, "run" , twice');
  });

  it('numbers rows as a spreadsheet does', async () => {
    const text = `My list\n${HEADER}\nOld Mill,"Two\nlines",38.5,-82.25\n\n,No title,38.5,-82.25`;

    const { reasons } = await parseCsvText(text);

    expect(reasons).toEqual(['5: title is missing']);
  });

  it('skips a row with more cells than headers', async () => {
    const { reasons } = await parseCsvText('title,lat,lng\nOld Mill,38,5,-82,25');

    expect(reasons).toEqual([
      '2: has 5 cells under 3 headers; quote each value that contains the delimiter',
    ]);
  });

  it('rejects an unclosed quote and names its row', async () => {
    const text = `${HEADER}\n${RECORD}\n"Old Jail,Bars,38.5,-82.25\nOld Well,Deep,38.5,-82.25`;

    await expect(parseCsvText(text)).rejects.toThrow('Row 3 is not valid CSV');
  });
});

describe('columns', () => {
  it('reads a field from the header in columnOverrides', async () => {
    const text = 'name,GHOSTTOWN,lat,lng\nMason County,Old Mill,38.5,-82.25';

    const { rows } = await parseCsvText(text, { columnOverrides: { title: 'ghost town' } });

    expect(rows[0].title).toBe('Old Mill');
  });

  it('prefers the exact spelling of an override to an equivalent header', async () => {
    const text = 'name,Name,lat,lng\nMason County,Old Mill,38.5,-82.25';

    const { rows } = await parseCsvText(text, { columnOverrides: { title: 'Name' } });

    expect(rows[0].title).toBe('Old Mill');
  });

  it('reads a field from no column when its override is empty', async () => {
    const text = `${HEADER},category\n${RECORD},watermill`;

    const result = await parseCsvText(text, { columnOverrides: { category: '' } });

    expect(result).toEqual({ rows: [OLD_MILL], reasons: [] });
  });

  it.each([
    ['location,lat,lng\nOld Mill,38.5,-82.25'],
    ['location,name,lat,lng\nMason County,Old Mill,38.5,-82.25'],
  ])('reads the title from "location" only without a closer synonym: %j', async (text) => {
    const { rows } = await parseCsvText(text);

    expect(rows[0].title).toBe('Old Mill');
  });

  it.each([
    [
      'town,lat,lng\nOld Mill,38.5,-82.25',
      'No column holds the title. Pass --column title=HEADER.\nThe headers are ["town","lat","lng"].',
    ],
    ['title,lat\nOld Mill,38.5', 'No columns hold the point'],
    [
      'title,name,lat,lng\nOld Mill,Ann,38.5,-82.25',
      'The title of row 2 is ambiguous: the columns ["title","name"] differ',
    ],
    ['title,lat,lat,lng\nOld Mill,38.5,39,-82.25', 'The lat of row 2 is ambiguous'],
  ])('rejects %j with its cause', async (text, expectedMessage) => {
    await expect(parseCsvText(text)).rejects.toThrow(expectedMessage);
  });

  it('rejects an override that names no header', async () => {
    const parsing = parseCsvText(`${HEADER}\n${RECORD}`, { columnOverrides: { story: 'legend' } });

    await expect(parsing).rejects.toThrow('No column has the header "legend"');
  });
});
