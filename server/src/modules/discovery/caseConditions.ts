import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { splitAtAntimeridian } from '../../common/geo.js';
import type { BoundingBox } from '../../common/schemas.js';
import type { DB } from '../../db/tables.js';
import type { CaseFilter } from './discovery.schemas.js';

const eb = expressionBuilder<DB, 'cases'>();

// Status and access type are literals, so that a prepared statement can use the partial indexes.
export const isApproved = eb('cases.status', '=', sql.lit('approved'));

/** True for an approved case that passes the filter. */
export function matchesCaseFilter({ categories, accessType }: CaseFilter): Expression<SqlBool> {
  const conditions = [isApproved];
  if (categories?.length) conditions.push(eb('cases.category', 'in', [...new Set(categories)]));
  if (accessType) conditions.push(eb('cases.accessType', '=', sql.lit('any_time')));
  return eb.and(conditions);
}

/** True for a case whose point is inside `bbox` or on its edge. */
export function isInBoundingBox(bbox: BoundingBox): Expression<SqlBool> {
  // && uses the index but compares single-precision boxes, so greatest() makes the edges exact.
  // BETWEEN would make the planner count the box's selectivity twice, and sort every match.
  const conditions = splitAtAntimeridian(bbox).map(
    ({ west, south, east, north }) => sql<SqlBool>`(
      cases.map_point && ST_MakeLine(project_to_map(${west}, ${south}), project_to_map(${east}, ${north}))
      AND greatest(${west} - cases.lng, cases.lng - ${east}, ${south} - cases.lat, cases.lat - ${north}) <= 0)`,
  );
  return eb.or(conditions);
}
