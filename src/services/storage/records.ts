import { z } from 'zod';

import type { KeyValueStorage } from '@/models/dependencies';

/** Raise this, and migrate older records in `readRecord`, when a stored shape changes. */
const STORAGE_FORMAT_VERSION = 1;

/** Sign-out removes every record whose key starts with this. */
export const USER_KEY_PREFIX = 'user/';

const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), value: z.unknown() });

/** JSON records of one type, each under its own key: `<tableName>/<id>`. */
interface RecordTable<Value> {
  /** Returns undefined for a missing or damaged record. */
  get: (id: string) => Value | undefined;
  set: (id: string, value: Value) => void;
  remove: (id: string) => void;
  getIds: () => string[];
}

/** For a type that is declared elsewhere: checks only the fields in `shape`, and keeps the rest. */
export function createPartialSchema<Value>(
  shape: Partial<Record<keyof Value, z.ZodType>>,
): z.ZodType<Value> {
  const schema = z.object(shape as z.ZodRawShape);
  return z.custom<Value>((value) => schema.safeParse(value).success);
}

export function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const json = storage.getString(key);
  if (json === undefined) return undefined;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
  } catch {
    // A damaged record reads as a missing one, so that its next write replaces it.
    return undefined;
  }
}

export function writeRecord(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value }));
}

export function removeUserRecords(storage: KeyValueStorage): void {
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(USER_KEY_PREFIX)) storage.remove(key);
  }
}

export function createRecordTable<Value>(
  storage: KeyValueStorage,
  tableName: string,
  schema: z.ZodType<Value>,
): RecordTable<Value> {
  const prefix = `${tableName}/`;
  return {
    get: (id) => readRecord(storage, prefix + id, schema),
    set: (id, value) => writeRecord(storage, prefix + id, value),
    remove: (id) => storage.remove(prefix + id),
    getIds: () =>
      storage
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
