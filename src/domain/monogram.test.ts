import { getMonogram } from './monogram';

test.each([
  ['株式会社豊川精機', '豊'],
  ['有限会社 東濃タイル', '東'],
  ['㈱美濃和紙', '美'],
  ['（株）三河電設', '三'],
  ['社会福祉法人あゆちの里', 'あ'],
  ['一般社団法人「木曽川の会」', '木'],
  ['医療法人社団清流会', '清'],
  ['The Seto Company', 'S'],
])('skips the legal form of %s', (name, expected) => {
  expect(getMonogram(name)).toBe(expected);
});

test('keeps a word that only starts with "the"', () => {
  expect(getMonogram('Thermal Works')).toBe('T');
});

test('returns a full-width lowercase letter as a standard capital', () => {
  expect(getMonogram(' ｎａｇａｒａ')).toBe('N');
});

test('keeps a character outside the basic plane whole', () => {
  expect(getMonogram('𠮷田工業')).toBe('𠮷');
});

test('uses the legal form when the name has nothing else', () => {
  expect(getMonogram('株式会社')).toBe('株');
});

test('returns an empty string for an empty name', () => {
  expect(getMonogram('')).toBe('');
});
