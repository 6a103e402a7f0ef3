import { z } from 'zod';
import { createTextSchema, idSchema, timestampInputSchema } from '../../common/schemas.js';
import { getAccessDistanceM, MAX_ACCESS_DISTANCE_M } from '../cases/accessPoint.js';
import {
  accessTypeSchema,
  caseTextSchemas,
  categorySchema,
  coverSceneSchema,
  verificationSchema,
} from '../cases/cases.schemas.js';
import { caseFormSchema, type CaseForm } from '../submissions/submissions.schemas.js';
import { normalizeName } from './columns.js';

const unlimitedTextSchema = createTextSchema(1, Infinity);

export const categoryLabelSchema = createLabelSchema(categorySchema.options, {
  haunting: ['hauntings', 'haunted'],
  cryptid: ['cryptids'],
  uap: ['UAPs', 'UFO', 'UFOs'],
  strange_story: ['strange stories'],
});

/** The fields of a row other than its points. An invalid value is reported and left out. */
export const rowFieldsSchema = z
  .object({
    title: unlimitedTextSchema,
    category: categoryLabelSchema,
    story: unlimitedTextSchema,
    locality: caseTextSchemas.locality,
    accessNote: unlimitedTextSchema,
    accessType: createLabelSchema(accessTypeSchema.options, { any_time: ['open any time'] }),
    accessCheckedAt: timestampInputSchema,
    safetyNote: unlimitedTextSchema,
    verification: createLabelSchema(verificationSchema.options, {
      unverified: ['legend', 'legend/unverified'],
    }),
    coverScene: createLabelSchema(coverSceneSchema.options, {}),
    credit: unlimitedTextSchema,
    lorepikeId: idSchema,
  })
  .partial();

export const publishableCaseSchema = caseFormSchema.refine(
  (form) => getAccessDistanceM(form) <= MAX_ACCESS_DISTANCE_M,
  `the access point is more than ${MAX_ACCESS_DISTANCE_M} m from the case point`,
);

export type RowFields = z.output<typeof rowFieldsSchema> &
  Pick<CaseForm, 'title' | 'lat' | 'lng'> &
  Partial<Pick<CaseForm, 'accessLat' | 'accessLng'>>;

/** Accepts a value or one of its synonyms, in any letter case and with any spacing. */
function createLabelSchema<Value extends string>(
  values: Value[],
  synonyms: Partial<Record<NoInfer<Value>, string[]>>,
): z.ZodType<Value, string> {
  const valuesByLabel = new Map(
    values.flatMap((value) =>
      [value, ...(synonyms[value] ?? [])].map((label) => [normalizeName(label), value] as const),
    ),
  );
  return z.string().transform((label, context) => {
    const value = valuesByLabel.get(normalizeName(label));
    if (!value) context.addIssue(`must be one of ${values.join(', ')}`);
    return value ?? z.NEVER;
  });
}
