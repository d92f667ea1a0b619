import { randomInt } from 'node:crypto';

// 0, O, 1 and I are left out because the code is read aloud and typed.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const GROUP_LENGTH = 3;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

/** Returns a random code such as 7K4-M92. The caller handles a unique-constraint collision. */
export function generateShortCode(): string {
  return `${generateGroup()}-${generateGroup()}`;
}
