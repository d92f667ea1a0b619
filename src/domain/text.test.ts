import { countCodePoints, normalizeWidth, toSearchKey } from './text';

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('𠮷田😀')).toBe(3);
});

test('countCodePoints ignores surrounding white space', () => {
  expect(countCodePoints('\u3000a b\n')).toBe(3);
});

test('normalizeWidth converts full-width ASCII and half-width kana', () => {
  expect(normalizeWidth('Ａ－１２\u3000ｶﾞｲﾄﾞ')).toBe('A-12 ガイド');
});

test('normalizeWidth keeps the kanji of names as typed', () => {
  const name = '髙﨑𠮷\uFA19';

  expect(normalizeWidth(name)).toBe(name);
});

test.each(['とよだ', 'ﾄﾖﾀﾞ', 'トヨ ダ'])('toSearchKey converts %s to katakana', (text) => {
  expect(toSearchKey(text)).toBe('トヨダ');
});

test('toSearchKey ignores the case and width of Latin letters', () => {
  expect(toSearchKey('Ｎａｇａｒａ SYSTEMS')).toBe('nagarasystems');
});

test('toSearchKey keeps % and _', () => {
  expect(toSearchKey('100%_')).toBe('100%_');
});
