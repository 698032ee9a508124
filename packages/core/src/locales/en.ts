export const en = {
  unit: {
    meter: 'm',
    kilometer: 'km',
    foot: 'ft',
    kilometersPerHour: 'km/h',
    knot: 'kt',
    metersPerSecond: 'm/s',
    feetPerMinute: 'ft/min',
    second: 's',
    minute: 'min',
    hour: 'h',
  },
  compass: {
    n: 'N',
    ne: 'NE',
    e: 'E',
    se: 'SE',
    s: 'S',
    sw: 'SW',
    w: 'W',
    nw: 'NW',
  },
  direction: {
    n: 'north',
    ne: 'northeast',
    e: 'east',
    se: 'southeast',
    s: 'south',
    sw: 'southwest',
    w: 'west',
    nw: 'northwest',
  },
  age: {
    ago: '{{age}} ago',
    updated: 'Updated {{age}} ago',
  },
  share: {
    live: 'Live',
    stale: 'Stale',
    noRecentUpdate: 'No recent update',
    waiting: 'Waiting for the first position',
    reconnecting: 'Reconnecting…',
    ended: 'Share ended',
    textMessagePosition: 'Position from a text message',
  },
  balloon: {
    flying: 'Flying',
    landed: 'Landed',
    battery: 'Battery\u00A0{{percent}}%',
    lastSeenMoving: 'Last seen {{age}} ago, moving {{direction}} at {{speed}}',
  },
  readout: {
    altitude: 'Altitude',
    speed: 'Speed',
    track: 'Track',
  },
  drift: {
    estimate: 'Estimated drift',
    minutes: 'est. {{minutes}}\u00A0min',
  },
  invalidText: {
    empty: 'Paste a link or coordinates first.',
    tooLong: 'This text is too long. Paste only the link or the coordinates.',
    malformedLink: 'This share has ended',
    multipleShares: 'This text has links to several balloons. Paste only one.',
    ambiguousCoordinates:
      'These coordinates are unclear. Write one pair, like 49.856, 8.8135 or N49.856 E8.8135.',
    coordinatesOutOfRange:
      'These coordinates are out of range. Latitude comes first and goes up to 90, longitude up to 180.',
    unrecognized: 'There is no Downwind link and no coordinates in this text.',
  },
};

export type CoreTranslations = typeof en;
