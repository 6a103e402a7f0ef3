import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampInputSchema,
} from '../../common/schemas.js';
import { getAccessDistanceM, MAX_ACCESS_DISTANCE_M } from '../cases/accessPoint.js';
import {
  accessTypeSchema,
  caseTextSchemas,
  categorySchema,
  coverSceneSchema,
  verificationSchema,
} from '../cases/cases.schemas.js';
import { caseFormSchema } from '../submissions/submissions.schemas.js';
import { normalizeName } from './columns.js';
import { parseDegrees, type Axis } from './coordinates.js';

const unlimitedTextSchema = createTextSchema(1, Infinity);
const latitudeTextSchema = createDegreesSchema('lat', latitudeSchema);
const longitudeTextSchema = createDegreesSchema('lng', longitudeSchema);

export const categoryLabelSchema = createLabelSchema(categorySchema.options, {
  haunting: ['hauntings', 'haunted'],
  cryptid: ['cryptids'],
  uap: ['UAPs', 'UFO', 'UFOs'],
  strange_story: ['strange stories'],
});

/** A row that fails this schema is skipped. */
export const requiredFieldsSchema = z.object({
  title: unlimitedTextSchema,
  lat: latitudeTextSchema,
  lng: longitudeTextSchema,
});

/** A value that fails this schema is reported and left out, and its row stays a draft. */
export const optionalFieldsSchema = z
  .object({
    category: categoryLabelSchema,
    story: unlimitedTextSchema,
    locality: caseTextSchemas.locality,
    accessLat: latitudeTextSchema,
    accessLng: longitudeTextSchema,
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

export type RowFields = z.output<typeof requiredFieldsSchema> &
  z.output<typeof optionalFieldsSchema>;

function createDegreesSchema(axis: Axis, rangeSchema: z.ZodNumber): z.ZodType<number, string> {
  const error = `must be degrees from ${rangeSchema.minValue} to ${rangeSchema.maxValue}`;
  return z
    .string()
    .transform((text) => rangeSchema.safeParse(parseDegrees(text, axis)).data)
    .pipe(z.number({ error }));
}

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
