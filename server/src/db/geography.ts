import { sql, type RawBuilder } from 'kysely';
import type { Coordinates } from '../common/schemas.js';

export function toGeography({ lat, lng }: Coordinates): RawBuilder<string> {
  return sql`ST_Point(${lng}, ${lat}, 4326)::geography`;
}
