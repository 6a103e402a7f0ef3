import type { Case } from '@/models/case';
import type { CaseFormBody, CaseFormValues, ValidCaseForm } from '@/models/caseForm';
import type { CaseDraft } from '@/models/moderation';

export function createEmptyFormValues(id: string): CaseFormValues {
  return {
    id,
    title: '',
    category: null,
    story: '',
    point: null,
    accessPoint: null,
    accessType: null,
    accessNote: '',
    safetyNote: '',
    verification: 'unverified',
    photos: [],
  };
}

export function toFormValues(source: Case | CaseDraft): CaseFormValues {
  const { id, title, category, accessType, lat, lng, accessLat, accessLng } = source;
  return {
    id,
    title,
    category,
    story: source.story ?? '',
    point: { lat, lng },
    accessPoint:
      accessLat === null || accessLng === null ? null : { lat: accessLat, lng: accessLng },
    accessType,
    accessNote: source.accessNote ?? '',
    safetyNote: source.safetyNote ?? '',
    verification: source.verification ?? 'unverified',
    photos: 'photoUrls' in source ? source.photoUrls.map((url) => ({ url })) : [],
  };
}

export function toFormBody(form: ValidCaseForm, photoIds: string[]): CaseFormBody {
  return {
    id: form.id,
    revision: form.revision,
    title: form.title,
    category: form.category,
    story: form.story,
    lat: form.point.lat,
    lng: form.point.lng,
    accessLat: form.accessPoint.lat,
    accessLng: form.accessPoint.lng,
    accessType: form.accessType,
    accessNote: form.accessNote,
    safetyNote: form.safetyNote,
    verification: form.verification,
    photoIds,
  };
}
