import type { Case, CaseSummary } from '@/models/case';

export function isFullCase(caseRecord: Case | CaseSummary | undefined): caseRecord is Case {
  return caseRecord !== undefined && 'story' in caseRecord;
}

/** A summary has no status, because only approved cases are served as summaries. */
export function getCaseStatus(caseRecord: Case | CaseSummary): Case['status'] {
  return 'status' in caseRecord ? caseRecord.status : 'approved';
}

export function isListedCase(caseRecord: Case | CaseSummary): boolean {
  return getCaseStatus(caseRecord) === 'approved';
}

/** Copies only the summary's fields: `source` may be a full case, a map pin or a Nearby row. */
export function toCaseSummary(source: CaseSummary): CaseSummary {
  return {
    id: source.id,
    title: source.title,
    category: source.category,
    locality: source.locality,
    lat: source.lat,
    lng: source.lng,
    accessLat: source.accessLat,
    accessLng: source.accessLng,
    accessType: source.accessType,
    verification: source.verification,
    coverScene: source.coverScene,
    thumbnailUrl: source.thumbnailUrl,
  };
}
