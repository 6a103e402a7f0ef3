import { splitAtAntimeridian } from '../../common/geo.js';
import type { BoundingBox } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { toCase } from '../cases/cases.mapper.js';
import { selectCases } from '../cases/cases.repository.js';
import type { Case } from '../cases/cases.schemas.js';
import { isInBoundingBox } from '../discovery/caseConditions.js';
import { PLACE_COLUMNS } from '../places/places.repository.js';
import type { DownloadedPlace } from './downloads.schemas.js';

export async function findCasesInBoxes(
  db: Database,
  boxes: BoundingBox[],
  limit: number,
): Promise<Case[]> {
  const rows = await selectCases(db)
    .where('status', '=', 'approved')
    .where((eb) => eb.or(boxes.map(isInBoundingBox)))
    .limit(limit)
    .execute();
  return rows.map(toCase);
}

export function findPlacesInBoxes(db: Database, boxes: BoundingBox[]): Promise<DownloadedPlace[]> {
  const parts = boxes.flatMap(splitAtAntimeridian);
  return db
    .selectFrom('places')
    .select([...PLACE_COLUMNS, 'population'])
    .where((eb) =>
      eb.or(
        parts.map(({ west, south, east, north }) =>
          eb.between('lng', west, east).and(eb.between('lat', south, north)),
        ),
      ),
    )
    .orderBy('population', 'desc')
    .execute();
}
