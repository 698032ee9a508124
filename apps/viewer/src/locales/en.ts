export const en = {
  title: {
    loading: 'Finding the balloon…',
    unreachable: 'No connection',
    stationary: 'Not moving',
    lastKnown: 'Last known position',
  },
  description: {
    waiting:
      'The balloon appears here as soon as the pilot’s phone sends its position. Keep this page open.',
    unreachable:
      'The balloon’s position can’t be loaded right now. Check your signal; this page keeps trying.',
    ended:
      'The pilot stopped sharing, or the 4 hours are up. The position has been deleted. Ask the pilot for a new link.',
  },
  status: {
    sent: 'Position from {{age}} ago',
    textMessage: 'Text message',
  },
  notice: {
    textMessage:
      'This position came by text message and does not move. A newer live position replaces it.',
    textMessageAfterEnd:
      'The live share has ended. This position came by text message and will not update.',
    poorAccuracy: 'The pilot’s GPS signal is weak. The position is accurate to {{accuracy}}.',
  },
  readout: {
    time: 'Time',
    accuracy: 'GPS',
  },
  action: {
    navigate: 'Navigate',
    openInApp: 'Open in app',
    retry: 'Retry',
    reload: 'Reload',
    copy: 'Copy coordinates',
    copied: 'Coordinates copied',
  },
  footnote: {
    expiry: 'Shared with Downwind until {{time}}',
    privacy: 'Downwind · No account, no tracking',
  },
  map: {
    label: 'Map',
    balloon: 'Balloon',
    driftingBalloon: 'Balloon, estimated drift {{direction}} at {{speed}}',
    recenter: 'Follow the balloon',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    noWebGl: 'This browser can’t draw the map. The position still updates, and Navigate works.',
    downloadFailed: 'The map didn’t load. The position still updates, and Navigate works.',
  },
};

export type ViewerTranslations = typeof en;
