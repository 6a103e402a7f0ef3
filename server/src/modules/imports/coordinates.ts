type Axis = 'lat' | 'lng';

/** The positive hemisphere, then the negative one. */
const HEMISPHERES_BY_AXIS: Record<Axis, [string, string]> = { lat: ['N', 'S'], lng: ['E', 'W'] };

const NUMBER = String.raw`(?:\d+(?:\.\d*)?|\.\d+)`;
const DECIMAL_DEGREES = new RegExp(String.raw`^(${NUMBER}(?:E[-+]?\d+)?) ?[°º˚]?$`);
const SEXAGESIMAL_DEGREES = new RegExp(
  String.raw`^(\d+)[ :°º˚]+(${NUMBER})(?:[ :'′’]+(?:(${NUMBER})[ "″”'′’]*)?)?$`,
);
const SIGNED_MAGNITUDE = /^([-+NSEW]?) ?(.*?) ?([NSEW]?)$/;
const WKT_POINT = /^POINT ?Z? ?\( ?(\S+) ([^ )]+)[^)]*\)$/i;
// The less ambiguous separators come first, because a comma may be a decimal comma.
const PAIR_SEPARATORS = [';', ', ', ',', /(?<=[NS]) (?=.*[EW]$)/i, / (?=[EW])/i, ' '];

/** Reads "-82.137", "-82,137", "82.137° W", "82°08'13"W" or "82 08 13 W", or returns undefined. */
export function parseDegrees(text: string, axis: Axis): number | undefined {
  const normalizedText = collapseSpaces(text).toUpperCase().replace(',', '.').replace(/^[−–]/, '-');
  const [, prefix = '', magnitudeText = '', suffix = ''] =
    SIGNED_MAGNITUDE.exec(normalizedText) ?? [];
  const magnitude = parseMagnitude(magnitudeText);
  if (magnitude === undefined) return undefined;

  const [positiveHemisphere, negativeHemisphere] = HEMISPHERES_BY_AXIS[axis];
  const sign = prefix + suffix;
  if (['', '+', positiveHemisphere].includes(sign)) return magnitude;
  return ['-', negativeHemisphere].includes(sign) ? -magnitude : undefined;
}

/** Splits "lat, lng", with or without parentheses, or the WKT form "POINT (lng lat)". */
export function splitCoordinatePair(text: string): Record<Axis, string> | undefined {
  const pair = collapseSpaces(text)
    .replace(WKT_POINT, '$2;$1')
    .replace(/^\( ?(.*?) ?\)$/, '$1');
  const [lat, lng] =
    PAIR_SEPARATORS.map((separator) => pair.split(separator)).find((parts) => parts.length === 2) ??
    [];
  return lat && lng ? { lat, lng } : undefined;
}

function parseMagnitude(text: string): number | undefined {
  const match = DECIMAL_DEGREES.exec(text) ?? SEXAGESIMAL_DEGREES.exec(text);
  if (!match) return undefined;
  const minutes = Number(match[2] ?? 0);
  const seconds = Number(match[3] ?? 0);
  if (minutes >= 60 || seconds >= 60) return undefined;
  return Number(match[1]) + minutes / 60 + seconds / 3600;
}

function collapseSpaces(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
