import { expect, test } from 'vitest';
import { createNormalizedTextSchema, createTextSchema, EmailSchema } from './schemas.ts';

const TextSchema = createTextSchema({ minLength: 1, maxLength: 3 });

test('trims free text and keeps its width', () => {
  expect(TextSchema.parse('\u3000Ａｱ\n')).toBe('Ａｱ');
});

test('counts a surrogate pair as one code point', () => {
  expect(TextSchema.parse('𠮷𠮷𠮷')).toBe('𠮷𠮷𠮷');
});

test.each([
  ['one code point above maxLength', 'abcd'],
  ['only white space', ' \u3000'],
  ['NUL', 'a\0'],
  ['a lone surrogate', '\ud842'],
])('rejects text with %s', (_description, value) => {
  expect(TextSchema.safeParse(value).success).toBe(false);
});

test('applies maxLength after normalizing the width', () => {
  expect(createNormalizedTextSchema({ maxLength: 2 }).parse('ｶﾞｽ')).toBe('ガス');
});

test('normalizes the case, width and surrounding spaces of an e-mail address', () => {
  expect(EmailSchema.parse(' Ｈａｒｕｋａ＠Example.com ')).toBe('haruka@example.com');
});

test('accepts consecutive dots in the local part of an e-mail address', () => {
  expect(EmailSchema.parse('haruka..m.@example.com')).toBe('haruka..m.@example.com');
});

test.each(['haruka', 'haruka@example', 'a b@example.com', 'a@example.com,b@example.com'])(
  'rejects the e-mail address "%s"',
  (value) => {
    expect(EmailSchema.safeParse(value).success).toBe(false);
  },
);
