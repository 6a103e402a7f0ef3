import { createPageSchema, timeCursorQuerySchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import { defineRoute } from '../../http/defineRoute.js';
import { autoRouteTrip } from './autoRoute.service.js';
import { listSuggestions } from './suggestions.service.js';
import { createSurpriseTrip } from './surprise.service.js';
import { appendStop, createTrip, deleteOwnTrip, updateTrip } from './tripEdits.service.js';
import {
  autoRouteSchema,
  stopAdditionSchema,
  suggestionQuerySchema,
  suggestionSchema,
  surpriseRequestSchema,
  tripCreateSchema,
  tripSchema,
  tripUpdateSchema,
} from './trips.schemas.js';
import { getTrip, listTrips } from './trips.service.js';

export const tripRoutes = [
  defineRoute({
    operationId: 'listTrips',
    summary: "List the user's trips, most recently updated first",
    method: 'get',
    path: '/trips',
    access: 'user',
    query: timeCursorQuerySchema,
    response: createPageSchema(tripSchema),
    handler: ({ user, query }, dependencies) => listTrips(dependencies, user.id, query.cursor),
  }),
  defineRoute({
    operationId: 'createTrip',
    summary: 'Create a trip',
    method: 'post',
    path: '/trips',
    access: 'user',
    body: tripCreateSchema,
    response: tripSchema,
    status: 201,
    handler: ({ user, body }, dependencies) => createTrip(dependencies, user.id, body, 'manual'),
  }),
  defineRoute({
    operationId: 'createSurpriseTrip',
    summary: 'Create a trip of random cases within a distance or a time (Premium)',
    method: 'post',
    path: '/trips/surprise',
    access: 'user',
    body: surpriseRequestSchema,
    response: tripSchema,
    status: 201,
    handler: ({ user, body }, dependencies) => createSurpriseTrip(dependencies, user, body),
  }),
  defineRoute({
    operationId: 'getTrip',
    summary: 'Get a trip',
    method: 'get',
    path: '/trips/:id',
    access: 'user',
    params: idParamsSchema,
    response: tripSchema,
    handler: ({ user, params }, dependencies) => getTrip(dependencies, user.id, params.id),
  }),
  defineRoute({
    operationId: 'updateTrip',
    summary: "Change a trip's name, stops, origin or destination",
    method: 'patch',
    path: '/trips/:id',
    access: 'user',
    params: idParamsSchema,
    body: tripUpdateSchema,
    response: tripSchema,
    handler: ({ user, params, body }, dependencies) =>
      updateTrip(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteTrip',
    summary: 'Delete a trip',
    method: 'delete',
    path: '/trips/:id',
    access: 'user',
    params: idParamsSchema,
    handler: ({ user, params }, { db }) => deleteOwnTrip(db, user.id, params.id),
  }),
  defineRoute({
    operationId: 'appendTripStop',
    summary: "Add a case as a trip's last stop (Premium)",
    method: 'post',
    path: '/trips/:id/stops',
    access: 'user',
    params: idParamsSchema,
    body: stopAdditionSchema,
    response: tripSchema,
    handler: ({ user, params, body }, dependencies) =>
      appendStop(dependencies, user, params.id, body),
  }),
  defineRoute({
    operationId: 'autoRouteTrip',
    summary: 'Reorder the stops after the first for the shortest drive (Premium)',
    method: 'post',
    path: '/trips/:id/auto-route',
    access: 'user',
    params: idParamsSchema,
    body: autoRouteSchema,
    response: tripSchema,
    handler: ({ user, params, body }, dependencies) =>
      autoRouteTrip(dependencies, user, params.id, body.version),
  }),
  defineRoute({
    operationId: 'listTripSuggestions',
    summary: "List cases near a trip's route in driving order, with the time that each adds",
    method: 'get',
    path: '/trips/:id/suggestions',
    access: 'user',
    params: idParamsSchema,
    query: suggestionQuerySchema,
    response: createPageSchema(suggestionSchema),
    handler: ({ user, params, query }, dependencies) =>
      listSuggestions(dependencies, user.id, params.id, query),
  }),
];
