import type { components } from './apiSchema';
import type { Coordinates } from './geo';

export type FoundMark = components['schemas']['FoundMark'];
export type SavedCase = components['schemas']['SavedCase'];

/** A user's saved and Found cases. Each record maps a case id to an ISO 8601 time. */
export interface Library {
  saved: Record<string, string>;
  found: Record<string, string>;
}

/** A change to the library that the server has not confirmed. `createdAt` is the tap's time. */
export type SyncAction = { caseId: string; createdAt: string } & (
  { type: 'save' } | { type: 'unsave' } | { type: 'found'; position: Coordinates }
);

/** Stored as one record, so that an action leaves `queue` and enters `confirmed` in a single write. */
export interface LibraryState {
  confirmed: Library;
  /** Oldest first. */
  queue: SyncAction[];
}
