import { hash } from 'node:crypto';

/** Hexadecimal SHA-256. IDs and tokens are random and long, so they need no salt or stretching. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
