import type { LatLon } from '@downwind/routing/route';
import { isInCoordinateRange } from './shareLink';

export type CoordinatesResult =
  | { kind: 'coordinates'; point: LatLon }
  | { kind: 'invalid'; cause: 'ambiguousCoordinates' | 'coordinatesOutOfRange' };

const AMBIGUOUS: CoordinatesResult = { kind: 'invalid', cause: 'ambiguousCoordinates' };
const OUT_OF_RANGE: CoordinatesResult = { kind: 'invalid', cause: 'coordinatesOutOfRange' };

/** English and Turkish letters. `O` is absent: it is east in German and west in French. */
const HEMISPHERES: Record<string, { axis: keyof LatLon; sign: number }> = {
  N: { axis: 'lat', sign: 1 },
  K: { axis: 'lat', sign: 1 },
  S: { axis: 'lat', sign: -1 },
  G: { axis: 'lat', sign: -1 },
  E: { axis: 'lon', sign: 1 },
  D: { axis: 'lon', sign: 1 },
  W: { axis: 'lon', sign: -1 },
  B: { axis: 'lon', sign: -1 },
};

const URI_PAIR = String.raw`(-?\d+(?:\.\d+)?)(?:,|%2C)(?:\+|%20| )?(-?\d+(?:\.\d+)?)`;
/** The pin or destination of a `geo:` URI or a map URL. A URL's path holds only the viewport. */
const QUERY_PATTERN = new RegExp(`[?&](?:q|query|destination|daddr|coordinate)=${URI_PAIR}`, 'i');
/** `geo:0,0?q=<address>` is a search, not a point. */
const GEO_URI_PATTERN = new RegExp(String.raw`\bgeo:(?!0,0\?)${URI_PAIR}`, 'i');
const URI_PATTERN = /\b(?:https?|geo):\S+/gi;

const LATITUDE_LABEL_PATTERN = /\blat(?:itude)?[.:=\s]*(-)?(?=\d)/gi;
const LONGITUDE_LABEL_PATTERN = /\b(?:lng|lon|long|longitude)[.:=\s]*(-)?(?=\d)/gi;

const WORD_CHARACTER = '[A-Za-zÀ-ž]';
const HEMISPHERE = `(?:(?<!${WORD_CHARACTER}'?)([NSEWOKGDB])(?!${WORD_CHARACTER}))?`;
const SEXAGESIMAL = String.raw`\d{1,3}° ?\d{1,2}(?:[.,]\d+)?'(?: ?\d{1,2}(?:[.,]\d+)?")?`;

/** Captures letter, angle, letter, letter, angle, letter. Every letter is optional. */
function buildPairPattern(minDecimalCount: number): string {
  const decimal = String.raw`\d{1,3}[.,]\d{${minDecimalCount},}°?`;
  const angle = String.raw`(?<![\d-]|\d\.)([-+]?(?:${SEXAGESIMAL}|${decimal}))(?!\d)`;
  const component = `${HEMISPHERE} ?${angle} ?${HEMISPHERE}`;
  return String.raw`(?<!\d,?)${component} ?[,;/]? ?${component}(?![.,]\d)`;
}

const WHOLE_TEXT_PATTERN = new RegExp(`^${buildPairPattern(1)}$`, 'gi');
/** Inside a sentence, three decimals distinguish coordinates from times and prices. */
const EMBEDDED_PATTERN = new RegExp(buildPairPattern(3), 'gi');
const NUMBERS_ONLY_PATTERN = /^[-+NSEWO ]*\d[-+\d.,;/°'"NSEWO ]*$/i;

/** Returns null if `text` contains nothing that resembles coordinates. */
export function parseCoordinates(text: string): CoordinatesResult | null {
  const uriMatch = QUERY_PATTERN.exec(text) ?? GEO_URI_PATTERN.exec(text);
  if (uriMatch) return validatePoint({ lat: Number(uriMatch[1]), lon: Number(uriMatch[2]) });

  const plainText = normalizeText(text.replace(URI_PATTERN, ''));
  const [match, otherMatch] = findPairs(plainText);
  if (!match) return NUMBERS_ONLY_PATTERN.test(plainText) ? AMBIGUOUS : null;
  return otherMatch ? AMBIGUOUS : parsePair(match);
}

/** Replaces typographic characters with ASCII, and axis labels with hemisphere letters. */
function normalizeText(text: string): string {
  return text
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s*[°º˚]/g, '°')
    .replace(LATITUDE_LABEL_PATTERN, (_label, minus) => (minus ? ' S' : ' N'))
    .replace(LONGITUDE_LABEL_PATTERN, (_label, minus) => (minus ? ' W' : ' E'))
    .replace(/\s+/g, ' ')
    .trim();
}

function findPairs(text: string): RegExpMatchArray[] {
  const wholeTextMatches = [...text.matchAll(WHOLE_TEXT_PATTERN)];
  return wholeTextMatches.length > 0 ? wholeTextMatches : [...text.matchAll(EMBEDDED_PATTERN)];
}

function parsePair(match: RegExpMatchArray): CoordinatesResult {
  const [, prefix1, angle1 = '', suffix1, prefix2, angle2 = '', suffix2] = match;
  const [firstDeg, secondDeg] = [parseAngleDeg(angle1), parseAngleDeg(angle2)];
  const letters = [prefix1, suffix1, prefix2, suffix2].filter((letter) => letter !== undefined);
  if (letters.length === 0) return validatePoint({ lat: firstDeg, lon: secondDeg });

  const [first, second] = letters.map((letter) => HEMISPHERES[letter.toUpperCase()]);
  if (letters.length !== 2 || !first || !second || first.axis === second.axis) return AMBIGUOUS;
  if (firstDeg < 0 || secondDeg < 0) return AMBIGUOUS;
  const point = { lat: 0, lon: 0 };
  point[first.axis] = first.sign * firstDeg;
  point[second.axis] = second.sign * secondDeg;
  return validatePoint(point);
}

/** NaN if minutes or seconds reach 60. */
function parseAngleDeg(angle: string): number {
  const parts = angle.replace(/,/g, '.').match(/[\d.]+/g) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (angle.startsWith('-') ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function validatePoint(point: LatLon): CoordinatesResult {
  return isInCoordinateRange(point) ? { kind: 'coordinates', point } : OUT_OF_RANGE;
}
