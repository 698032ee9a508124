import {
  closeRing,
  findCrossings,
  getAngle,
  getDistance,
  getSegments,
  interpolatePoint,
  isInPolygon,
  movePoint,
  type Crossing,
  type Line,
  type Point,
  type Polygon,
} from './planar';

export interface Cut {
  faces: Polygon[];
  /** The parts of the cutting line inside the faces. Each ends on a boundary, as a junction. */
  chords: Line[];
}

/** The vertices after one crossing and before another one, going around the polygon. */
function getBoundaryBetween(polygon: Polygon, from: Crossing, to: Crossing): Point[] {
  const startIndex = Math.floor(from.secondOffset) + 1;
  const endOffset = to.secondOffset + (to.secondOffset < from.secondOffset ? polygon.length : 0);
  return [...polygon, ...polygon].slice(startIndex, Math.floor(endOffset) + 1);
}

function cutFace(face: Polygon, line: Line): Cut {
  const crossings = findCrossings(line, closeRing(face));
  for (const [index, exit] of crossings.slice(1).entries()) {
    const entry = crossings[index];
    const nextIndex = Math.floor(exit.firstOffset) + 1;
    const vertices = line.slice(Math.floor(entry.firstOffset) + 1, nextIndex);
    const chord = [entry.point, ...vertices, exit.point];
    if (!isInPolygon(interpolatePoint(chord[0], chord[1], 0.5), face)) continue;

    const parts = [
      [...chord, ...getBoundaryBetween(face, exit, entry)],
      [...[...chord].reverse(), ...getBoundaryBetween(face, entry, exit)],
    ];
    // The line can enter a concave face again. Its remainder starts just after the exit.
    const restartPoint = movePoint(exit.point, getAngle(exit.point, line[nextIndex]), 1e-4);
    const remainder = cutFaces(parts, [restartPoint, ...line.slice(nextIndex)]);
    return { faces: remainder.faces, chords: [chord, ...remainder.chords] };
  }
  return { faces: [face], chords: [] };
}

/** Splits every face that `line` passes through from boundary to boundary. */
export function cutFaces(faces: Polygon[], line: Line): Cut {
  const cuts = faces.map((face) => cutFace(face, line));
  return { faces: cuts.flatMap((cut) => cut.faces), chords: cuts.flatMap((cut) => cut.chords) };
}

interface Extent {
  angle: number;
  start: number;
  size: number;
}

function getExtent(face: Polygon, angle: number): Extent {
  const offsets = face.map(([x, y]) => x * Math.cos(angle) + y * Math.sin(angle));
  const start = Math.min(...offsets);
  return { angle, start, size: Math.max(...offsets) - start };
}

/** The long and the short side of the smallest rectangle around the face. */
function getOrientedExtents(face: Polygon): Extent[] {
  const rectangles = getSegments(closeRing(face))
    .filter(([start, end]) => getDistance(start, end) > 0)
    .map(([start, end]) => getAngle(start, end))
    .map((angle) => [getExtent(face, angle), getExtent(face, angle + Math.PI / 2)]);
  const getSize = ([first, second]: Extent[]): number => first.size * second.size;
  return rectangles
    .reduce((smallest, next) => (getSize(next) < getSize(smallest) ? next : smallest))
    .sort((left, right) => right.size - left.size);
}

/**
 * Cuts a face in two, about square to its sides, as land is divided. A face that is less elongated
 * than `minAspectRatio` is cut lengthwise, which gives the strips of farmland.
 */
export function bisectFace(face: Polygon, minAspectRatio: number, random: () => number): Cut {
  const [long, short] = getOrientedExtents(face);
  const [across, along] = long.size / short.size < minAspectRatio ? [short, long] : [long, short];
  const center = movePoint(
    movePoint([0, 0], across.angle, across.start + across.size * (0.36 + 0.28 * random())),
    along.angle,
    along.start + along.size / 2,
  );
  // Large faces are cut at more varied angles, so that each district has its own grain.
  const angle = along.angle + (random() - 0.5) * Math.min(0.8, long.size / 1800);
  return cutFace(face, [
    movePoint(center, angle, -along.size),
    movePoint(center, angle, along.size),
  ]);
}
