import AdmZip from 'adm-zip';
import { describe, expect, it } from 'vitest';
import { parseTestFile } from '../support/importFiles.js';

const OLD_MILL = { title: 'Old Mill', lat: 38.5, lng: -82.25 };
const POINT = { type: 'Point', coordinates: [-82.25, 38.5, 170] };
const LINE = { type: 'LineString', coordinates: [POINT.coordinates, [-82, 38]] };
const KML_POINT = '<Point><coordinates>\n -82.25,38.5,0 </coordinates></Point>';
const KML_LINE = '<LineString><coordinates>-82,38 -83,39</coordinates></LineString>';
const NETWORK_LINK = '<NetworkLink><Link><href>https://maps.test/kml</href></Link></NetworkLink>';

function buildGeoJson(geometry, properties = {}) {
  const feature = { type: 'Feature', geometry, properties: { name: 'Old Mill', ...properties } };
  return JSON.stringify({ type: 'FeatureCollection', features: [feature] });
}

function buildPlacemark(content = KML_POINT) {
  return `<Placemark><name>Old Mill</name>${content}</Placemark>`;
}

function buildKml(content) {
  return `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Folder>${content}</Folder></kml>`;
}

function buildKmz(contentsByName) {
  const archive = new AdmZip();
  for (const [name, content] of Object.entries(contentsByName))
    archive.addFile(name, Buffer.from(content));
  return archive.toBuffer();
}

/** Overwrites the uncompressed size in the central directory of an archive with one entry. */
function setDeclaredSize(archive, byteCount) {
  archive.writeUInt32LE(byteCount, archive.indexOf('PK\x01\x02') + 24);
  return archive;
}

describe('GeoJSON', () => {
  it.each([
    ['a Point', POINT, {}],
    ['a MultiPoint of one', { type: 'MultiPoint', coordinates: [POINT.coordinates] }, {}],
    [
      'the one Point of a collection',
      { type: 'GeometryCollection', geometries: [LINE, POINT] },
      {},
    ],
    ['properties when geometry is null', null, { latitude: 38.5, longitude: -82.25 }],
    ['the geometry rather than properties', POINT, { x: 391_000, y: 4_262_000 }],
  ])('reads the point from %s', async (_source, geometry, properties) => {
    const { rows } = await parseTestFile('cases.geojson', buildGeoJson(geometry, properties));

    expect(rows).toEqual([OLD_MILL]);
  });

  it('reads a positive longitude of a geometry as east', async () => {
    const text = buildGeoJson({ type: 'Point', coordinates: [82.25, 38.5] });

    const { rows } = await parseTestFile('cases.geojson', text);

    expect(rows).toEqual([{ ...OLD_MILL, lng: 82.25 }]);
  });

  it.each([
    [LINE, '1: geometry is a LineString, not one point'],
    [
      { type: 'Polygon', coordinates: [LINE.coordinates] },
      '1: geometry is a Polygon, not one point',
    ],
    [{ ...LINE, type: 'MultiPoint' }, '1: geometry is a MultiPoint, not one point'],
    ['Point', '1: is not a valid GeoJSON Feature'],
  ])('skips the geometry %j', async (geometry, expectedReason) => {
    const result = await parseTestFile('cases.geojson', buildGeoJson(geometry));

    expect(result).toEqual({ rows: [], reasons: [expectedReason] });
  });

  it.each([
    ['{"features": [', 'The file is not valid JSON'],
    ['{"name": "Old Mill"}', 'The file must be a GeoJSON FeatureCollection or Feature'],
  ])('rejects %s', async (text, expectedMessage) => {
    await expect(parseTestFile('cases.geojson', text)).rejects.toThrow(expectedMessage);
  });
});

