import { ApiError } from '../../common/apiError.js';
import { getDistanceM } from '../../common/geo.js';
import type { Coordinates } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { recordAchievementProgress } from '../achievements/achievements.service.js';
import type { Case } from '../cases/cases.schemas.js';
import { getCollectibleCase } from '../cases/cases.service.js';
import { runWithUserLock } from '../users/users.service.js';
import { countFoundMarks, findFoundTime, insertFoundMark } from './found.repository.js';
import type { FoundMark, FoundMarkInput } from './found.schemas.js';

const FOUND_RADIUS_M = 500;

/** The first mark stands: a repeat returns it unchanged. */
export function markFound(db: Database, userId: string, input: FoundMarkInput): Promise<FoundMark> {
  const { caseId, foundLat, foundLng } = input;
  return runWithUserLock(db, userId, async (transaction, user) => {
    const caseRecord = await getCollectibleCase(transaction, caseId, user);
    const firstFoundAt = await findFoundTime(transaction, userId, caseId);
    if (firstFoundAt) return { caseId, foundAt: firstFoundAt, case: caseRecord };

    assertWithinFoundRadius({ lat: foundLat, lng: foundLng }, caseRecord);
    const foundAt = clampToNow(input.foundAt);
    await insertFoundMark(transaction, { userId, caseId, foundAt, foundLat, foundLng });
    const markCount = await countFoundMarks(transaction, userId);
    await recordAchievementProgress(transaction, userId, 'found', markCount);
    return { caseId, foundAt, case: caseRecord };
  });
}

function assertWithinFoundRadius(position: Coordinates, caseRecord: Case): void {
  const accessPoint = { lat: caseRecord.accessLat, lng: caseRecord.accessLng };
  const distanceM = Math.min(
    getDistanceM(position, caseRecord),
    getDistanceM(position, accessPoint),
  );
  if (distanceM > FOUND_RADIUS_M) {
    throw new ApiError(
      'too_far_from_case',
      `foundLat and foundLng are ${Math.ceil(distanceM)} m from the case; the limit is ${FOUND_RADIUS_M} m`,
    );
  }
}

function clampToNow(time: Date | undefined): Date {
  const now = new Date();
  return time && time < now ? time : now;
}
