import { hash } from 'node:crypto';

/** Tokens and codes are stored only in this form. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
