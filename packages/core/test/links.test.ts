import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildShareLink,
  buildSystemMapUrl,
  buildTextMessageLink,
  generateShareId,
  isTextMessageFixExpired,
} from '../src';
import { createFix, SHARE_ID, START_TIME_MS } from './fixtures';

describe('generateShareId', () => {
  it('gives 21 letters and digits', () => {
    expect(generateShareId(randomBytes)).toMatch(/^[0-9A-Za-z]{21}$/);
  });

  it('maps all byte values evenly to 62 characters', () => {
    let nextByte = 0;
    const getCyclicBytes = (byteCount) => Uint8Array.from({ length: byteCount }, () => nextByte++);
    const characters = Array.from({ length: 248 }, () => generateShareId(getCyclicBytes)).join('');
    const counts = [...new Set(characters)].map(
      (character) => characters.split(character).length - 1,
    );
    expect(counts).toEqual(Array(62).fill(84));
  });
});

describe('share links', () => {
  it('tolerates a trailing slash in the base URL', () => {
    expect(buildShareLink('https://relay.test/', SHARE_ID)).toBe(
      `https://relay.test/s/${SHARE_ID}`,
    );
  });

  it('adds at most 40 GSM 7-bit characters for a text message', () => {
    const fix = createFix(0, { lat: -89.123456, lon: -179.123456, accuracyM: 1_200.5 });
    expect(new URL(buildTextMessageLink('https://relay.test', fix)).hash).toMatch(
      /^#[-.,\dLF]{1,39}$/,
    );
  });

  it.each([
    [14_399_999, false],
    [14_400_000, true],
  ])('at an age of %i ms, a text-message position is expired: %s', (ageMs, expected) => {
    expect(isTextMessageFixExpired(createFix(), START_TIME_MS + ageMs)).toBe(expected);
  });
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=51.04470,-114.07190&dirflg=d'],
  ['android', 'geo:51.04470,-114.07190?q=51.04470,-114.07190'],
  [
    'web',
    'https://www.google.com/maps/dir/?api=1&destination=51.04470,-114.07190&travelmode=driving',
  ],
])('builds the map URL for %s', (platform, expected) => {
  expect(buildSystemMapUrl({ lat: 51.0447, lon: -114.0719 }, platform)).toBe(expected);
});
