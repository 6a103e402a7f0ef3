import { v5 as createNameBasedUuid } from 'uuid';
import type { Database } from '../../db/database.js';
import {
  upsertBundledCases,
  withdrawBundledCases,
  type BundledCaseRow,
} from './catalog.repository.js';
import type { CatalogEntry } from './catalog.schemas.js';

// Changing this value changes the id of every bundled case.
const CASE_ID_NAMESPACE = '6f1d0c52-7a3e-4b8f-9d24-c5e8a1b7f390';

const SOURCE_NAMES: Record<string, string> = {
  atlas_obscura: 'Atlas Obscura',
  gnis: 'USGS GNIS',
  hmdb: 'the Historical Marker Database',
  texas_markers: 'Texas historical marker records',
  wiki_nrhp: 'Wikipedia',
  wikipedia: 'Wikipedia',
};

interface SeedSummary {
  writtenCount: number;
  withdrawnCount: number;
}

/** Makes the bundled cases match `entries`, except those that a moderator has changed. */
export function seedCatalog(db: Database, entries: CatalogEntry[]): Promise<SeedSummary> {
  const rows = entries.map(toCaseRow);
  const ids = rows.map((row) => row.id);
  return db.transaction().execute(async (transaction) => ({
    writtenCount: await upsertBundledCases(transaction, rows),
    withdrawnCount: await withdrawBundledCases(transaction, ids),
  }));
}

function toCaseRow(entry: CatalogEntry): BundledCaseRow {
  const { state, slug, point, accessPoint, safetyNote, ...fields } = entry;
  return {
    ...fields,
    id: createNameBasedUuid(`${state}/${slug}`, CASE_ID_NAMESPACE),
    lat: point.lat,
    lng: point.lng,
    accessLat: accessPoint.lat,
    accessLng: accessPoint.lng,
    safetyNote: safetyNote ?? null,
    credit: formatCredit(entry),
    source: 'bundled',
    status: 'approved',
  };
}

function formatCredit({ point, accessPoint }: CatalogEntry): string {
  const names = new Set([point, accessPoint].map(({ source }) => SOURCE_NAMES[source] ?? source));
  return `Lorepike catalog (model-written story; coordinates from ${[...names].join(' and ')})`;
}
