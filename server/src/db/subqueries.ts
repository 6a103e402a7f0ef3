import { expressionBuilder } from 'kysely';
import type { DB } from './tables.js';

/** Starts a subquery. One started from `db` would run the plugins again at each level of nesting. */
export const subqueryBuilder = expressionBuilder<DB>();
