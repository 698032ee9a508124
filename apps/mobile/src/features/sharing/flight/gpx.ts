import dayjs from 'dayjs';

import type { SharedFile } from '../../../services/ShareSheet';
import type { FlightPathPoint } from './flightPathPoint';

/** GPX 1.1. It holds only numbers and timestamps, so nothing needs escaping. */
export function createGpxFile(points: readonly FlightPathPoint[]): SharedFile {
  const name = `downwind-${dayjs(points[0]?.timeMs).format('YYYY-MM-DD-HHmm')}`;
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Downwind" xmlns="http://www.topografix.com/GPX/1/1">',
    `<trk><name>${name}</name><trkseg>`,
    ...points.map(formatTrackPoint),
    '</trkseg></trk>',
    '</gpx>',
  ];
  return { fileName: `${name}.gpx`, mimeType: 'application/gpx+xml', text: lines.join('\n') };
}

function formatTrackPoint({ lat, lon, altM, timeMs }: FlightPathPoint): string {
  const elevation = altM === null ? '' : `<ele>${altM}</ele>`;
  const time = `<time>${new Date(timeMs).toISOString()}</time>`;
  return `<trkpt lat="${lat}" lon="${lon}">${elevation}${time}</trkpt>`;
}
