export interface BalloonPalette {
  envelope: string;
  gore: string;
  centerGore: string;
  basket: string;
  outline: string;
}

/** Attributes of one SVG `<path>`. */
export interface ArtworkPath {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** The view box. The basket's lower edge, which marks the position, is at its bottom center. */
export const BALLOON_WIDTH = 48;
export const BALLOON_HEIGHT = 62;

export const BALLOON_PALETTES: Record<'live' | 'stale', BalloonPalette> = {
  live: {
    envelope: '#D62828',
    gore: '#FF6A00',
    centerGore: '#FFFFFF',
    basket: '#111111',
    outline: '#FFFFFF',
  },
  stale: {
    envelope: '#8B93A1',
    gore: '#BCC2CC',
    centerGore: '#F4F4F4',
    basket: '#5F6673',
    outline: '#FFFFFF',
  },
};

const ENVELOPE_PATH =
  'M24 2.5C36 2.5 45 11 45 22C45 32 36.5 39.5 30 48H18C11.5 39.5 3 32 3 22C3 11 12 2.5 24 2.5Z';
const GORE_PATH =
  'M24 2.5C31 2.5 35.5 11 35.5 22C35.5 32 31 40 27.5 48H20.5C17 40 12.5 32 12.5 22C12.5 11 17 2.5 24 2.5Z';
const CENTER_GORE_PATH =
  'M24 2.5C26.5 2.5 28.2 11 28.2 22C28.2 32 26.6 40 25.2 48H22.8C21.4 40 19.8 32 19.8 22C19.8 11 21.5 2.5 24 2.5Z';
const ROPES_PATH = 'M19.5 48L21 54M28.5 48L27 54';
const BASKET_PATH =
  'M20.5 53.5H27.5Q29 53.5 29 55V58Q29 60 27 60H21Q19 60 19 58V55Q19 53.5 20.5 53.5Z';

/** The balloon's paths in paint order. Draw them with round line joins. */
export function getBalloonPaths(palette: BalloonPalette): ArtworkPath[] {
  const noStroke = { stroke: 'none', strokeWidth: 0 };
  return [
    { d: ENVELOPE_PATH + BASKET_PATH, fill: 'none', stroke: palette.outline, strokeWidth: 3.5 },
    { d: ROPES_PATH, fill: 'none', stroke: palette.basket, strokeWidth: 1.25 },
    { d: ENVELOPE_PATH, fill: palette.envelope, ...noStroke },
    { d: GORE_PATH, fill: palette.gore, ...noStroke },
    { d: CENTER_GORE_PATH, fill: palette.centerGore, ...noStroke },
    { d: BASKET_PATH, fill: palette.basket, ...noStroke },
  ];
}

/** The ring that spreads from a live balloon's position, fading out from `opacity`. */
export const MARKER_PULSE = { radius: 30, opacity: 0.5, durationMs: 1800 };
