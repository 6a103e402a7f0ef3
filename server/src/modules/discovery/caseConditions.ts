import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { splitAtAntimeridian } from '../../common/geo.js';
import type { BoundingBox } from '../../common/schemas.js';
import type { CaseFilter } from './discovery.schemas.js';

// Status and access type are literals, so that a prepared statement can use the partial indexes.
export const isApproved = sql<SqlBool>`cases.status = 'approved'`;

/** True for an approved case that passes the filter. */
export function matchesCaseFilter({ categories, accessType }: CaseFilter): RawBuilder<SqlBool> {
  const conditions = [isApproved];
  if (categories?.length) {
    conditions.push(sql`cases.category IN (${sql.join([...new Set(categories)])})`);
  }
  if (accessType) conditions.push(sql`cases.access_type = 'any_time'`);
  return sql`(${sql.join(conditions, sql` AND `)})`;
}

/** True for a case whose point is inside `bbox` or on its edge. */
export function isInBoundingBox(bbox: BoundingBox): RawBuilder<SqlBool> {
  // && uses the index but compares single-precision boxes, so greatest() makes the edges exact.
  // BETWEEN would make the planner count the box's selectivity twice, and sort every match.
  const conditions = splitAtAntimeridian(bbox).map(
    ({ west, south, east, north }) => sql<SqlBool>`(
      cases.map_point && ST_MakeLine(project_to_map(${west}, ${south}), project_to_map(${east}, ${north}))
      AND greatest(${west} - cases.lng, cases.lng - ${east}, ${south} - cases.lat, cases.lat - ${north}) <= 0)`,
  );
  return sql`(${sql.join(conditions, sql` OR `)})`;
}
