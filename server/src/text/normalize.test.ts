import { expect, test } from 'vitest';
import { convertHiraganaToKatakana, normalizeWidth, toSearchKey } from './normalize.ts';

test('normalizeWidth converts full-width digits, letters and spaces', () => {
  expect(normalizeWidth('Ａ－１２\u3000ｂ')).toBe('A-12 b');
});

test('normalizeWidth joins half-width kana with their voicing marks', () => {
  expect(normalizeWidth('ｶﾞｰﾃﾞﾝ')).toBe('ガーデン');
});

test('normalizeWidth keeps compatibility kanji', () => {
  expect(normalizeWidth('髙\uFA11\uFA19𠮷')).toBe('髙\uFA11\uFA19𠮷');
});

test('convertHiraganaToKatakana leaves Latin letters and kanji unchanged', () => {
  expect(convertHiraganaToKatakana('とよ田 toyo')).toBe('トヨ田 toyo');
});

test.each(['とよ', 'ﾄﾖ', 'トヨ', ' ト\u3000ヨ '])('toSearchKey maps "%s" to トヨ', (value) => {
  expect(toSearchKey(value)).toBe('トヨ');
});

test('toSearchKey ignores case and width', () => {
  expect(toSearchKey('ＮａＧＡRa')).toBe('nagara');
});

test('toSearchKey keeps % and _', () => {
  expect(toSearchKey('100%_')).toBe('100%_');
});
