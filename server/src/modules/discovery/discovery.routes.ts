import { createPageSchema } from '../../common/pagination.js';
import { defineRoute } from '../../http/defineRoute.js';
import { caseSummarySchema } from '../cases/cases.schemas.js';
import {
  inViewQuerySchema,
  mapMarkersSchema,
  mapQuerySchema,
  nearbyCaseSchema,
  nearbyQuerySchema,
} from './discovery.schemas.js';
import { getMapMarkers } from './map.service.js';
import { findCasesInView, findNearbyCases } from './nearest.repository.js';

export const discoveryRoutes = [
  defineRoute({
    operationId: 'getMapMarkers',
    summary: 'Get at most `limit` pins and clusters for a bounding box',
    method: 'get',
    path: '/cases',
    access: 'public',
    query: mapQuerySchema,
    response: mapMarkersSchema,
    handler: ({ query }, { db }) => getMapMarkers(db, query),
  }),
  defineRoute({
    operationId: 'listCasesInView',
    summary: 'List the cases in a bounding box, nearest its center first',
    method: 'get',
    path: '/cases/in-view',
    access: 'public',
    query: inViewQuerySchema,
    response: createPageSchema(caseSummarySchema),
    handler: ({ query }, { db }) => findCasesInView(db, query),
  }),
  defineRoute({
    operationId: 'listNearbyCases',
    summary: 'List the cases within a radius, nearest first',
    method: 'get',
    path: '/cases/nearby',
    access: 'public',
    query: nearbyQuerySchema,
    response: createPageSchema(nearbyCaseSchema),
    handler: ({ query }, { db }) => findNearbyCases(db, query),
  }),
];
