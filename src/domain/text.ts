import { toKatakana } from 'wanakana';

const WIDTH_VARIANTS = /[\u3000\uFF01-\uFFEF]+/g;
const HIRAGANA = /[ぁ-ゖ]+/g;

/** Counts as the server's limits do. `value.length` would count an emoji or 𠮷 twice. */
export function countCodePoints(value: string): number {
  return [...value.trim()].length;
}

/** Converts full-width ASCII and half-width kana, and leaves the kanji of names unchanged. */
export function normalizeWidth(value: string): string {
  return value.replace(WIDTH_VARIANTS, (variants) => variants.normalize('NFKC'));
}

/** Returns a form of `value` that ignores case, width, spaces, and hiragana against katakana. */
export function toSearchKey(value: string): string {
  return value
    .normalize('NFKC')
    .replace(HIRAGANA, (hiragana) => toKatakana(hiragana))
    .toLowerCase()
    .replace(/\s/g, '');
}
