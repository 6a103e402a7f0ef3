import type { MapMarkers } from '../../src/modules/discovery/discovery.schemas.js';

export function countCases({ pins, clusters }: MapMarkers) {
  return clusters.reduce((total, cluster) => total + cluster.caseCount, pins.length);
}
