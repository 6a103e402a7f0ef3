import { FOUND_RADIUS_M } from '@/constants/limits';
import type { CaseSummary } from '@/models/case';
import type { Coordinates } from '@/models/geo';
import type { Library, SyncAction } from '@/models/library';

import { getAccessPoint, getDistanceM } from './geo';

/** Saving or finding a case again keeps its first time, as on the server. */
export function applySyncAction(library: Library, action: SyncAction): Library {
  const { caseId, createdAt } = action;
  switch (action.type) {
    case 'save':
      return { ...library, saved: { [caseId]: createdAt, ...library.saved } };
    case 'found':
      return { ...library, found: { [caseId]: createdAt, ...library.found } };
    case 'unsave': {
      const otherEntries = Object.entries(library.saved).filter(([id]) => id !== caseId);
      return { ...library, saved: Object.fromEntries(otherEntries) };
    }
  }
}

export function isWithinFoundRadius(position: Coordinates, caseSummary: CaseSummary): boolean {
  return [caseSummary, getAccessPoint(caseSummary)].some(
    (point) => getDistanceM(position, point) <= FOUND_RADIUS_M,
  );
}