describe('KML', () => {
  it.each([
    ['in CDATA', '<![CDATA[<b>Built</b> 1850<br/>Burned 1901]]>'],
    ['escaped', '&lt;b>Built&lt;/b> 1850&lt;br>Burned 1901'],
    ['as elements', '<b>Built</b> 1850<br/>Burned 1901'],
  ])('converts an HTML description %s to plain text', async (_form, description) => {
    const placemark = buildPlacemark(`<description>${description}</description>${KML_POINT}`);

    const { rows } = await parseTestFile('cases.kml', buildKml(placemark));

    expect(rows).toEqual([{ ...OLD_MILL, story: 'Built 1850\nBurned 1901' }]);
  });

  it('reads ExtendedData as columns', async () => {
    const data =
      '<ExtendedData><Data name="Category"><value>Ghost lore</value></Data></ExtendedData>';

    const { rows } = await parseTestFile('cases.kml', buildKml(buildPlacemark(data + KML_POINT)));

    expect(rows).toEqual([{ ...OLD_MILL, category: 'ghost_lore' }]);
  });

  it.each(['Description', 'Story', 'Notes'])(
    'reads the story from the %s column that Google My Maps repeats in the description',
    async (header) => {
      const placemark = buildPlacemark(`
        <description><![CDATA[<img src="mill.jpg" /><br><br>Built: 1850<br>${header}: Wheel turns]]></description>
        <ExtendedData>
          <Data name="Built"><value>1850</value></Data>
          <Data name="${header}"><value>Wheel turns</value></Data>
          <Data name="gx_media_links"><value>mill.jpg</value></Data>
        </ExtendedData>${KML_POINT}`);

      const { rows } = await parseTestFile('cases.kml', buildKml(placemark));

      expect(rows).toEqual([{ ...OLD_MILL, story: 'Wheel turns' }]);
    },
  );

  it('keeps a description that has text of its own before the columns', async () => {
    const placemark = buildPlacemark(`
      <description><![CDATA[Wheel turns<br>Built: 1850]]></description>
      <ExtendedData><Data name="Built"><value>1850</value></Data></ExtendedData>${KML_POINT}`);

    const { rows } = await parseTestFile('cases.kml', buildKml(placemark));

    expect(rows).toEqual([{ ...OLD_MILL, story: 'Wheel turns\nBuilt: 1850' }]);
  });

  it.each([
    [buildPlacemark(KML_LINE), '2: geometry is a LineString, not one point'],
    [NETWORK_LINK, '2: is a NetworkLink, not a Placemark'],
    [
      buildPlacemark('<Point><coordinates>-82,25,38,5</coordinates></Point>'),
      '2: coordinates must be "lng,lat", received "-82,25,38,5"',
    ],
  ])('skips %s', async (element, expectedReason) => {
    const result = await parseTestFile('cases.kml', buildKml(buildPlacemark() + element));

    expect(result).toEqual({ rows: [OLD_MILL], reasons: [expectedReason] });
  });

  it('rejects a truncated file', async () => {
    const text = buildKml(buildPlacemark()).replace('</Folder></kml>', '');

    await expect(parseTestFile('cases.kml', text)).rejects.toThrow(
      /not well-formed XML .*unclosed tag/,
    );
  });
});

describe('KMZ', () => {
  const kmlText = buildKml(buildPlacemark());

  it('reads every KML file of the archive', async () => {
    const archive = buildKmz({
      'doc.kml': buildKml(NETWORK_LINK),
      'layers/mills.kml': kmlText,
      '__MACOSX/._doc.kml': '\0',
    });

    const { rows } = await parseTestFile('cases.kmz', archive);

    expect(rows).toEqual([OLD_MILL]);
  });

  it.each([
    ['only a link', buildKmz({ 'doc.kml': buildKml(NETWORK_LINK) }), 'holds only a NetworkLink'],
    ['no KML file', buildKmz({ 'icon.png': '' }), 'holds no .kml file'],
    ['no ZIP structure', Buffer.from(kmlText), 'not a valid KMZ archive'],
    [
      'over 200 MB of content',
      setDeclaredSize(buildKmz({ 'doc.kml': kmlText }), 200 * 2 ** 20 + 1),
      'The unzipped file is 201 MB, and the limit is 200 MB',
    ],
    [
      'more content than it declares',
      setDeclaredSize(buildKmz({ 'doc.kml': kmlText }), 10),
      'not a valid KMZ archive',
    ],
  ])('rejects an archive with %s', async (_content, archive, expectedMessage) => {
    await expect(parseTestFile('cases.kmz', archive)).rejects.toThrow(expectedMessage);
  });
});

describe('GPX', () => {
  it.each(['lat="38.5" lon="-82.25"', 'lat="38,5" lon="-82,25"'])(
    'reads a waypoint with %s',
    async (attributes) => {
      const waypoint = `<wpt ${attributes}><name>Old Mill</name><cmt>Exit 4</cmt><desc>Built 1850</desc></wpt>`;

      const { rows } = await parseTestFile('cases.gpx', `\uFEFF<gpx>${waypoint}</gpx>`);

      expect(rows).toEqual([{ ...OLD_MILL, story: 'Built 1850' }]);
    },
  );

  it('reads the story from cmt in each waypoint that has no desc', async () => {
    const waypoints = ['<desc>Built 1850</desc>', '<cmt>Exit 4</cmt>'].map(
      (note) => `<wpt lat="38.5" lon="-82.25"><name>Old Mill</name>${note}</wpt>`,
    );

    const { rows } = await parseTestFile('cases.gpx', `<gpx>${waypoints.join('')}</gpx>`);

    expect(rows.map(({ story }) => story)).toEqual(['Built 1850', 'Exit 4']);
  });

  it('accounts for routes, tracks and waypoints without a point', async () => {
    const { reasons } = await parseTestFile('cases.gpx', '<gpx><wpt lat=""/><rte/><trk/></gpx>');

    expect(reasons).toEqual([
      '1: lat and lon attributes must be numbers',
      '2: is a route, not a waypoint',
      '3: is a track, not a waypoint',
    ]);
  });
});
