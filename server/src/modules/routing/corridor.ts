import { bbox } from '@turf/bbox';
import { length } from '@turf/length';
import { lineChunk } from '@turf/line-chunk';
import { clamp, round } from 'es-toolkit';
import type { LineString, Point } from 'geojson';
import type { Coordinates } from '../../common/schemas.js';
import { toLngLat } from './engine.js';
import type { Box } from './routing.schemas.js';

export const MAX_CORRIDOR_SECTIONS = 40;
const MIN_SECTION_LENGTH_KM = 60;
const MARGIN_MI = 10;
const MILES_PER_DEGREE = 69.09;

/** Cuts a route line into sections of equal length. Without a line, each point is a section. */
function getSections(line: LineString | null, points: Coordinates[]): (LineString | Point)[] {
  if (!line) return points.map((point) => ({ type: 'Point', coordinates: toLngLat(point) }));

  const lengthKm = length({ type: 'Feature', properties: {}, geometry: line });
  const sectionCount = Math.min(
    Math.floor(lengthKm / MIN_SECTION_LENGTH_KM),
    MAX_CORRIDOR_SECTIONS,
  );
  if (sectionCount <= 1) return [line];
  const { features } = lineChunk(line, Math.ceil(lengthKm / sectionCount));
  return features.map((feature) => feature.geometry);
}

/** Returns each section's bounding box with a margin on every side. */
export function getCorridorBoxes(line: LineString | null, points: Coordinates[]): Box[] {
  return getSections(line, points).map((section) => {
    const [west, south, east, north] = bbox(section);
    const milesPerDegree = getMilesPerDegree((south + north) / 2);
    return [
      clampDegrees(west - MARGIN_MI / milesPerDegree.lng, 180),
      clampDegrees(south - MARGIN_MI / milesPerDegree.lat, 90),
      clampDegrees(east + MARGIN_MI / milesPerDegree.lng, 180),
      clampDegrees(north + MARGIN_MI / milesPerDegree.lat, 90),
    ];
  });
}

export function getMilesPerDegree(lat: number): Record<keyof Coordinates, number> {
  return { lat: MILES_PER_DEGREE, lng: MILES_PER_DEGREE * Math.cos((lat * Math.PI) / 180) };
}

function clampDegrees(degrees: number, limit: number): number {
  return round(clamp(degrees, -limit, limit), 3);
}
