import { hash } from 'node:crypto';

/** Secrets and keys are long and random, so a fast hash without salt protects them. */
export function hashOf(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}
