import { toKatakana } from 'wanakana';

const WIDTH_VARIANTS = /[\u3000\uFF01-\uFFEF]+/g;
const HIRAGANA = /[ぁ-ゖ]+/g;

/**
 * Converts full-width ASCII and half-width kana to their standard width. NFKC on the whole value
 * would also replace the compatibility kanji that occur in people's names.
 */
export function normalizeWidth(value: string): string {
  return value.replace(WIDTH_VARIANTS, (variants) => variants.normalize('NFKC'));
}

export function convertHiraganaToKatakana(value: string): string {
  return value.replace(HIRAGANA, (hiragana) => toKatakana(hiragana));
}

/** Returns a form of `value` that ignores case, width, spaces, and hiragana against katakana. */
export function toSearchKey(value: string): string {
  return convertHiraganaToKatakana(value.normalize('NFKC')).toLowerCase().replace(/\s/g, '');
}
