import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { importRoadsCommand } from '../../src/cli/commands/importRoads.js';
import { readRoadFile } from '../../src/modules/roads/roadFile.js';
import { importRoads } from '../../src/modules/roads/roads.service.js';
import { runCommand } from '../support/commands.js';
import { createTemporaryPath, writeTestFile } from '../support/importFiles.js';
import { ARCH_ROAD, buildRoad, SOUTHEAST, SOUTHWEST, toPoint } from '../support/roadFactories.js';
import { setUpTestServer } from '../support/setUp.js';

const { db, databaseUrl, dependencies } = await setUpTestServer();

const ARCH_DISTANCE_M = 333_568;
const DIRECT_ROAD = buildRoad([SOUTHWEST, SOUTHEAST]);
const LINE = { type: 'LineString', coordinates: [SOUTHWEST, SOUTHEAST] };

function formatFeature(tags = {}, geometry = LINE) {
  return JSON.stringify({ type: 'Feature', geometry, properties: { highway: 'primary', ...tags } });
}

async function readRoads(content, fileName = 'roads.geojsonseq') {
  return Readable.from(readRoadFile(await writeTestFile(fileName, content))).toArray();
}

async function getRoadDistanceM() {
  const [drive] = await dependencies.routingEngine.getDrives([SOUTHWEST, SOUTHEAST].map(toPoint));
  return drive.distanceM;
}

describe('readRoadFile', () => {
  it.each([
    ['record separators', `\u001e${formatFeature()}\n`, 'roads.geojsonseq'],
    ['a byte-order mark, CRLF and a blank line', `\ufeff${formatFeature()}\r\n\r\n`, 'roads.jsonl'],
    ['gzip compression', gzipSync(formatFeature()), 'roads.geojsonl.gz'],
    ['an upper-case extension', gzipSync(formatFeature()), 'ROADS.GZ'],
  ])('reads a file with %s', async (_description, content, fileName) => {
    expect(await readRoads(content, fileName)).toEqual([
      { speedMph: 56, isOneWay: false, coordinates: [SOUTHWEST, SOUTHEAST] },
    ]);
  });

  it.each([
    [{ highway: 'motorway' }, { speedMph: 67, isOneWay: false }],
    [{ highway: 'tertiary' }, { speedMph: 35 }],
    [{ highway: 'primary_link' }, { speedMph: 30 }],
    [{ oneway: 'yes' }, { isOneWay: true, coordinates: [SOUTHWEST, SOUTHEAST] }],
    [{ oneway: '-1' }, { isOneWay: true, coordinates: [SOUTHEAST, SOUTHWEST] }],
    [{ oneway: 'no' }, { isOneWay: false }],
    [{ junction: 'roundabout' }, { isOneWay: true }],
    [{ access: 'no', motor_vehicle: 'yes' }, { speedMph: 56 }],
  ])('reads the tags %j', async (tags, expectedRoad) => {
    expect(await readRoads(formatFeature(tags))).toMatchObject([expectedRoad]);
  });

  it.each([
    ['a footway', formatFeature({ highway: 'footway' })],
    ['a private road', formatFeature({ access: 'private' })],
    ['a reversible road', formatFeature({ oneway: 'reversible' })],
    ['a point', formatFeature({}, { type: 'Point', coordinates: SOUTHWEST })],
  ])('skips %s', async (_description, content) => {
    expect(await readRoads(content)).toEqual([]);
  });

  it.each([
    ['is cut off', '{"type":"Feat'],
    ['is a FeatureCollection', '{"type":"FeatureCollection","features":[]}'],
    ['has a latitude of 95', formatFeature({}, { ...LINE, coordinates: [SOUTHWEST, [0, 95]] })],
  ])('names the line that %s', async (_description, line) => {
    await expect(readRoads(`${formatFeature()}\n${line}`)).rejects.toThrow(
      'Line 2 must be one GeoJSON Feature',
    );
  });

  it('rejects a truncated gzip file', async () => {
    const content = gzipSync(`${formatFeature()}\n`).subarray(0, -4);

    await expect(readRoads(content, 'roads.gz')).rejects.toThrow(
      /Cannot read .*roads.gz: unexpected end of file/,
    );
  });

  it.each(['missing.geojsonseq', 'missing.gz'])('rejects the missing file %s', async (fileName) => {
    await expect(readRoadFile(await createTemporaryPath(fileName)).next()).rejects.toThrow(
      /Cannot read .*ENOENT/,
    );
  });
});

describe('importRoads', () => {
  it.each([
    ['splits roads that share a point', [0.5, 0], 4],
    ['does not split roads that cross on a bridge', [0.5, 0.1], 2],
  ])('%s', async (_description, middle, edgeCount) => {
    const roads = [
      buildRoad([SOUTHWEST, [0.5, 0], SOUTHEAST]),
      buildRoad([[0.5, -1], middle, [0.5, 1]]),
    ];

    expect(await importRoads(db, roads)).toEqual({ roadCount: 2, edgeCount });
  });

  it('replaces the previous network', async () => {
    await importRoads(db, [DIRECT_ROAD]);

    await importRoads(db, [ARCH_ROAD]);

    expect(await getRoadDistanceM()).toBe(ARCH_DISTANCE_M);
  });

  it('keeps the previous network when the file fails after its first road', async () => {
    await importRoads(db, [ARCH_ROAD]);
    const filePath = await writeTestFile('broken.geojsonseq', `${formatFeature()}\nbroken`);

    await expect(importRoads(db, readRoadFile(filePath))).rejects.toThrow('Line 2');

    expect(await getRoadDistanceM()).toBe(ARCH_DISTANCE_M);
  });

  it('keeps the previous network when the file has no road', async () => {
    await importRoads(db, [ARCH_ROAD]);

    await expect(importRoads(db, [])).rejects.toThrow('no LineString with a highway tag');

    expect(await getRoadDistanceM()).toBe(ARCH_DISTANCE_M);
  });
});

describe('admin import-roads', () => {
  it('imports a file of more than one batch and prints the counts', async () => {
    const filePath = await writeTestFile('many.geojsonseq', `${formatFeature()}\n`.repeat(2001));

    const output = await runCommand(importRoadsCommand, databaseUrl, [filePath]);

    expect(output).toBe('Roads: 2001 imported as 2001 edges.');
  });
});
