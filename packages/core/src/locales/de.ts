import type { CoreTranslations } from './en';

export const de: CoreTranslations = {
  unit: {
    meter: 'm',
    kilometer: 'km',
    foot: 'ft',
    kilometersPerHour: 'km/h',
    knot: 'kt',
    metersPerSecond: 'm/s',
    feetPerMinute: 'ft/min',
    second: 's',
    minute: 'Min.',
    hour: 'Std.',
  },
  compass: {
    n: 'N',
    ne: 'NO',
    e: 'O',
    se: 'SO',
    s: 'S',
    sw: 'SW',
    w: 'W',
    nw: 'NW',
  },
  direction: {
    n: 'Norden',
    ne: 'Nordosten',
    e: 'Osten',
    se: 'Südosten',
    s: 'Süden',
    sw: 'Südwesten',
    w: 'Westen',
    nw: 'Nordwesten',
  },
  age: {
    ago: 'vor {{age}}',
    updated: 'Vor {{age}} aktualisiert',
  },
  share: {
    live: 'Live',
    stale: 'Veraltet',
    noRecentUpdate: 'Keine aktuelle Position',
    waiting: 'Warten auf die erste Position',
    reconnecting: 'Neu verbinden …',
    ended: 'Freigabe beendet',
    textMessagePosition: 'Position aus einer SMS',
  },
  balloon: {
    flying: 'In der Luft',
    landed: 'Gelandet',
    battery: 'Akku\u00A0{{percent}}\u00A0%',
    lastSeenMoving: 'Zuletzt vor {{age}} gesehen, mit {{speed}} Richtung {{direction}}',
  },
  readout: {
    altitude: 'Höhe',
    speed: 'Tempo',
    track: 'Kurs',
  },
  drift: {
    estimate: 'Geschätzte Drift',
    minutes: 'ca. {{minutes}}\u00A0Min.',
  },
  invalidText: {
    empty: 'Füge zuerst einen Link oder Koordinaten ein.',
    tooLong: 'Dieser Text ist zu lang. Füge nur den Link oder die Koordinaten ein.',
    malformedLink: 'Diese Freigabe ist beendet',
    multipleShares: 'Dieser Text enthält Links zu mehreren Ballons. Füge nur einen ein.',
    ambiguousCoordinates:
      'Diese Koordinaten sind nicht eindeutig. Schreibe ein Paar, etwa 49.856, 8.8135 oder N49.856 E8.8135.',
    coordinatesOutOfRange:
      'Diese Koordinaten sind ungültig. Zuerst kommt die Breite bis 90, dann die Länge bis 180.',
    unrecognized: 'Dieser Text enthält weder einen Downwind-Link noch Koordinaten.',
  },
};
