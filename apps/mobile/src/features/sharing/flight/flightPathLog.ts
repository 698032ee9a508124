import { Mutex } from 'async-mutex';

import type { AppendOnlyFile } from '../../../services/AppendOnlyFile';
import type { FlightPathPoint } from './flightPathPoint';

const FORMAT_VERSION = 1;
/**
 * One record a line: `<version>,<timeMs>,<lat>,<lon>,<altM or empty>;`. A killed process can
 * truncate a record. The semicolon reveals that, and the newline that starts the next record
 * keeps the two apart.
 */
const RECORD_PATTERN = new RegExp(
  `^${FORMAT_VERSION},(\\d+),(-?\\d+\\.\\d+),(-?\\d+\\.\\d+),(-?\\d+\\.\\d)?;$`,
  'gm',
);

export interface FlightPathLog {
  readPoints(): Promise<FlightPathPoint[]>;
  appendPoints(points: readonly FlightPathPoint[]): Promise<void>;
  deletePoints(): Promise<void>;
}

/** Operations reach `file` in the order of their calls. */
export function createFlightPathLog(file: AppendOnlyFile): FlightPathLog {
  const mutex = new Mutex();
  return {
    readPoints: () => mutex.runExclusive(async () => parseRecords(await file.readText())),
    appendPoints: (points) =>
      mutex.runExclusive(() => file.appendText(points.map(formatRecord).join(''))),
    deletePoints: () => mutex.runExclusive(() => file.deleteFile()),
  };
}

function formatRecord({ timeMs, lat, lon, altM }: FlightPathPoint): string {
  const fields = [Math.round(timeMs), lat.toFixed(6), lon.toFixed(6), altM?.toFixed(1) ?? ''];
  return `\n${FORMAT_VERSION},${fields.join(',')};`;
}

function parseRecords(text: string): FlightPathPoint[] {
  return Array.from(text.matchAll(RECORD_PATTERN), ([, timeMs, lat, lon, altM]) => ({
    timeMs: Number(timeMs),
    lat: Number(lat),
    lon: Number(lon),
    altM: altM === undefined ? null : Number(altM),
  }));
}
