import { z } from 'zod';
import { OperatorError } from '../../../common/operatorError.js';
import { createSkippedRow, runParser, type SourceRow } from './sourceRow.js';

const geometrySchema = z.object({
  type: z.string(),
  coordinates: z.array(z.unknown()).default([]),
});
const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: geometrySchema.extend({ geometries: z.array(geometrySchema).optional() }).nullish(),
});
const featureListSchema = z.union([
  z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => [feature]),
]);

type Geometry = NonNullable<z.output<typeof featureSchema>['geometry']>;

export function parseGeoJson(text: string): SourceRow[] {
  const json = runParser((): unknown => JSON.parse(text), 'The file is not valid JSON');
  const features = featureListSchema.safeParse(json).data;
  if (!features) throw new OperatorError('The file must be a GeoJSON FeatureCollection or Feature');
  return features.map((feature, index) => convertFeature(index + 1, feature));
}

export function convertFeature(rowNumber: number, input: unknown): SourceRow {
  const feature = featureSchema.safeParse(input).data;
  if (!feature) return createSkippedRow(rowNumber, 'is not a valid GeoJSON Feature');

  const properties = feature.properties ?? {};
  return {
    rowNumber,
    headers: Object.keys(properties),
    values: Object.values(properties).map(formatProperty),
    ...(feature.geometry && convertGeometry(feature.geometry)),
  };
}

/** No point is derived from a line or an area, because its center may be private or unreachable. */
function convertGeometry(geometry: Geometry): Pick<SourceRow, 'point' | 'skipReason'> {
  const positions = (geometry.geometries ?? [geometry]).flatMap(({ type, coordinates }) => {
    if (type === 'Point') return [coordinates];
    return type === 'MultiPoint' ? coordinates : [];
  });
  if (positions.length !== 1)
    return { skipReason: `geometry is a ${geometry.type}, not one point` };

  const [lng = '', lat = ''] = positions.flat().map(formatProperty);
  return { point: { lat, lng } };
}

function formatProperty(value: unknown): string {
  if (typeof value === 'string') return value;
  return value === null || value === undefined ? '' : JSON.stringify(value);
}
