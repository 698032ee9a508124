import type { ViewerTranslations } from './en';

export const fr: ViewerTranslations = {
  title: {
    loading: 'Recherche du ballon…',
    unreachable: 'Pas de connexion',
    stationary: 'À l’arrêt',
    lastKnown: 'Dernière position',
  },
  description: {
    waiting:
      'Le ballon apparaîtra ici dès que le téléphone du pilote enverra sa position. Gardez cette page ouverte.',
    unreachable:
      'Impossible de charger la position du ballon. Vérifiez votre réseau\u00A0; cette page continue d’essayer.',
    ended:
      'Le pilote a arrêté le partage, ou les 4 heures sont écoulées. La position a été supprimée. Demandez un nouveau lien au pilote.',
  },
  status: {
    sent: 'Position d’il y a {{age}}',
    textMessage: 'SMS',
  },
  notice: {
    textMessage:
      'Cette position reçue par SMS est fixe. Une position en direct plus récente la remplacera.',
    textMessageAfterEnd:
      'Le partage en direct est terminé. Cette position reçue par SMS ne sera pas mise à jour.',
    poorAccuracy: 'Le signal GPS du pilote est faible. La position est précise à {{accuracy}}.',
  },
  readout: {
    time: 'Heure',
    accuracy: 'GPS',
  },
  action: {
    navigate: 'Itinéraire',
    openInApp: 'Ouvrir l’app',
    retry: 'Réessayer',
    reload: 'Recharger',
    copy: 'Copier les coordonnées',
    copied: 'Coordonnées copiées',
  },
  footnote: {
    expiry: 'Partagé avec Downwind jusqu’à {{time}}',
    privacy: 'Downwind · Sans compte ni pistage',
  },
  map: {
    label: 'Carte',
    balloon: 'Ballon',
    driftingBalloon: 'Ballon, dérive estimée cap {{direction}} à {{speed}}',
    recenter: 'Suivre le ballon',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    noWebGl:
      'Ce navigateur ne peut pas afficher la carte. La position et l’itinéraire restent disponibles.',
    downloadFailed:
      'La carte ne s’est pas chargée. La position et l’itinéraire restent disponibles.',
  },
};
