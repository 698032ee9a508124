import { randomBytes, randomInt } from 'node:crypto';

const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const ID_LENGTH = 21;
const WRITE_TOKEN_BYTES = 32;

export function generateShareId(): string {
  return Array.from({ length: ID_LENGTH }, () => ID_ALPHABET[randomInt(ID_ALPHABET.length)]).join(
    '',
  );
}

export function generateWriteToken(): string {
  return randomBytes(WRITE_TOKEN_BYTES).toString('base64url');
}
