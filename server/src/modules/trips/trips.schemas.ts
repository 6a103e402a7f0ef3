import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import {
  coordinatesSchema,
  createIdListSchema,
  createNumberParamSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { caseSchema, caseSummarySchema, categorySchema } from '../cases/cases.schemas.js';
import { caseFilterSchema } from '../discovery/discovery.schemas.js';
import { boxSchema, lineStringSchema, routeLegSchema } from '../routing/routing.schemas.js';

export const MAX_TRIP_STOPS = 25;
export const MAX_TRIP_NAME_LENGTH = 60;

const tripNameSchema = createTextSchema(1, MAX_TRIP_NAME_LENGTH);
const endpointNameSchema = createTextSchema(1, 100);
const versionSchema = z
  .int32()
  .min(1)
  .describe('The version of the trip that the edit is based on.');

export const tripEndpointSchema = nameSchema(
  'TripEndpoint',
  z
    .object({ name: endpointNameSchema, ...coordinatesSchema.shape })
    .describe('An origin or a destination. It is not a stop.'),
);

const tripLegSchema = nameSchema(
  'TripLeg',
  z.object({
    stopId: idSchema
      .nullable()
      .describe('The stop that the leg leads to; null for the destination.'),
    ...routeLegSchema.shape,
  }),
);

export const tripRouteSchema = z.object({
  routeDistanceM: z.number().nullable().describe('Null while the trip has no leg.'),
  routeTimeS: z.number().nullable().describe('Driving only, without time at the stops.'),
  routeGeometry: lineStringSchema.nullable(),
  isEstimate: z.boolean().describe('True when any leg is an estimate.'),
  legs: z.array(tripLegSchema),
  corridorBoxes: z
    .array(boxSchema)
    .describe('Cover the route and 10 miles around it, for POST /downloads.'),
});

export const tripSchema = nameSchema(
  'Trip',
  z.object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    mode: z.enum(['manual', 'surprise']),
    version: z.int(),
    origin: tripEndpointSchema.nullable(),
    destination: tripEndpointSchema.nullable(),
    stopIds: z.array(idSchema),
    stops: z.array(caseSchema).describe('In the order of stopIds. An unpublished stop has no leg.'),
    ...tripRouteSchema.shape,
    updatedAt: timestampSchema,
  }),
);

export const tripCreateSchema = z.object({
  id: idSchema.optional(),
  name: tripNameSchema,
  stopIds: createIdListSchema(MAX_TRIP_STOPS).optional(),
  origin: tripEndpointSchema.nullish(),
  destination: tripEndpointSchema.nullish(),
});

export const tripUpdateSchema = tripCreateSchema
  .omit({ id: true })
  .partial()
  .extend({ version: versionSchema });

export const stopAdditionSchema = z.object({ version: versionSchema, caseId: idSchema });

export const autoRouteSchema = z.object({ version: versionSchema });

const surpriseShape = {
  id: idSchema.optional(),
  origin: z.object({ name: endpointNameSchema.optional(), ...coordinatesSchema.shape }),
  categories: z.array(categorySchema).optional().describe('Empty or absent means all.'),
  accessType: z.literal('any_time').optional().describe('Draws only cases open at any time.'),
};

export const surpriseRequestSchema = nameSchema(
  'SurpriseRequest',
  z.discriminatedUnion('mode', [
    z.object({
      ...surpriseShape,
      mode: z.literal('distance'),
      distanceMi: z.number().min(10).max(300),
    }),
    z.object({ ...surpriseShape, mode: z.literal('time'), durationH: z.number().min(1).max(10) }),
  ]),
);

export const suggestionQuerySchema = caseFilterSchema.extend({
  maxDetourS: createNumberParamSchema(z.int().min(60).max(7200)).default(3600),
});

export const suggestionSchema = nameSchema(
  'TripSuggestion',
  z.object({
    case: caseSummarySchema,
    addedTimeS: z.number().describe('Driving only, without time at the stop.'),
    insertIndex: z.int().describe('The index of stopIds at which the case adds the least time.'),
  }),
);

export type Trip = z.output<typeof tripSchema>;
export type TripRoute = z.output<typeof tripRouteSchema>;
export type TripCreate = z.output<typeof tripCreateSchema>;
export type TripUpdate = z.output<typeof tripUpdateSchema>;
export type StopAddition = z.output<typeof stopAdditionSchema>;
export type SurpriseRequest = z.output<typeof surpriseRequestSchema>;
export type SuggestionQuery = z.output<typeof suggestionQuerySchema>;
export type Suggestion = z.output<typeof suggestionSchema>;
