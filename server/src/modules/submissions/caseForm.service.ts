import type { Insertable } from 'kysely';
import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import type { Cases } from '../../db/tables.js';
import { getAccessDistanceM, MAX_ACCESS_DISTANCE_M } from '../cases/accessPoint.js';
import { insertCase, updateCase, type StoredCase } from '../cases/cases.repository.js';
import { getLocality } from '../cases/locality.js';
import { setCasePhotos } from '../photos/photos.service.js';
import type { CaseForm } from './submissions.schemas.js';

type FormColumns = Pick<StoredCase, keyof CaseForm>;
type OtherColumns = Omit<Insertable<Cases>, keyof CaseForm | 'locality'>;

/** Inserts a case with the photos that `userId` uploaded, and returns its id. */
export async function createCaseFromForm(
  transaction: Database,
  form: CaseForm,
  userId: string,
  otherColumns: OtherColumns,
): Promise<string> {
  assertWithinAccessDistance(form);
  const caseId = await insertCase(transaction, {
    ...toFormColumns(form),
    ...otherColumns,
    locality: await getLocality(transaction, form),
  });
  if (!caseId) throw new ApiError('id_conflict', `Another case has id ${otherColumns.id}`);
  await setCasePhotos(transaction, caseId, form.photoIds, userId);
  return caseId;
}

/** Overwrites a locked case with `form`, and resets what was derived from the changed fields. */
export async function updateCaseFromForm(
  transaction: Database,
  stored: StoredCase,
  form: CaseForm,
  userId: string,
): Promise<void> {
  assertWithinAccessDistance(form);
  await setCasePhotos(transaction, stored.id, form.photoIds, userId);
  const hasPointMoved = form.lat !== stored.lat || form.lng !== stored.lng;
  const hasAccessPointMoved =
    form.accessLat !== stored.accessLat || form.accessLng !== stored.accessLng;
  await updateCase(transaction, stored.id, {
    ...toFormColumns(form),
    locality: hasPointMoved ? await getLocality(transaction, form) : stored.locality,
    accessCheckedAt: hasAccessPointMoved ? null : stored.accessCheckedAt,
    coverScene: form.category === stored.category ? stored.coverScene : null,
    revision: stored.revision + 1,
  });
}

function toFormColumns(form: CaseForm): FormColumns {
  return { ...form, accessType: form.accessType ?? null, safetyNote: form.safetyNote || null };
}

function assertWithinAccessDistance(form: CaseForm): void {
  const distanceM = getAccessDistanceM(form);
  if (distanceM > MAX_ACCESS_DISTANCE_M) {
    throw new ApiError(
      'access_point_too_far',
      `The access point is ${Math.ceil(distanceM)} m from the case point; the limit is ${MAX_ACCESS_DISTANCE_M} m`,
    );
  }
}
