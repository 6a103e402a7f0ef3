import { snakeCase } from 'es-toolkit';
import { sql, type Selectable, type Selection } from 'kysely';
import type { Cases, DB } from '../../db/tables.js';
import type { Case, CaseSummary } from './cases.schemas.js';
import { getDefaultCoverScene } from './coverScenes.js';

const DELETED_AUTHOR_CREDIT = 'former member';

/** The columns that `toCaseSummary` reads. */
export const CASE_SUMMARY_COLUMNS = [
  'cases.id',
  'cases.title',
  'cases.category',
  'cases.locality',
  'cases.lat',
  'cases.lng',
  'cases.accessLat',
  'cases.accessLng',
  'cases.verification',
  'cases.accessType',
  'cases.coverScene',
  'cases.photoIds',
] as const;

/** The same columns for an SQL template, each as in `cases.access_lat AS "accessLat"`. */
export const CASE_SUMMARY_SELECT_LIST = sql.raw(
  CASE_SUMMARY_COLUMNS.map((column) => column.replace('cases.', ''))
    .map((name) => `cases.${snakeCase(name)} AS "${name}"`)
    .join(),
);

export type CaseSummaryRow = Selection<DB, 'cases', (typeof CASE_SUMMARY_COLUMNS)[number]>;
export type CaseRow = Selectable<Cases> & { authorName: string | null };

export function toCaseSummary(row: CaseSummaryRow): CaseSummary {
  const [coverPhotoId] = row.photoIds;
  return {
    id: row.id,
    title: row.title,
    category: row.category,
    locality: row.locality,
    lat: row.lat,
    lng: row.lng,
    accessLat: row.accessLat,
    accessLng: row.accessLng,
    verification: row.verification,
    accessType: row.accessType,
    coverScene: row.coverScene ?? getDefaultCoverScene(row.id, row.category),
    thumbnailUrl: coverPhotoId ? `${getPhotoUrl(coverPhotoId)}/thumbnail` : null,
  };
}

export function toCase(row: CaseRow): Case {
  return {
    ...toCaseSummary(row),
    story: row.story,
    accessNote: row.accessNote,
    safetyNote: row.safetyNote,
    credit: row.source === 'submitted' ? (row.authorName ?? DELETED_AUTHOR_CREDIT) : row.credit,
    accessCheckedAt: row.accessCheckedAt,
    photoUrls: row.photoIds.map(getPhotoUrl),
    status: row.status,
    rejectReason: row.rejectReason,
    authorId: row.authorId,
    geohash: row.geohash,
    createdAt: row.createdAt,
  };
}

export function getPhotoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}
