import type { z } from 'zod';
import { convertHiraganaToKatakana } from '../../text/normalize.ts';
import { createNormalizedTextSchema, createTextSchema, EmailSchema } from '../../text/schemas.ts';
import { CellError, getCellText, getCompactText, type CellType } from './cellType.ts';

const KeySchema = createNormalizedTextSchema({ minLength: 1, maxLength: 100 }).toLowerCase();
const GiftCodeSchema = createTextSchema({ maxLength: 500 });

function parseText(schema: z.ZodType<string>, text: string): string {
  const result = schema.safeParse(text);
  if (!result.success) throw new CellError(result.error.issues[0]?.message);
  return result.data;
}

function describeLength(maxLength: number) {
  return { en: `Up to ${maxLength} characters`, ja: `${maxLength}文字以内` };
}

/** A short value on one line, such as a name. */
export function createLineCell(maxLength: number): CellType<string> {
  const schema = createNormalizedTextSchema({ maxLength });
  return {
    hint: describeLength(maxLength),
    isTextFormatted: true,
    parseCell: (cell) => parseText(schema, getCellText(cell).replace(/\s+/g, ' ')),
  };
}

export function createParagraphCell(maxLength: number): CellType<string> {
  const schema = createTextSchema({ maxLength });
  return {
    hint: describeLength(maxLength),
    parseCell: (cell) => parseText(schema, getCellText(cell).replace(/\r\n?/g, '\n')),
  };
}

export const NAME_CELL = createLineCell(100);

export const KANA_CELL: CellType<string> = {
  hint: { en: 'The reading, in katakana or hiragana', ja: 'カタカナまたはひらがな' },
  parseCell(cell) {
    const text = NAME_CELL.parseCell(cell);
    if (/\p{Script=Han}/u.test(text)) {
      throw new CellError('Must be the reading in katakana or hiragana, without kanji');
    }
    return convertHiraganaToKatakana(text);
  },
};

export const KEY_CELL: CellType<string> = {
  hint: {
    en: 'Your own identifier of the row. Do not change it after the first import',
    ja: '任意の管理番号。取り込み後は変更しないでください',
  },
  isTextFormatted: true,
  parseCell: (cell) => parseText(KeySchema, getCompactText(cell)),
};

export const EMAIL_CELL: CellType<string> = {
  hint: { en: 'The address used to sign in', ja: 'ログインに使うアドレス' },
  parseCell: (cell) => parseText(EmailSchema, getCellText(cell)),
};

export const GIFT_CODE_CELL: CellType<string> = {
  hint: {
    en: 'The code or its URL. The cell must be formatted as text',
    ja: 'コードまたはURL。セルの書式は「文字列」にしてください',
  },
  isTextFormatted: true,
  isSecret: true,
  parseCell(cell) {
    if (typeof cell !== 'string') {
      throw new CellError(
        'Excel stored this code as a number, which drops leading zeros and digits past the 15th. ' +
          'Format the column as text and paste the codes again from their source',
      );
    }
    return parseText(GiftCodeSchema, cell);
  },
};
