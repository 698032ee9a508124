import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildRegion } from '@downwind/region-builder';
import {
  createMemoryByteSource,
  getDistanceM,
  getTurnAngleDeg,
  openRegionPackage,
  type RegionPackage,
} from '@downwind/routing';
import { beforeAll, describe, expect, it } from 'vitest';

import type { Step } from '../../src/features/guidance/session/steps';
import { START_TIME_MS } from '../fakes/FakeClock';
import type { Utterance } from '../guidance/SimulatedNavigation';
import { createChaseScenario, readFlight, type FlightPoint } from './chaseScenario';
import { runChaseInApp } from './runChaseInApp';
import { simulateChase, type ChaseResult } from './simulateChase';

const SEED_COUNT = 100;
const APP_SEEDS = [1, 2, 3, 4, 5, 6];
const SETUP_TIMEOUT_MS = 15 * 60_000;
/** After more utterances or more time, the vehicle may have come round to a junction again. */
const REPETITION_WINDOW_COUNT = 3;
const REPETITION_WINDOW_MS = 60_000;
const MIN_ANNOUNCED_PROGRESS_M = 100;
const dataDirectory = process.env.OSM_DATA_DIRECTORY ?? '';

function buildDarmstadtPackage() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'downwind-chase-'));
  try {
    const inputPath = path.join(dataDirectory, 'hesse-darmstadt.osm.pbf');
    const { outputPath } = buildRegion({ inputPath, region: 'darmstadt', outputDirectory });
    return readFileSync(outputPath);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function isSameManeuver(first: Step, second: Step) {
  return (
    first.maneuver.type === second.maneuver.type &&
    first.maneuver.direction === second.maneuver.direction &&
    getDistanceM(first.point, second.point) < 5 &&
    Math.abs(getTurnAngleDeg(first.segment.bearingDeg, second.segment.bearingDeg)) < 20
  );
}

/** A maneuver is named again after its final call, or before the vehicle has come much nearer. */
function repeatsManeuver(earlier: Utterance, later: Utterance) {
  const [first, second] = [earlier, later].map(({ announcements }) =>
    announcements.find((announcement) => announcement.kind === 'step'),
  );
  if (!first || !second || later.timeMs - earlier.timeMs > REPETITION_WINDOW_MS) return false;
  // A driver who has stopped to wait is told anew how to set off.
  if (later.announcements.some(({ kind }) => kind === 'depart')) return false;
  if (first.thenStep && isSameManeuver(first.thenStep, second.step)) return true;
  if (!isSameManeuver(first.step, second.step)) return false;
  if (first.distanceM === null) return true;
  return second.distanceM !== null && first.distanceM - second.distanceM < MIN_ANNOUNCED_PROGRESS_M;
}

function repeatsStatus(previous: Utterance | undefined, utterance: Utterance) {
  return (
    previous?.text === utterance.text &&
    utterance.announcements.every(({ kind }) => kind === 'status')
  );
}

describe.skipIf(dataDirectory === '')('a recorded flight chased over Darmstadt', () => {
  let packageBytes: Uint8Array;
  let regionPackage: RegionPackage;
  let flight: FlightPoint[];
  let chases: ChaseResult[];

  beforeAll(async () => {
    packageBytes = buildDarmstadtPackage();
    regionPackage = openRegionPackage(createMemoryByteSource('darmstadt.db', packageBytes));
    flight = readFlight(path.join(dataDirectory, 'balloon-flight.csv'));
    chases = [];
    for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
      chases.push(simulateChase(regionPackage, flight, seed));
      // Lets the test runner's worker answer its parent process.
      await new Promise(setImmediate);
    }
  }, SETUP_TIMEOUT_MS);

  function findUtterances(isMatch: (utterance: Utterance, earlier: Utterance[]) => boolean) {
    return chases.flatMap(({ seed, utterances }) =>
      utterances
        .filter((utterance, index) =>
          isMatch(utterance, utterances.slice(0, index).slice(-REPETITION_WINDOW_COUNT)),
        )
        .map(({ text, timeMs }) => ({ seed, text, elapsedS: (timeMs - START_TIME_MS) / 1000 })),
    );
  }

  it('ends in "Arrived" for each seed', () => {
    expect(chases.map(({ utterances }) => utterances.at(-1)?.text)).toEqual(
      Array(SEED_COUNT).fill('Arrived'),
    );
  });

  it('never says "Rerouting" to a driver who follows the route', () => {
    expect(findUtterances(({ text }) => text.includes('Rerouting'))).toEqual([]);
  });

  it('repeats no maneuver prompt', () => {
    expect(
      findUtterances((utterance, earlier) =>
        earlier.some((other) => repeatsManeuver(other, utterance)),
      ),
    ).toEqual([]);
  });

  it('repeats no status message', () => {
    expect(
      findUtterances((utterance, earlier) => repeatsStatus(earlier.at(-1), utterance)),
    ).toEqual([]);
  });

  describe.each(APP_SEEDS)('in the app with the screen locked, seed %d', (seed) => {
    let services: Awaited<ReturnType<typeof runChaseInApp>>;

    beforeAll(async () => {
      services = await runChaseInApp(
        packageBytes,
        createChaseScenario(regionPackage, flight, seed),
      );
    }, SETUP_TIMEOUT_MS);

    it('ends in "Arrived"', () => {
      expect(services.speechOutput.spokenTexts.at(-1)).toBe('Arrived');
    });

    it('never says "Rerouting"', () => {
      expect(services.speechOutput.spokenTexts.join(' ')).not.toContain('Rerouting');
    });

    it('leaves background location off', () => {
      expect(services.locationProvider.isBackgroundOn).toBe(false);
    });

    it('logs no error', () => {
      expect(services.loggedErrors).toEqual([]);
    });
  });
});
