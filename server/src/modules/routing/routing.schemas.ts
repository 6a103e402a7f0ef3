import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { coordinatesSchema, latitudeSchema, longitudeSchema } from '../../common/schemas.js';

/** A full trip with its origin and destination. */
const MAX_ROUTE_POINTS = 27;

const lngLatSchema = z.tuple([z.number(), z.number()]);

export const boxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([, south, , north]) => south <= north, 'south must not exceed north')
  .describe('[west, south, east, north]. With west > east the box crosses the antimeridian.');

export const lineStringSchema = nameSchema(
  'LineString',
  z
    .object({ type: z.literal('LineString'), coordinates: z.array(lngLatSchema) })
    .describe('GeoJSON. Each position is [lng, lat].'),
);

export const routeLegSchema = nameSchema(
  'RouteLeg',
  z.object({
    distanceM: z.number(),
    timeS: z.number(),
    isEstimate: z.boolean().describe('True when the leg follows no road and its line is straight.'),
    startIndex: z.int().describe("The index of the leg's first position in the route's geometry."),
    endIndex: z.int().describe("The index of the leg's last position in the route's geometry."),
  }),
);

export const drivingRouteSchema = nameSchema(
  'DrivingRoute',
  z.object({
    distanceM: z.number(),
    timeS: z.number(),
    isEstimate: z.boolean().describe('True when any leg is an estimate.'),
    legs: z.array(routeLegSchema),
    geometry: lineStringSchema,
  }),
);

export const routeRequestSchema = z.object({
  points: z.array(coordinatesSchema).min(2).max(MAX_ROUTE_POINTS),
});

export type LngLat = z.output<typeof lngLatSchema>;
export type Box = z.output<typeof boxSchema>;
export type RouteLeg = z.output<typeof routeLegSchema>;
export type DrivingRoute = z.output<typeof drivingRouteSchema>;
