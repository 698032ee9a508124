import type { CoreTranslations } from './en';

export const fr: CoreTranslations = {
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
    sw: 'SO',
    w: 'O',
    nw: 'NO',
  },
  direction: {
    n: 'nord',
    ne: 'nord-est',
    e: 'est',
    se: 'sud-est',
    s: 'sud',
    sw: 'sud-ouest',
    w: 'ouest',
    nw: 'nord-ouest',
  },
  age: {
    ago: 'il y a {{age}}',
    updated: 'Mis à jour il y a {{age}}',
  },
  share: {
    live: 'En direct',
    stale: 'En retard',
    noRecentUpdate: 'Aucune position récente',
    waiting: 'En attente de la première position',
    reconnecting: 'Reconnexion…',
    ended: 'Partage terminé',
    textMessagePosition: 'Position reçue par SMS',
  },
  balloon: {
    flying: 'En vol',
    landed: 'Atterri',
    battery: 'Batterie\u00A0{{percent}}\u00A0%',
    lastSeenMoving: 'Vu pour la dernière fois il y a {{age}}, cap {{direction}} à {{speed}}',
  },
  readout: {
    altitude: 'Altitude',
    speed: 'Vitesse',
    track: 'Route',
  },
  drift: {
    estimate: 'Dérive estimée',
    minutes: 'env. {{minutes}}\u00A0min',
  },
  invalidText: {
    empty: 'Collez d’abord un lien ou des coordonnées.',
    tooLong: 'Ce texte est trop long. Collez seulement le lien ou les coordonnées.',
    malformedLink: 'Ce partage est terminé',
    multipleShares: 'Ce texte contient des liens vers plusieurs ballons. Collez-en un seul.',
    ambiguousCoordinates:
      'Ces coordonnées sont ambiguës. Saisissez une seule paire, comme 49.856, 8.8135 ou N49.856 E8.8135.',
    coordinatesOutOfRange:
      'Ces coordonnées sont hors limites. La latitude vient en premier, jusqu’à 90, puis la longitude, jusqu’à 180.',
    unrecognized: 'Ce texte ne contient ni lien Downwind ni coordonnées.',
  },
};
