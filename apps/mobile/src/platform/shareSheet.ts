import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import * as Sms from 'expo-sms';
import { Share } from 'react-native';

import type { ShareSheet } from '../services/ShareSheet';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** A shared file outlives `shareFile`, because an Android app can read it after the sheet closes. */
export function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export const shareSheet: ShareSheet = {
  shareText,

  async shareFile({ fileName, mimeType, text }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await Sharing.shareAsync(file.uri, { mimeType });
  },

  async composeTextMessage(text) {
    if (await Sms.isAvailableAsync()) {
      await Sms.sendSMSAsync([], text);
    } else {
      await shareText(text);
    }
  },
};
