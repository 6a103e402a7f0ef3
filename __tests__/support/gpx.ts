import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

function throwParseError(_level: string, message: string) {
  throw new Error(message);
}

/** Reads GPX with togeojson, which shares no code with the app's writer. */
export function readGpx(xml: string) {
  const document = new DOMParser({ errorHandler: throwParseError }).parseFromString(
    xml,
    'text/xml',
  );
  const features = gpx(document).features.map(({ properties, geometry }) => ({
    ...properties,
    ...geometry,
  }));
  return {
    routes: features.filter(({ type }) => type === 'LineString'),
    waypoints: features.filter(({ type }) => type === 'Point'),
  };
}
