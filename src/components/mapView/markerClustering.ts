import { CLUSTER_RADIUS, MAX_ZOOM } from '@/constants/map';
import { categoryFills } from '@/constants/theme';

import type { Expression, MapClustering } from './types';

const CATEGORY_FILLS = Object.entries(categoryFills);

function createAggregate(
  name: string,
  operator: '+' | 'min' | 'max',
  value: Expression = ['get', name],
): [string, [Expression, Expression]] {
  return [name, [[operator, ['accumulated'], ['get', name]], value]];
}

/** A merged marker has the total count, the bounds, and one count named after each category. */
export const MARKER_CLUSTERING: MapClustering = {
  radius: CLUSTER_RADIUS,
  // Cases at the same coordinates stay a cluster at every zoom, so none hides another.
  maxZoom: MAX_ZOOM,
  properties: Object.fromEntries([
    createAggregate('caseCount', '+'),
    createAggregate('west', 'min'),
    createAggregate('south', 'min'),
    createAggregate('east', 'max'),
    createAggregate('north', 'max'),
    ...CATEGORY_FILLS.map(([category]) =>
      createAggregate(category, '+', [
        'match',
        ['get', 'category'],
        category,
        ['get', 'caseCount'],
        0,
      ]),
    ),
  ]),
};

/** The fill of a feature's category or, for a merged marker, of its commonest category. */
export function createCategoryFill(fallbackColor: string): Expression {
  const highestCount = ['max', ...CATEGORY_FILLS.map(([category]) => ['get', category])];
  const commonestCategoryBranches = CATEGORY_FILLS.flatMap(([category, fill]) => [
    ['==', ['get', category], highestCount],
    fill,
  ]);
  return [
    'case',
    ['has', 'point_count'],
    ['case', ...commonestCategoryBranches, fallbackColor],
    ['match', ['get', 'category'], ...CATEGORY_FILLS.flat(), fallbackColor],
  ];
}
