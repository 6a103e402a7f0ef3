import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { CASE_TEXT_LENGTHS, MAX_ACCESS_DISTANCE_M, MAX_PHOTO_COUNT } from '@/constants/limits';
import { getDistanceM } from '@/utils/geo';
import { createTextSchema } from '@/utils/text';

import type { components } from './apiSchema';
import type { AccessType, Category, Verification } from './case';
import type { Coordinates } from './geo';

export const ACCESS_TOO_FAR_MESSAGE =
  'The access point must be within 1.2 miles (2 km) of the pin.';

/** A photo that waits on the phone for Send, or one that the case already has. */
export type FormPhoto = { fileName: string } | { url: string };

/** A value that the user picks rather than types. It is null until then. */
function createChoiceSchema<Value extends object | string>(
  missingMessage: string,
): z.ZodType<Value, Value | null> {
  return z.custom<Value | null>().pipe(z.custom<Value>((value) => value !== null, missingMessage));
}

export function isAccessPointTooFar(
  point: Coordinates | null,
  accessPoint: Coordinates | null,
): boolean {
  if (!point || !accessPoint) return false;
  return getDistanceM(point, accessPoint) > MAX_ACCESS_DISTANCE_M;
}

export const caseFormSchema = z
  .object({
    /** Made on the phone for a new case, so that a retry makes no second record. */
    id: z.string(),
    /** The revision that a moderator's edit started from. */
    revision: z.number().optional(),
    title: createTextSchema(CASE_TEXT_LENGTHS.title),
    category: createChoiceSchema<Category>('Choose a category.'),
    story: createTextSchema(CASE_TEXT_LENGTHS.story),
    point: createChoiceSchema<Coordinates>('Place the pin on the map.'),
    accessPoint: createChoiceSchema<Coordinates>('Mark where visitors can safely stop.'),
    accessType: z.custom<AccessType | null>(),
    accessNote: createTextSchema(CASE_TEXT_LENGTHS.accessNote),
    safetyNote: createTextSchema(CASE_TEXT_LENGTHS.safetyNote),
    verification: z.custom<Verification>(),
    photos: z.array(z.custom<FormPhoto>()).max(MAX_PHOTO_COUNT),
  })
  .refine(({ point, accessPoint }) => !isAccessPointTooFar(point, accessPoint), {
    path: ['accessPoint'],
    error: ACCESS_TOO_FAR_MESSAGE,
  });

export type CaseFormValues = z.input<typeof caseFormSchema>;
export type ValidCaseForm = z.output<typeof caseFormSchema>;
export type CaseFormControl = Control<CaseFormValues, unknown, ValidCaseForm>;

/** The body of every route that takes the form. Each ignores the fields that it has no use for. */
export type CaseFormBody = components['schemas']['CaseForm'] &
  Pick<ValidCaseForm, 'id' | 'revision' | 'verification'>;
