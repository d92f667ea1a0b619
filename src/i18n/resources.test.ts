import { getStrings } from './resources';

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

// A singular form such as "One more company" may spell out its count.
function listPlaceholders(language) {
  return flattenStrings(getStrings(language)).map(([key, text]) => ({
    key,
    placeholders: [...new Set(text.match(/{{(?!count}})\w+/g))].sort(),
  }));
}

test('both languages have the same keys and placeholders', () => {
  const japanese = listPlaceholders('ja');

  expect(japanese).toEqual(expect.arrayContaining(listPlaceholders('en')));
});

test('no Japanese string is an untranslated English sentence', () => {
  const untranslated = flattenStrings(getStrings('ja')).filter(([, text]) =>
    /^[ -~]*[a-z]{2} [a-z]{2}[ -~]*$/.test(text),
  );

  expect(untranslated).toEqual([]);
});
