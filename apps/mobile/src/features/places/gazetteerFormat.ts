import type { LatLon, Place } from '@downwind/routing';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/**
 * The gazetteer maps each cell of the globe to the Base64 of its deflated text. That text has
 * three lines of tab-separated columns, which compress better than rows: names, then latitudes
 * and longitudes as grid steps from the cell's south-west corner.
 */
export type Gazetteer = Record<string, string>;

export interface Cell {
  row: number;
  column: number;
}

const CELL_SIZE_DEG = 4;
const COLUMN_COUNT = 360 / CELL_SIZE_DEG;
/** Rounding to this grid moves a place by at most 630 m. */
const GRID_STEP_DEG = 0.008;
const RADIX = 36;

export function getCell({ lat, lon }: LatLon): Cell {
  return {
    row: Math.floor((lat + 90) / CELL_SIZE_DEG),
    column: Math.floor((lon + 180) / CELL_SIZE_DEG) % COLUMN_COUNT,
  };
}

export function getCellKey({ row, column }: Cell): string {
  return `${row},${column}`;
}

function getCellOrigin({ row, column }: Cell): LatLon {
  return { lat: row * CELL_SIZE_DEG - 90, lon: column * CELL_SIZE_DEG - 180 };
}

export function encodeCell(cell: Cell, places: Place[]): string {
  const origin = getCellOrigin(cell);
  const encodeOffset = (offsetDeg: number): string =>
    Math.round(offsetDeg / GRID_STEP_DEG).toString(RADIX);
  const columns = [
    places.map(({ name }) => name),
    places.map(({ lat }) => encodeOffset(lat - origin.lat)),
    places.map(({ lon }) => encodeOffset(lon - origin.lon)),
  ];
  const text = columns.map((values) => values.join('\t')).join('\n');
  return btoa(strFromU8(deflateSync(strToU8(text), { level: 9 }), true));
}

export function decodeCell(cell: Cell, encodedCell: string): Place[] {
  const origin = getCellOrigin(cell);
  const decodeOffset = (steps = ''): number => parseInt(steps, RADIX) * GRID_STEP_DEG;
  const text = strFromU8(inflateSync(strToU8(atob(encodedCell), true)));
  const [names = [], lats = [], lons = []] = text.split('\n').map((line) => line.split('\t'));
  return names.map((name, index) => ({
    name,
    lat: origin.lat + decodeOffset(lats[index]),
    lon: origin.lon + decodeOffset(lons[index]),
  }));
}
