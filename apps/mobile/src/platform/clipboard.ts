import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../services/Clipboard';

export const clipboard: Clipboard = {
  getText: () => getStringAsync(),

  async setText(text) {
    await setStringAsync(text);
  },
};
