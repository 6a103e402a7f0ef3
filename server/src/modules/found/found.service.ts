import { ApiError } from '../../common/apiError.js';
import { getDistanceM } from '../../common/geo.js';
import type { Coordinates } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { recordAchievementProgress } from '../achievements/achievements.service.js';
import { getAccessPoint } from '../cases/accessPoint.js';
import type { Case } from '../cases/cases.schemas.js';
import { assertCaseVisible, getEverApprovedCase } from '../cases/cases.service.js';
import { runWithUserLock } from '../users/userLock.js';
import { countFoundMarks, findFoundTime, insertFoundMark } from './found.repository.js';
import type { FoundMark, FoundMarkInput } from './found.schemas.js';

const FOUND_RADIUS_M = 500;

/**
 * The first mark stands: a repeat returns it unchanged. An unpublished case can be marked, because
 * a phone may have queued the mark offline before the takedown.
 */
export function markFound(db: Database, userId: string, input: FoundMarkInput): Promise<FoundMark> {
  const { caseId, foundLat, foundLng } = input;
  return runWithUserLock(db, userId, async (transaction, user) => {
    const caseRecord = await getEverApprovedCase(transaction, caseId);
    const firstFoundAt = await findFoundTime(transaction, userId, caseId);
    if (firstFoundAt) return { caseId, foundAt: firstFoundAt, case: caseRecord };

    const distanceM = getDistanceToCaseM({ lat: foundLat, lng: foundLng }, caseRecord);
    if (distanceM > FOUND_RADIUS_M) {
      // The distance in the error would locate a case that is hidden from this user.
      await assertCaseVisible(transaction, caseRecord, user);
      throw createTooFarError(distanceM);
    }

    const foundAt = clampToNow(input.foundAt);
    await insertFoundMark(transaction, { userId, caseId, foundAt, foundLat, foundLng });
    const markCount = await countFoundMarks(transaction, userId);
    await recordAchievementProgress(transaction, userId, 'found', markCount);
    return { caseId, foundAt, case: caseRecord };
  });
}

function getDistanceToCaseM(position: Coordinates, caseRecord: Case): number {
  return Math.min(
    getDistanceM(position, caseRecord),
    getDistanceM(position, getAccessPoint(caseRecord)),
  );
}

function createTooFarError(distanceM: number): ApiError {
  return new ApiError(
    'too_far_from_case',
    `foundLat and foundLng are ${Math.ceil(distanceM)} m from the case; the limit is ${FOUND_RADIUS_M} m`,
  );
}

function clampToNow(time: Date | undefined): Date {
  const now = new Date();
  return time && time < now ? time : now;
}
