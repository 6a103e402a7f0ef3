import type { BoundingBox, Coordinates } from '@/models/geo';

/** Keeps the scale finite for a route that is a single point. */
const MIN_SPAN_DEG = 0.0001;

interface SketchFrame {
  width: number;
  height: number;
  margin: number;
}

/** Returns the equirectangular projection that centers `bbox` in `frame`. */
export function createSketchProjection(
  [west, south, east, north]: BoundingBox,
  { width, height, margin }: SketchFrame,
): (point: Coordinates) => [x: number, y: number] {
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const lngRatio = Math.cos((center.lat * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * margin) / Math.max((east - west) * lngRatio, MIN_SPAN_DEG),
    (height - 2 * margin) / Math.max(north - south, MIN_SPAN_DEG),
  );
  return ({ lat, lng }) => [
    width / 2 + (lng - center.lng) * lngRatio * scale,
    height / 2 - (lat - center.lat) * scale,
  ];
}

/** At most `maxCount` evenly spaced items, including the first and the last. */
export function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const step = Math.ceil((items.length - 1) / (maxCount - 1));
  return items.filter((_, index) => index % step === 0 || index === items.length - 1);
}
