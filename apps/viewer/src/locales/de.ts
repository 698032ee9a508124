import type { ViewerTranslations } from './en';

export const de: ViewerTranslations = {
  title: {
    loading: 'Ballon wird gesucht …',
    unreachable: 'Keine Verbindung',
    stationary: 'Keine Bewegung',
    lastKnown: 'Letzte Position',
  },
  description: {
    waiting:
      'Der Ballon erscheint hier, sobald das Handy des Piloten die Position sendet. Lass diese Seite geöffnet.',
    unreachable:
      'Die Position des Ballons lässt sich gerade nicht laden. Prüfe deinen Empfang; diese Seite versucht es weiter.',
    ended:
      'Der Pilot hat die Freigabe beendet, oder die 4 Stunden sind um. Die Position wurde gelöscht. Bitte den Piloten um einen neuen Link.',
  },
  status: {
    sent: 'Position von vor {{age}}',
    textMessage: 'SMS',
  },
  notice: {
    textMessage:
      'Diese Position kam per SMS und bewegt sich nicht. Eine neuere Live-Position ersetzt sie.',
    textMessageAfterEnd:
      'Die Live-Freigabe ist beendet. Diese Position kam per SMS und wird nicht aktualisiert.',
    poorAccuracy:
      'Das GPS-Signal des Piloten ist schwach. Die Position ist auf {{accuracy}} genau.',
  },
  readout: {
    time: 'Uhrzeit',
    accuracy: 'GPS',
  },
  action: {
    navigate: 'Navigieren',
    openInApp: 'In App öffnen',
    retry: 'Erneut versuchen',
    reload: 'Neu laden',
    copy: 'Koordinaten kopieren',
    copied: 'Koordinaten kopiert',
  },
  footnote: {
    expiry: 'Mit Downwind geteilt bis {{time}}',
    privacy: 'Downwind · Kein Konto, kein Tracking',
  },
  map: {
    label: 'Karte',
    balloon: 'Ballon',
    driftingBalloon: 'Ballon, geschätzte Drift Richtung {{direction}} mit {{speed}}',
    recenter: 'Dem Ballon folgen',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    noWebGl:
      'Dieser Browser kann die Karte nicht anzeigen. Position und Navigieren funktionieren weiter.',
    downloadFailed: 'Die Karte wurde nicht geladen. Position und Navigieren funktionieren weiter.',
  },
};
