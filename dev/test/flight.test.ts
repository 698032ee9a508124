import { getDestination } from '@downwind/routing/geometry';
import { expect, it } from 'vitest';

import { advanceFlight, createFlight, type Flight } from '../simulation/flight';

const launchField = { lat: 50, lon: 9 };
const landingField = getDestination(launchField, 80, 6_000);
const flightLine = [launchField, landingField];

function flyFor(flight: Flight, durationS: number) {
  return Array.from({ length: durationS }).reduce((current) => advanceFlight(current, 1), flight);
}

it('lands at the end of the flight line', () => {
  expect(flyFor(createFlight(flightLine, 0), 3_600)).toMatchObject({
    position: landingField,
    heightM: 0,
    isLanded: true,
  });
});

it('climbs at the rate that replaces the planned profile', () => {
  const flight = { ...createFlight(flightLine, 0.5), climbRateMs: 2 };
  expect(flyFor(flight, 30).heightM - flight.heightM).toBeCloseTo(60);
});

it('lands short of the landing field after a forced descent', () => {
  const flight = flyFor({ ...createFlight(flightLine, 0.3), climbRateMs: -3 }, 600);
  expect(flight).toMatchObject({ isLanded: true, waypoints: [landingField] });
});
