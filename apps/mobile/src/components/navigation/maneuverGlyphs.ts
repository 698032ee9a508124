import { RADIANS_PER_DEGREE } from '@downwind/routing/geometry';
import type { Maneuver, TurnDirection } from '@downwind/routing/route';

export const GLYPH_SIZE = 48;

/** SVG paths in a square of `GLYPH_SIZE`. Sided glyphs are drawn for the right, and mirrored. */
export interface Glyph {
  path: string;
  /** Ways that the driver does not take; drawn dimmed. */
  contextPath?: string;
  isMirrored?: boolean;
}

export type GlyphManeuver = Pick<Maneuver, 'type' | 'direction' | 'isClockwise'>;

const CENTER = GLYPH_SIZE / 2;
const ARROWHEAD_LENGTH = 13;
const ROUNDABOUT_RADIUS = 9;
const ROUNDABOUT_EXIT_RADIUS = 27;
/** The ring moves away from the exit, to leave room for the arrow. */
const ROUNDABOUT_SHIFT = 7.5;
const ROUNDABOUT_ARROWHEAD_LENGTH = 10;

const DIRECTION_ANGLES_DEG: Record<TurnDirection, number> = {
  straight: 0,
  slightRight: 45,
  right: 90,
  sharpRight: 125,
  sharpLeft: -125,
  left: -90,
  slightLeft: -45,
};

/** `angleDeg` runs clockwise from up. */
function offsetPoint(
  x: number,
  y: number,
  angleDeg: number,
  length: number,
): [x: number, y: number] {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  const round = (value: number): number => Math.round(value * 10) / 10;
  return [round(x + Math.sin(angle) * length), round(y - Math.cos(angle) * length)];
}

/** A line to the tip at `x`, `y`, and an arrowhead there that points toward `angleDeg`. */
function drawArrowTo(
  x: number,
  y: number,
  angleDeg: number,
  headLength = ARROWHEAD_LENGTH,
): string {
  const [left, right] = [-135, 135].map((side) => offsetPoint(x, y, angleDeg + side, headLength));
  return `L${x},${y}M${left}L${x},${y}L${right}`;
}

const STRAIGHT = `M24 43${drawArrowTo(24, 6, 0)}`;
const SLIGHT_TURN = `M15 43V31Q15 26 18.5 22.5${drawArrowTo(35, 6, 45)}`;
const TURN = `M8 43V28Q8 17 19 17${drawArrowTo(42, 17, 90)}`;
const SHARP_TURN = `M10 43V13Q10 4 16.5 10.5${drawArrowTo(39, 33, 135)}`;
const FORK_BRANCHES = { left: 'M24 34Q24 28 20 24L7 11', right: 'M24 34Q24 28 28 24L41 11' };
const WAVE = 'q4.5 -4.5 9 0t9 0t9 0t9 0';

function getTurnPath(angleDeg: number): string {
  if (angleDeg === 0) return STRAIGHT;
  if (angleDeg < 90) return SLIGHT_TURN;
  return angleDeg === 90 ? TURN : SHARP_TURN;
}

/** Counterclockwise, entered from below. */
function drawRoundabout(exitAngleDeg: number): Glyph {
  const arc = `A${ROUNDABOUT_RADIUS} ${ROUNDABOUT_RADIUS} 0`;
  const [x, y] = offsetPoint(CENTER, CENTER - 2, exitAngleDeg + 180, ROUNDABOUT_SHIFT);
  const entry = offsetPoint(x, y, 180, ROUNDABOUT_RADIUS);
  const exit = offsetPoint(x, y, exitAngleDeg, ROUNDABOUT_RADIUS);
  const tip = offsetPoint(x, y, exitAngleDeg, ROUNDABOUT_EXIT_RADIUS);
  const isLongArc = exitAngleDeg < 0;
  return {
    path: `M${x} 45.5L${entry}${arc} ${Number(isLongArc)} 0 ${exit}${drawArrowTo(...tip, exitAngleDeg, ROUNDABOUT_ARROWHEAD_LENGTH)}`,
    contextPath: `M${exit}${arc} ${Number(!isLongArc)} 0 ${entry}`,
  };
}

function drawSidedGlyph(
  type: 'turn' | 'fork' | 'onRamp' | 'offRamp' | 'merge',
  angleDeg: number,
): Glyph {
  if (type === 'turn') return { path: getTurnPath(angleDeg) };
  if (type === 'merge')
    return { path: `M10 43Q10 36 19 31T28 19${drawArrowTo(28, 6, 0)}`, contextPath: 'M28 43V20' };
  if (angleDeg === 0)
    return { path: STRAIGHT, contextPath: FORK_BRANCHES.left + FORK_BRANCHES.right };
  switch (type) {
    case 'fork':
      return {
        path: `M24 43V34Q24 28 28 24${drawArrowTo(42, 10, 45)}`,
        contextPath: FORK_BRANCHES.left,
      };
    case 'onRamp':
      return { path: `M10 43V38Q10 20 28 20${drawArrowTo(42, 20, 90)}`, contextPath: 'M10 36V6' };
    case 'offRamp':
      return {
        path: `M12 43V39Q12 33 16.5 28.5${drawArrowTo(38, 7, 45)}`,
        contextPath: 'M12 38V6',
      };
  }
}

export function getGlyph({ type, direction, isClockwise = false }: GlyphManeuver): Glyph {
  const angleDeg = DIRECTION_ANGLES_DEG[direction];
  switch (type) {
    case 'roundabout':
      return { ...drawRoundabout(isClockwise ? -angleDeg : angleDeg), isMirrored: isClockwise };
    case 'uTurn':
      return {
        path: `M9 43V18a11.5 11.5 0 0 1 23 0${drawArrowTo(32, 40, 180)}`,
        isMirrored: angleDeg <= 0,
      };
    case 'depart':
      return { path: `M24 41.5v1M24 33${drawArrowTo(24, 6, 0)}` };
    case 'trackBegins':
      return {
        path: `M24 43v-3M24 32v-3M24 21${drawArrowTo(24, 6, 0)}`,
        contextPath: 'M8 43l3 -17M40 43l-3 -17',
      };
    case 'gate':
      return { path: 'M6 9V41M42 9V41M6 15H42M6 33H42', contextPath: 'M6 33L42 15' };
    case 'restrictedAccess':
      return { path: 'M24 5a19 19 0 1 0 0 38a19 19 0 1 0 0 -38M15 24H33' };
    case 'ford':
      return { path: `M24 43${drawArrowTo(24, 5, 0)}`, contextPath: `M6 26${WAVE}M6 36${WAVE}` };
    case 'ferry':
      return { path: 'M12 33L7 23H41L36 33M14 23V13H34V23M24 13V6', contextPath: `M6 41${WAVE}` };
    case 'arrive':
      return { path: 'M12 43V6H39L33 15L39 24H12' };
    default:
      return { ...drawSidedGlyph(type, Math.abs(angleDeg)), isMirrored: angleDeg < 0 };
  }
}

/** An arrow through the center, toward `angleDeg` clockwise from up. */
export function getPointerGlyph(angleDeg: number): Glyph {
  const tail = offsetPoint(CENTER, CENTER, angleDeg + 180, 18);
  return {
    path: `M${tail}${drawArrowTo(...offsetPoint(CENTER, CENTER, angleDeg, 18), angleDeg, 16)}`,
  };
}
