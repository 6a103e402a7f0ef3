import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { createTextSchema } from '../../common/schemas.js';
import { caseSummarySchema } from '../cases/cases.schemas.js';
import { placeSchema } from '../places/places.schemas.js';

export const searchQuerySchema = z.object({ q: createTextSchema(1, 100) });

export const searchResultsSchema = nameSchema(
  'SearchResults',
  z.object({ places: z.array(placeSchema), cases: z.array(caseSummarySchema) }),
);

export type SearchResults = z.output<typeof searchResultsSchema>;
