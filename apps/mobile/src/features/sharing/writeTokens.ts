import type { Services } from '../../services/Services';

export interface WriteTokens {
  /** Null if no token is stored. Rejects while the keychain is locked. */
  getToken(shareId: string): Promise<string | null>;
  saveToken(shareId: string, writeToken: string): Promise<void>;
  removeToken(shareId: string): Promise<void>;
}

/** Caches tokens, so that a share outlasts a keychain failure for as long as the process runs. */
export function createWriteTokens({
  secureStorage,
  logError,
}: Pick<Services, 'secureStorage' | 'logError'>): WriteTokens {
  const cachedTokens = new Map<string, string | null>();

  return {
    async getToken(shareId) {
      const token = cachedTokens.get(shareId) ?? (await secureStorage.getItem(getKey(shareId)));
      cachedTokens.set(shareId, token);
      return token;
    },

    async saveToken(shareId, writeToken) {
      cachedTokens.set(shareId, writeToken);
      await secureStorage.setItem(getKey(shareId), writeToken).catch(logError);
    },

    async removeToken(shareId) {
      cachedTokens.delete(shareId);
      await secureStorage.removeItem(getKey(shareId)).catch(logError);
    },
  };
}

function getKey(shareId: string): string {
  return `writeToken.v1.${shareId}`;
}
