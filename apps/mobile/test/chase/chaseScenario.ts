import { readFileSync } from 'node:fs';

import {
  getDestination,
  getDistanceM,
  PROFILES,
  type LatLon,
  type RegionPackage,
} from '@downwind/routing';

import { createEpisodes, createRandom, type Random } from './random';
import { SimulatedDriver } from './SimulatedDriver';
import { createGps } from './simulatedGps';

export interface FlightPoint extends LatLon {
  altM: number;
}

const FLIGHT_INTERVAL_S = 5;
/** The flight drifts 12 km to the northwest, which stays inside the Darmstadt extract. */
const LAUNCH_AREA = { south: 49.77, north: 49.89, west: 8.63, east: 8.79 };
export const MAX_DURATION_S = 3 * 3600;

export function readFlight(csvPath: string): FlightPoint[] {
  const [, ...rows] = readFileSync(csvPath, 'utf8').trim().split('\n');
  return rows.map((row) => {
    const [, lat, lon, altM] = row.split(',').map(Number);
    return { lat, lon, altM };
  });
}

function translateFlight(flight: FlightPoint[], random: Random): FlightPoint[] {
  const latOffset = random.getBetween(LAUNCH_AREA.south, LAUNCH_AREA.north) - flight[0].lat;
  const lonOffset = random.getBetween(LAUNCH_AREA.west, LAUNCH_AREA.east) - flight[0].lon;
  return flight.map(({ lat, lon, altM }) => ({ lat: lat + latOffset, lon: lon + lonOffset, altM }));
}

/** The ground rises evenly from the launch field to the landing field. */
function getGroundAltitudeM(flight: FlightPoint[], point: LatLon) {
  const [launch, landing] = [flight[0], flight[flight.length - 1]];
  const launchDistanceM = getDistanceM(launch, point);
  const fraction = launchDistanceM / (launchDistanceM + getDistanceM(point, landing));
  return launch.altM + (landing.altM - launch.altM) * fraction;
}

function getBalloonFix(flight: FlightPoint[], flightTimeS: number) {
  const lastIndex = flight.length - 1;
  const index = Math.min(lastIndex, Math.floor(flightTimeS / FLIGHT_INTERVAL_S));
  const isLanded = index === lastIndex;
  const speedMs = isLanded ? 0 : getDistanceM(flight[index - 1], flight[index]) / FLIGHT_INTERVAL_S;
  return { ...flight[index], speedMs, isLanded };
}

/** One crew sets out 17 to 80 min after the launch, 1 to 3 km from the launch field. */
export function createChaseScenario(
  regionPackage: RegionPackage,
  recordedFlight: FlightPoint[],
  seed: number,
) {
  const random = createRandom(seed);
  const flight = translateFlight(recordedFlight, random);
  const departureS =
    FLIGHT_INTERVAL_S * Math.round(random.getBetween(17, 80) * (60 / FLIGHT_INTERVAL_S));
  const profile = PROFILES[seed % PROFILES.length];
  const meetingPoint = getDestination(
    flight[0],
    random.getBetween(0, 360),
    random.getBetween(1000, 3000),
  );
  const [lon, lat] = regionPackage.findRoute({ from: meetingPoint, to: flight[0], profile })
    .geometry[0];

  const driver = new SimulatedDriver({ lat, lon });
  const readGps = createGps(random);

  return {
    profile,
    driver,
    /** Call these three once per second. */
    isWithoutData: createEpisodes(random, 600, 20, 180),
    isBatching: createEpisodes(random, 900, 3, 8),
    readVehicleGps() {
      const { position, speedMs, courseDeg } = driver;
      return readGps({
        ...position,
        speedMs,
        courseDeg,
        altM: getGroundAltitudeM(flight, position),
      });
    },
    isUploadDue: (elapsedS: number) => elapsedS % FLIGHT_INTERVAL_S === 0,
    getBalloonFix: (elapsedS: number) => getBalloonFix(flight, departureS + elapsedS),
  };
}

export type ChaseScenario = ReturnType<typeof createChaseScenario>;
