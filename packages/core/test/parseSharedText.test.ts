import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildAppLink, buildTextMessageLink, formatCoordinates, parseSharedText } from '../src';
import { createFix, SHARE_ID } from './fixtures';

const BASE_URL = 'https://relay.test';
const LINK = `${BASE_URL}/s/${SHARE_ID}`;

describe('share links', () => {
  it.each([
    LINK,
    `Follow me: ${LINK}.`,
    `(${LINK})`,
    `${LINK}/`,
    `${LINK}?utm_source=chat`,
    `${LINK}\n${LINK}`,
    `relay.test/s/${SHARE_ID}`,
    `downwind://s/${SHARE_ID}`,
    ` ${SHARE_ID}\n`,
    `"${SHARE_ID}".`,
    `\u200E${SHARE_ID}`,
  ])('opens %j', (text) => {
    expect(parseSharedText(text)).toEqual({
      kind: 'share',
      shareId: SHARE_ID,
      textMessageFix: null,
    });
  });
});

describe('text messages', () => {
  const fix = createFix(0, { altM: null, speedMs: null, courseDeg: null, isLanded: true });
  const link = buildTextMessageLink(BASE_URL, fix);

  it.each([
    ['the link', link],
    ['the whole message', `Landed 07:21 at 49.85600, 8.81350 ${link}.`],
    ['the app link', buildAppLink({ shareId: SHARE_ID, textMessageFix: fix })],
    ['a percent-encoded link', link.replaceAll(',', '%2C')],
    ['a link with a query', link.replace('#', '/?from=sms#')],
    ['the newer of two messages', `${link} ${buildTextMessageLink(BASE_URL, createFix(-60_000))}`],
  ])('reads the position from %s', (_name, text) => {
    expect(parseSharedText(text).textMessageFix).toEqual(fix);
  });

  it('reads no position from a link that is cut anywhere in its fragment', () => {
    for (let length = LINK.length; length < link.length; length++) {
      expect(parseSharedText(link.slice(0, length)).textMessageFix).toBeNull();
    }
  });

  it('reads no position that is out of range', () => {
    expect(parseSharedText(link.replace('#49', '#99')).textMessageFix).toBeNull();
  });
});

describe('coordinates', () => {
  function expectPoint(text, lat, lon) {
    expect(parseSharedText(text)).toEqual({
      kind: 'coordinates',
      point: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
    });
  }

  it.each([
    '49.856, 8.8135',
    '49.856,8.8135',
    '49.856 8.8135',
    '49,856 8,8135',
    '49,856, 8,8135',
    '49,856,8,8135',
    '49,856; 8,8135',
    '(49.856, 8.8135)',
    '49.856\n8.8135',
    '+49.856 +008.8135',
    'N49.856 E8.8135',
    'n 49.856, e 8.8135',
    '49.856N 8.8135E',
    '49.856° N, 8.8135° E',
    'E8.8135 N49.856',
    '49,856°K 8,8135°D',
    'Lat: 49.856, Lon: 8.8135',
    'longitude 8.8135 latitude 49.856',
    `49°51'21.6"N 8°48'48.6"E`,
    '49° 51′ 21,6″ N, 8° 48′ 48,6″ E',
    "N 49° 51.360' E 008° 48.810'",
    'We landed at 07.21 49.856, 8.8135. Come!',
    "It's 49.856, 8.8135 by the barn",
    'geo:49.856,8.8135',
    'GEO:49.856,8.8135,212;u=35',
    'geo:0,0?q=49.856,8.8135(Balloon)',
    'https://www.google.com/maps/dir/?api=1&destination=49.856%2C8.8135',
  ])('reads %j', (text) => expectPoint(text, 49.856, 8.8135));

  it.each([
    '-33.45, -70.66',
    '−33,45 −70,66',
    'S33.45 W70.66',
    '33.45° S, 70.66° W',
    'Lat: -33.45, Lng: -70.66',
    'geo:-33.45,-70.66',
  ])('reads %j as south and west', (text) => expectPoint(text, -33.45, -70.66));

  it('reads back any formatted point inside a sentence', () => {
    const createAngle = (max) => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
      fc.property(createAngle(90), createAngle(180), (lat, lon) => {
        expectPoint(`Landed 07:21, ${formatCoordinates({ lat, lon })}.`, lat, lon);
      }),
      { seed: 1 },
    );
  });
});

describe('invalid text', () => {
  it.each([
    [' \n', 'empty'],
    [LINK.slice(0, -1), 'malformedLink'],
    [`${LINK}x`, 'malformedLink'],
    [`${LINK} ${LINK.replace('k7', 'k8')}`, 'multipleShares'],
    ['49,8', 'ambiguousCoordinates'],
    ['49,856,8', 'ambiguousCoordinates'],
    ['49.856', 'ambiguousCoordinates'],
    ['N49.856 O8.8135', 'ambiguousCoordinates'],
    ['N49.856 S8.8135', 'ambiguousCoordinates'],
    ['S 49.856, 8.8135', 'ambiguousCoordinates'],
    ['S-49.856 E8.8135', 'ambiguousCoordinates'],
    ['From 49.856, 8.8135 to 49.901, 8.9001', 'ambiguousCoordinates'],
    ['149.856, 8.8135', 'coordinatesOutOfRange'],
    ['geo:49.856,188.8', 'coordinatesOutOfRange'],
    [`49°61'00"N 8°48'48"E`, 'coordinatesOutOfRange'],
    ['geo:0,0?q=Darmstadt', 'unrecognized'],
    ['https://www.google.com/maps/@49.856,8.8135,15z', 'unrecognized'],
    ['See you at 7.30, 8.15 at the latest', 'unrecognized'],
  ])('rejects %j as %s', (text, cause) => {
    expect(parseSharedText(text)).toEqual({ kind: 'invalid', cause });
  });

  it('rejects text over 2,000 characters', () => {
    expect(parseSharedText(LINK.padEnd(2_001))).toEqual({ kind: 'invalid', cause: 'tooLong' });
  });
});
