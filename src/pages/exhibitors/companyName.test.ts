import { shortenCompanyName } from './companyName';

test.each([
  ['株式会社 豊川精機製作所', '豊川精機製作所'],
  ['長良システムズ株式会社', '長良システムズ'],
  ['Kisogawa Precision', 'Kisogawa Precision'],
  ['株式会社', '株式会社'],
])('shortens %s to %s', (name, expectedName) => {
  expect(shortenCompanyName(name)).toBe(expectedName);
});
