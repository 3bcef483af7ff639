import { createHash, randomBytes } from 'node:crypto';

/** The prefix lets a secret scanner, or a person, tell what has leaked. */
export function newSecret(prefix: string): string {
  return `${prefix}_${randomBytes(32).toString('base64url')}`;
}

export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
