import { getRelayTimeMs, isAccurateFix, REQUEST_TIMEOUT_MS } from '@downwind/core';

import type { LocationSample } from '../../services/LocationProvider';
import type { Services } from '../../services/Services';
import { EMPTY_FLIGHT, extendFlight, type Flight } from './flight/flight';
import { createFlightPathLog } from './flight/flightPathLog';
import type { FlightPathPoint } from './flight/flightPathPoint';
import { createGpxFile } from './flight/gpx';
import { getEarliestTapTimeMs, type ActiveShare, type SharingStore } from './sharingState';

type FlightRecorderDependencies = Pick<
  Services,
  'clock' | 'flightPathFile' | 'shareSheet' | 'logError'
> & {
  store: SharingStore;
};

export interface FlightRecorder {
  restoreFlight(): Promise<void>;
  /** Replaces the previous flight. */
  beginFlight(share: ActiveShare, samples: readonly LocationSample[]): Promise<void>;
  recordSamples(share: ActiveShare, samples: readonly LocationSample[]): Promise<void>;
  exportFlight(): Promise<void>;
  deleteFlight(): Promise<void>;
}

/** Keeps the store's `flight` and the log file in step. */
export function createFlightRecorder(dependencies: FlightRecorderDependencies): FlightRecorder {
  const { store, clock, flightPathFile, shareSheet, logError } = dependencies;
  const log = createFlightPathLog(flightPathFile);

  async function recordSamples(
    share: ActiveShare,
    samples: readonly LocationSample[],
  ): Promise<void> {
    // The ride home in the retrieve vehicle is not part of the flight.
    if (share.isLanded) return;
    const { flight } = store.getState();
    const minTimeMs = getMinTimeMs(flight, share, getRelayTimeMs(clock, share));
    const points = samples
      .filter(isAccurateFix)
      .map((sample) => toFlightPathPoint(sample, share))
      .filter(({ timeMs }) => timeMs > minTimeMs);
    if (points.length === 0) return;
    store.setState({ flight: extendFlight(flight, points) });
    // A full disk must not interrupt sharing.
    await log.appendPoints(points).catch(logError);
  }

  return {
    recordSamples,

    async restoreFlight() {
      store.setState({ flight: extendFlight(EMPTY_FLIGHT, await log.readPoints()) });
    },

    async beginFlight(share, samples) {
      store.setState({ flight: EMPTY_FLIGHT });
      await Promise.all([log.deletePoints().catch(logError), recordSamples(share, samples)]);
    },

    async exportFlight() {
      await shareSheet.shareFile(createGpxFile(await log.readPoints()));
    },

    async deleteFlight() {
      await log.deletePoints();
      store.setState({ flight: EMPTY_FLIGHT });
    },
  };
}

/** The location service can start with a cached position, or repeat one after a restart. */
function getMinTimeMs({ lastPoint }: Flight, share: ActiveShare, relayTimeMs: number): number {
  // A point lies in the future if it was recorded before a clock change was noticed.
  const isLastPointValid = lastPoint && lastPoint.timeMs <= relayTimeMs + REQUEST_TIMEOUT_MS;
  return isLastPointValid ? lastPoint.timeMs : getEarliestTapTimeMs(share);
}

function toFlightPathPoint(sample: LocationSample, share: ActiveShare): FlightPathPoint {
  const { lat, lon, altM, timestampMs } = sample;
  return { lat, lon, altM, timeMs: Math.round(timestampMs + share.clockOffsetMs) };
}
