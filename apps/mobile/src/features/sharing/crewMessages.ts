import type { i18n as I18n } from 'i18next';

import type { Services } from '../../services/Services';
import { getCurrentFix, selectActiveShare, type SharingStore } from './sharingState';
import { formatTextMessage } from './textMessage';

type CrewMessagesDependencies = Pick<Services, 'apiUrl' | 'clipboard' | 'shareSheet'> & {
  store: SharingStore;
  i18n: I18n;
};

/** Each does nothing without an active share. */
export interface CrewMessages {
  sendLink(): Promise<void>;
  copyLink(): Promise<void>;
  sendPositionByTextMessage(): Promise<void>;
}

export function createCrewMessages(dependencies: CrewMessagesDependencies): CrewMessages {
  const { store, i18n, apiUrl, clipboard, shareSheet } = dependencies;
  return {
    async sendLink() {
      const share = selectActiveShare(store.getState());
      if (share) await shareSheet.shareText(i18n.t('pilot:link.message', { link: share.link }));
    },

    async copyLink() {
      const share = selectActiveShare(store.getState());
      if (share) await clipboard.setText(share.link);
    },

    async sendPositionByTextMessage() {
      const fix = getCurrentFix(store.getState());
      if (fix) await shareSheet.composeTextMessage(formatTextMessage(fix, apiUrl, i18n));
    },
  };
}
