import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import { OperatorError } from '../../common/operatorError.js';
import { latitudeSchema, longitudeSchema } from '../../common/schemas.js';
import type { LngLat } from '../routing/routing.schemas.js';

export interface Road {
  speedMph: number;
  /** A one-way road runs in the order of its `coordinates`. */
  isOneWay: boolean;
  coordinates: LngLat[];
}

const SPEED_MPH_BY_HIGHWAY_CLASS = new Map([
  ['motorway', 67],
  ['trunk', 55],
  ['primary', 56],
  ['secondary', 51],
  ['tertiary', 35],
  ['motorway_link', 35],
  ['trunk_link', 35],
  ['primary_link', 30],
  ['secondary_link', 30],
  ['tertiary_link', 25],
]);
const ONE_WAY_VALUES = ['yes', 'true', '1', '-1'];
const ONE_WAY_JUNCTIONS = ['roundabout', 'circular'];
const CLOSED_ACCESS_VALUES = ['no', 'private', 'permit', 'military'];
/** RFC 8142 starts each record of a GeoJSON sequence with this character. */
const RECORD_SEPARATOR = '\u001e';

const tagsSchema = z.object({
  highway: z.string().nullish(),
  oneway: z.string().nullish(),
  junction: z.string().nullish(),
  access: z.string().nullish(),
  motor_vehicle: z.string().nullish(),
});
const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: tagsSchema.nullable(),
  geometry: z.looseObject({ type: z.string() }).nullable(),
});
const lineSchema = z.object({
  coordinates: z.array(z.tuple([longitudeSchema, latitudeSchema])).min(2),
});

type RoadTags = z.infer<typeof tagsSchema>;

/** Streams the public major roads of a GeoJSON sequence, plain or `.gz`, and skips the rest. */
export async function* readRoadFile(filePath: string): AsyncGenerator<Road> {
  let lineNumber = 0;
  for await (const line of readLines(filePath)) {
    lineNumber += 1;
    const record = line.replace(RECORD_SEPARATOR, '').trim();
    const road = record === '' ? undefined : parseRecord(record, lineNumber);
    if (road) yield road;
  }
}

async function* readLines(filePath: string): AsyncGenerator<string> {
  const fileStream = createReadStream(filePath);
  const input = /\.gz$/i.test(filePath) ? fileStream.pipe(createGunzip()) : fileStream;
  // pipe() does not forward errors.
  fileStream.on('error', (error) => input.destroy(error));
  try {
    yield* createInterface({ input, crlfDelay: Infinity });
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}`);
  } finally {
    fileStream.destroy();
  }
}

function parseRecord(record: string, lineNumber: number): Road | undefined {
  try {
    return toRoad(featureSchema.parse(JSON.parse(record)));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new OperatorError(
      `Line ${lineNumber} must be one GeoJSON Feature, as "osmium export -f geojsonseq" writes it.\n${reason}`,
    );
  }
}

function toRoad({ properties: tags, geometry }: z.infer<typeof featureSchema>): Road | undefined {
  if (!tags || geometry?.type !== 'LineString' || !isOpenToCars(tags)) return undefined;
  const speedMph = SPEED_MPH_BY_HIGHWAY_CLASS.get(tags.highway ?? '');
  if (speedMph === undefined) return undefined;

  const { coordinates } = lineSchema.parse(geometry);
  return {
    speedMph,
    isOneWay: isOneWay(tags),
    coordinates: tags.oneway === '-1' ? coordinates.toReversed() : coordinates,
  };
}

/** A reversible road is left out because its direction depends on the time of day. */
function isOpenToCars(tags: RoadTags): boolean {
  const access = tags.motor_vehicle ?? tags.access ?? 'yes';
  return !CLOSED_ACCESS_VALUES.includes(access) && tags.oneway !== 'reversible';
}

function isOneWay({ oneway, junction }: RoadTags): boolean {
  return oneway ? ONE_WAY_VALUES.includes(oneway) : ONE_WAY_JUNCTIONS.includes(junction ?? '');
}
