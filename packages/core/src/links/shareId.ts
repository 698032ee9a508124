export const SHARE_ID_LENGTH = 21;
/** Without `-` and `_`, which messengers drop from the end of a link. */
const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const SHARE_ID_PATTERN = /^[0-9A-Za-z]{21}$/;

/** `getRandomBytes` must be a cryptographically secure source. */
export function generateShareId(getRandomBytes: (byteCount: number) => Uint8Array): string {
  let id = '';
  while (id.length < SHARE_ID_LENGTH) {
    for (const byte of getRandomBytes(SHARE_ID_LENGTH - id.length)) {
      // Rejection sampling: indices 62 and 63 add nothing, so all characters are equally likely.
      id += ALPHABET.charAt(byte % 64);
    }
  }
  return id;
}

export function isShareId(text: string): boolean {
  return SHARE_ID_PATTERN.test(text);
}
