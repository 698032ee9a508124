import { expect, it } from 'vitest';
import { createFormatter, formatCoordinates, formatCountdown } from '../src';

const toNoBreakText = (text) => text.replaceAll(' ', '\u00A0');

it.each([
  ['formatDistance', 0, '0 m'],
  ['formatDistance', 43, '45 m'],
  ['formatDistance', 228, '230 m'],
  ['formatDistance', 996, '1.0 km'],
  ['formatDistance', 1_420, '1.4 km'],
  ['formatDistance', 9_960, '10 km'],
  ['formatDuration', 10, '1 min'],
  ['formatDuration', 3_590, '1 h'],
  ['formatDuration', 3_900, '1 h 5 min'],
  ['formatAltitude', 1_250.4, '1250 m'],
  ['formatAltitude', -0.4, '0 m'],
  ['formatAltitude', null, '—'],
  ['formatSpeed', 4.5, '16 km/h'],
  ['formatVerticalSpeed', 2, '+2.0 m/s'],
  ['formatVerticalSpeed', -1.26, '−1.3 m/s'],
  ['formatVerticalSpeed', -0.04, '0.0 m/s'],
  ['formatAccuracy', 4.2, '±4 m'],
  ['formatBearing', 74, '074° E'],
  ['formatBearing', 359.6, '000° N'],
  ['formatBearing', -45, '315° NW'],
])('metric %s(%s) is %s', (method, value, expected) => {
  expect(createFormatter({ locale: 'en', units: 'metric' })[method](value).text).toBe(
    toNoBreakText(expected),
  );
});

it.each([
  ['formatAltitude', 500, '1640 ft'],
  ['formatSpeed', 5.144, '10 kt'],
  ['formatVerticalSpeed', 2, '+390 ft/min'],
  ['formatVerticalSpeed', -0.02, '0 ft/min'],
  ['formatDistance', 1_420, '1.4 km'],
])('aviation %s(%s) is %s', (method, value, expected) => {
  expect(createFormatter({ locale: 'en', units: 'aviation' })[method](value).text).toBe(
    toNoBreakText(expected),
  );
});

it.each([
  ['de-AT', 'formatDistance', 1_420, { value: '1,4', unit: 'km' }],
  ['de', 'formatBearing', 135, { value: '135°', unit: 'SO' }],
  ['fr', 'formatBearing', 225, { value: '225°', unit: 'SO' }],
  ['tr', 'formatSpeed', 4.5, { value: '16', unit: 'km/sa' }],
])('in %s, %s(%s) is %j', (locale, method, value, expected) => {
  expect(createFormatter({ locale, units: 'metric' })[method](value)).toMatchObject(expected);
});

it.each([
  [12_900, '12 s'],
  [119_000, '1 min'],
  [3_900_000, '1 h 5 min'],
])('an age of %i ms is %s', (ageMs, expected) => {
  expect(createFormatter({ locale: 'en', units: 'metric' }).formatAge(ageMs)).toBe(
    toNoBreakText(expected),
  );
});

it.each([
  ['minutes', '19:04'],
  ['seconds', '19:04:09'],
])('formats a local clock time to %s', (precision, expected) => {
  const timeMs = new Date(2027, 4, 1, 19, 4, 9).getTime();
  const formatter = createFormatter({ locale: 'de', units: 'metric' });
  expect(formatter.formatClockTime(timeMs, precision)).toBe(expected);
});

it.each([
  [14_399_001, '4:00:00'],
  [61_000, '0:01:01'],
  [-5_000, '0:00:00'],
])('a countdown of %i ms is %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

it('formats a coordinate that rounds to zero without a sign', () => {
  expect(formatCoordinates({ lat: 51.4779, lon: -0.000001 })).toBe('51.47790, 0.00000');
});
