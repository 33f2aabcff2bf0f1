import { randomInt } from 'node:crypto';

// No vowel, so that no word appears, and nothing that reads like something else (0 O, 1 I L).
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';
const LENGTH = 8;

export function generateReference(): string {
  return Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** A desk types the code in any case, with or without a space or a dash in the middle. */
export function readReference(typed: string): string {
  return typed.replace(/[^a-z0-9]/gi, '').toUpperCase();
}
