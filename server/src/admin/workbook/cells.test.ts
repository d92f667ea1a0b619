import { describe, expect, test } from 'vitest';
import { BOOLEAN_CELL, FAIR_FORMAT_CELL, PREFECTURE_CELL, ROLE_CELL } from './choiceCells.ts';
import { DATE_CELL, INSTANT_CELL, TIME_CELL } from './dateCells.ts';
import { createIntegerCell, PERCENT_CELL, SALARY_CELL } from './numberCells.ts';
import { COMPANIES_SHEET } from './sheets.ts';
import { GIFT_CODE_CELL, KANA_CELL, KEY_CELL, NAME_CELL } from './textCells.ts';

describe('dates', () => {
  test.for([
    new Date('2027-01-23T00:00:00Z'),
    '2027-01-23',
    '2027/1/23',
    '2027.01.23',
    '2027年1月23日',
    '２０２７年１月２３日（土）',
    '2027年1月23日 土曜日',
    '2027年1月23日㈯',
    '令和9年1月23日',
    'R9.1.23',
    20270123,
  ])('reads %s', (cell) => {
    expect(DATE_CELL.parseCell(cell)).toBe('2027-01-23');
  });

  test.for(['01/02/2027', '27/1/23'])('refuses %s as ambiguous', (cell) => {
    expect(() => DATE_CELL.parseCell(cell)).toThrow('ambiguous');
  });

  test.for(['2027/2/30', '1月23日', '2027/1/234', 46410, true])('refuses %s', (cell) => {
    expect(() => DATE_CELL.parseCell(cell)).toThrow('date');
  });

  test.for(['2027/1/23〜24', '2027年1月23日・24日'])('refuses the range %s as no date', (cell) => {
    expect(() => DATE_CELL.parseCell(cell)).toThrow('Must be one date');
  });

  test.for([
    new Date('2027-01-09T10:00:00Z'),
    '2027/1/9 10:00',
    '2027年1月9日(土) 10時',
    '2027年1月9日 午前10時',
  ])('reads %s as an instant in Japan time', (cell) => {
    expect(INSTANT_CELL.parseCell(cell)).toEqual(new Date('2027-01-09T10:00:00+09:00'));
  });
});

describe('times', () => {
  test.for([
    new Date('1899-12-30T13:29:59.999Z'),
    '13:30',
    '13:30:00',
    '１３：３０',
    '13時30分',
    '午後1時半',
    '1:30 PM',
  ])('reads %s', (cell) => {
    expect(TIME_CELL.parseCell(cell)).toBe('13:30:00');
  });

  test.for(['25:00', '13:60', 13.3, new Date('2027-01-23T00:00:00Z')])('refuses %s', (cell) => {
    expect(() => TIME_CELL.parseCell(cell)).toThrow('time of day');
  });
});

describe('numbers', () => {
  test.for([4_000_000, '4,000,000', '￥４，０００，０００', '4000000円', '400万', '４００万円'])(
    'reads the salary %s',
    (cell) => {
      expect(SALARY_CELL.parseCell(cell)).toBe(4_000_000);
    },
  );

  test.for([400, '400', '25万'])('refuses the salary %s, whose unit is unclear', (cell) => {
    expect(() => SALARY_CELL.parseCell(cell)).toThrow('monthly or in units of 10,000 yen');
  });

  test("reads a formula's result as Excel shows it, without its floating-point error", () => {
    expect(SALARY_CELL.parseCell(4_400_000 * 1.1)).toBe(4_840_000);
  });

  test.for(['応相談', '400万〜600万'])('refuses the salary %s with a valid example', (cell) => {
    expect(() => SALARY_CELL.parseCell(cell)).toThrow('4,000,000 or 400万');
  });

  test("refuses text as a count with the column's range", () => {
    expect(() => createIntegerCell(1, 720, /分$/).parseCell('1時間')).toThrow('from 1 to 720');
  });

  test('reads a whole number with its unit', () => {
    expect(createIntegerCell(0, 9999, /名$/).parseCell('１，２００名')).toBe(1200);
  });

  test.for(['1.000', '1,20', 1.5, '-3', 10_000])('refuses %s as a count up to 9999', (cell) => {
    expect(() => createIntegerCell(0, 9999, /名$/).parseCell(cell)).toThrow('Must be');
  });

  test.for([85, '85%', '８５％', 0.85])('reads the percentage %s', (cell) => {
    expect(PERCENT_CELL.parseCell(cell)).toBe(85);
  });

  test('refuses the number 1 as a percentage', () => {
    expect(() => PERCENT_CELL.parseCell(1)).toThrow('1% or 100%');
  });
});

describe('choices', () => {
  test.for([
    ['愛知県', 'aichi'],
    ['愛知', 'aichi'],
    ['Aichi', 'aichi'],
    ['ＡＩＣＨＩ', 'aichi'],
    ['京都', 'kyoto'],
    ['東京', 'tokyo'],
    ['北海道', 'hokkaido'],
  ] as const)('reads the prefecture %s', ([cell, expected]) => {
    expect(PREFECTURE_CELL.parseCell(cell)).toBe(expected);
  });

  test.for(['engineer', 'Engineer fair', 'エンジニア', 'ｴﾝｼﾞﾆｱﾌｪｱ'])(
    'reads the format %s',
    (cell) => {
      expect(FAIR_FORMAT_CELL.parseCell(cell)).toBe('engineer');
    },
  );

  test('refuses the role seeker', () => {
    expect(() => ROLE_CELL.parseCell('seeker')).toThrow('"Venue staff" or "Recruiter"');
  });

  test.for([true, 1, 'Yes', 'はい', '○'])('reads %s as yes', (cell) => {
    expect(BOOLEAN_CELL.parseCell(cell)).toBe(true);
  });

  test('reads なし as no for U/I-turn support', () => {
    expect(COMPANIES_SHEET.columns.has_return_support.type.parseCell('なし')).toBe(false);
  });

  test('refuses なし under the header 転勤なし, where it can mean either', () => {
    const { type } = COMPANIES_SHEET.columns.has_no_relocation;

    expect(() => type.parseCell('なし')).toThrow('"yes" or "no"');
  });
});

describe('text', () => {
  test('a key ignores case, width and spaces', () => {
    expect(KEY_CELL.parseCell('Ｃ-１ ')).toBe('c-1');
  });

  test('a name keeps its variant kanji', () => {
    expect(NAME_CELL.parseCell('髙﨑𠮷田工業')).toBe('髙﨑𠮷田工業');
  });

  test('a kana name becomes full-width katakana', () => {
    expect(KANA_CELL.parseCell('きそｶﾞﾜ')).toBe('キソガワ');
  });

  test("refuses kanji as a kana name, which Excel's PHONETIC returns for pasted text", () => {
    expect(() => KANA_CELL.parseCell('木曽川セイミツ')).toThrow('without kanji');
  });

  test('a kana name may contain Latin letters and digits', () => {
    expect(KANA_CELL.parseCell('KSてっく21')).toBe('KSテック21');
  });

  test('refuses text that Excel converted to a date', () => {
    expect(() => NAME_CELL.parseCell(new Date('2027-01-02'))).toThrow('stored this as a date');
  });

  test('a gift code keeps every character', () => {
    expect(GIFT_CODE_CELL.parseCell('007 aB-Ｃ')).toBe('007 aB-Ｃ');
  });

  test('refuses a gift code that Excel stored as a number', () => {
    expect(() => GIFT_CODE_CELL.parseCell(1234567890123450)).toThrow('drops leading zeros');
  });
});
