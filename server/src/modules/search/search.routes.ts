import { defineRoute } from '../../http/defineRoute.js';
import { searchQuerySchema, searchResultsSchema } from './search.schemas.js';
import { searchPlacesAndCases } from './search.service.js';

export const searchRoutes = [
  defineRoute({
    operationId: 'searchPlacesAndCases',
    summary: 'Search towns, states, ZIP codes and case titles',
    method: 'get',
    path: '/places/search',
    access: 'public',
    query: searchQuerySchema,
    response: searchResultsSchema,
    handler: ({ query }, { db }) => searchPlacesAndCases(db, query.q),
  }),
];
