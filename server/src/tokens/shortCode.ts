import { randomInt } from 'node:crypto';

// 0, O, 1 and I are left out because the code is read aloud and typed.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const GROUP_LENGTH = 3;
// Japanese keyboards type the hyphen as ー or as one of several dashes.
const DASHES = /[-\u2010-\u2015\u2212ー]/g;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

/** Returns a random code such as 7K4-M92. The caller handles a unique-constraint collision. */
export function generateShortCode(): string {
  return `${generateGroup()}-${generateGroup()}`;
}

/** Returns the start of the code that `text` spells, or undefined if `text` has only dashes. */
export function toShortCodePrefix(text: string): string | undefined {
  const characters = [...text.replace(DASHES, '').toUpperCase()];
  if (characters.length > GROUP_LENGTH) characters.splice(GROUP_LENGTH, 0, '-');
  return characters.join('') || undefined;
}
