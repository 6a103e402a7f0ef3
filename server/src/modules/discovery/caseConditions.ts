import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { splitAtAntimeridian } from '../../common/geo.js';
import type { BoundingBox } from '../../common/schemas.js';
import type { DB } from '../../db/tables.js';
import type { CaseFilter } from './discovery.schemas.js';

const eb = expressionBuilder<DB, 'cases'>();

/** True for an approved case that passes the filter. */
export function matchesCaseFilter({ categories, accessType }: CaseFilter): Expression<SqlBool> {
  const conditions = [eb('cases.status', '=', 'approved')];
  if (categories?.length) conditions.push(eb('cases.category', 'in', categories));
  if (accessType) conditions.push(eb('cases.accessType', '=', accessType));
  return eb.and(conditions);
}

/** True for a case whose point is inside `bbox` or on its edge. */
export function isInBoundingBox(bbox: BoundingBox): Expression<SqlBool> {
  // && uses the index but compares single-precision boxes, so BETWEEN makes the edges exact.
  const conditions = splitAtAntimeridian(bbox).map(
    ({ west, south, east, north }) => sql<SqlBool>`(
      cases.map_point && ST_MakeLine(project_to_map(${west}, ${south}), project_to_map(${east}, ${north}))
      AND cases.lng BETWEEN ${west} AND ${east}
      AND cases.lat BETWEEN ${south} AND ${north})`,
  );
  return eb.or(conditions);
}
