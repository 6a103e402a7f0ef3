import { z } from 'zod';

import type { KeyValueStorage } from '@/models/dependencies';
import type { Trip } from '@/models/trip';

import type { CaseCache } from './caseCache';
import { createPartialSchema, createRecordTable, USER_KEY_PREFIX } from './records';

const TABLE_NAME = `${USER_KEY_PREFIX}trips`;

const recordSchema = createPartialSchema<Omit<Trip, 'stops'>>({
  id: z.string(),
  name: z.string(),
  stopIds: z.array(z.string()),
  legs: z.array(z.object({})),
  corridorBoxes: z.array(z.array(z.number())),
});

/** The phone's copy of the user's trips, one record each. Their stops live in `CaseCache`. */
export interface TripCache {
  /** Omits a trip whose record, or the record of one of its stops, is damaged. */
  getTrips: () => Trip[];
  putTrip: (trip: Trip) => void;
  removeTrip: (tripId: string) => void;
}

export function createTripCache(storage: KeyValueStorage, caseCache: CaseCache): TripCache {
  const records = createRecordTable(storage, TABLE_NAME, recordSchema);

  function getTrip(tripId: string): Trip | undefined {
    const record = records.get(tripId);
    if (!record) return undefined;
    const stops = record.stopIds.map(caseCache.getCase);
    return stops.every((stop) => stop !== undefined) ? { ...record, stops } : undefined;
  }

  return {
    getTrips: () => records.getIds().flatMap((tripId) => getTrip(tripId) ?? []),
    putTrip: ({ stops, ...record }) => {
      stops.forEach(caseCache.putCase);
      records.set(record.id, record);
      caseCache.setReferences(`${TABLE_NAME}/${record.id}`, record.stopIds);
    },
    removeTrip: (tripId) => {
      records.remove(tripId);
      caseCache.setReferences(`${TABLE_NAME}/${tripId}`, []);
    },
  };
}
