import {
  BOOLEAN_CELL,
  FAIR_FORMAT_CELL,
  INDUSTRY_CELL,
  JOB_TYPE_CELL,
  PREFECTURE_CELL,
  PRESENCE_CELL,
  ROLE_CELL,
} from './choiceCells.ts';
import { DATE_CELL, INSTANT_CELL, TIME_CELL } from './dateCells.ts';
import { createIntegerCell, PERCENT_CELL, SALARY_CELL } from './numberCells.ts';
import {
  defineOptional,
  defineReference,
  defineRequired,
  defineSheet,
  type SheetDefinition,
} from './sheetDefinition.ts';
import {
  createLineCell,
  createParagraphCell,
  EMAIL_CELL,
  GIFT_CODE_CELL,
  KANA_CELL,
  KEY_CELL,
  NAME_CELL,
} from './textCells.ts';

const MINUTES_CELL = createIntegerCell(1, 720, /(分|min)$/);
const HEADCOUNT_CELL = createIntegerCell(0, 9_999_999, /[名人]$/);
const YEAR_CELL = createIntegerCell(500, 2100, /年$/);
const SITE_COUNT_CELL = createIntegerCell(0, 99_999, /(拠点|[かヶ箇]所)$/);

const WITHDRAWN_COLUMN = defineOptional('Withdrawn', '取り下げ', BOOLEAN_CELL, false);

export const FAIRS_SHEET = defineSheet({
  name: { en: 'Fairs', ja: 'フェア' },
  table: 'fairs',
  keyColumns: ['import_key'],
  columns: {
    import_key: defineRequired('Fair key', 'フェアID', KEY_CELL),
    format: defineRequired('Format', '形式', FAIR_FORMAT_CELL),
    date: defineRequired('Date', '開催日', DATE_CELL),
    open_at: defineRequired('Opens at', '開場時刻', TIME_CELL),
    close_at: defineRequired('Closes at', '閉場時刻', TIME_CELL),
    venue_name: defineRequired('Venue name', '会場名', NAME_CELL),
    venue_address: defineRequired('Venue address', '会場住所', createLineCell(200)),
    exhibitor_publish_from: defineOptional(
      'Publish exhibitors from',
      '出展企業の公開日',
      DATE_CELL,
      null,
      {
        en: 'If empty: 14 days before the fair',
        ja: '空欄の場合は開催日の14日前',
      },
    ),
  },
});

export const SEMINARS_SHEET = defineSheet({
  name: { en: 'Seminars', ja: 'セミナー' },
  table: 'seminars',
  keyColumns: ['import_key'],
  columns: {
    import_key: defineRequired('Seminar key', 'セミナーID', KEY_CELL),
    fair_id: defineReference(FAIRS_SHEET),
    title: defineRequired('Title', 'タイトル', createLineCell(200)),
    start_at: defineRequired('Starts at', '開始時刻', TIME_CELL),
    duration_minutes: defineOptional('Minutes', '所要時間(分)', MINUTES_CELL, 45, {
      en: 'If empty: 45',
      ja: '空欄の場合は45分',
    }),
    room: defineRequired('Room', '部屋', NAME_CELL),
    is_withdrawn: WITHDRAWN_COLUMN,
  },
});

export const COMPANIES_SHEET = defineSheet({
  name: { en: 'Companies', ja: '企業' },
  table: 'companies',
  keyColumns: ['import_key'],
  columns: {
    import_key: defineRequired('Company key', '企業ID', KEY_CELL),
    name: defineRequired('Company name', '企業名', NAME_CELL),
    name_kana: defineRequired('Kana name', 'フリガナ', KANA_CELL),
    industry: defineRequired('Industry', '業種', INDUSTRY_CELL),
    hq_prefecture: defineRequired('Head office prefecture', '本社の都道府県', PREFECTURE_CELL),
    hq_city: defineOptional('Head office city', '本社の市区町村', NAME_CELL, null),
    employees: defineRequired('Employees', '従業員数', HEADCOUNT_CELL),
    summary: defineRequired('Business summary', '事業内容', createParagraphCell(2000)),
    founded_year: defineOptional('Year founded', '設立年', YEAR_CELL, null),
    local_site_count: defineOptional('Local sites', '地元の拠点数', SITE_COUNT_CELL, null),
    local_employee_percent: defineOptional(
      'Local employees (%)',
      '地元社員の割合(%)',
      PERCENT_CELL,
      null,
    ),
    has_no_relocation: defineOptional('No relocation', '転勤なし', BOOLEAN_CELL, false),
    has_return_support: defineOptional('U/I-turn support', 'U・Iターン支援', PRESENCE_CELL, false),
    local_ties: defineOptional('Local ties', '地域とのつながり', createParagraphCell(1000), null),
  },
});

export const JOB_POSTINGS_SHEET = defineSheet({
  name: { en: 'Job postings', ja: '求人' },
  table: 'job_postings',
  keyColumns: ['import_key'],
  columns: {
    import_key: defineRequired('Posting key', '求人ID', KEY_CELL),
    company_id: defineReference(COMPANIES_SHEET),
    title: defineRequired('Title', 'タイトル', createLineCell(200)),
    job_type: defineRequired('Job type', '職種', JOB_TYPE_CELL),
    prefecture: defineRequired('Prefecture', '都道府県', PREFECTURE_CELL),
    location: defineRequired('Work location', '勤務地', NAME_CELL),
    salary_min: defineOptional('Minimum salary', '年収下限', SALARY_CELL, null),
    salary_max: defineOptional('Maximum salary', '年収上限', SALARY_CELL, null),
    requirements: defineRequired('Requirements', '応募資格', createParagraphCell(2000)),
    is_withdrawn: WITHDRAWN_COLUMN,
  },
});

export const EXHIBITS_SHEET = defineSheet({
  name: { en: 'Exhibits', ja: '出展' },
  table: 'exhibits',
  keyColumns: ['fair_id', 'company_id'],
  columns: {
    fair_id: defineReference(FAIRS_SHEET),
    company_id: defineReference(COMPANIES_SHEET),
    booth_no: defineRequired('Booth', 'ブース番号', createLineCell(20)),
    published_at: defineOptional('Publish at', '公開日時', INSTANT_CELL, null, {
      en: "If empty: as soon as the fair's exhibitors are published",
      ja: '空欄の場合は出展企業の公開日から表示',
    }),
    is_withdrawn: WITHDRAWN_COLUMN,
  },
});

export const ACCOUNTS_SHEET = defineSheet({
  name: { en: 'Accounts', ja: 'アカウント' },
  table: 'users',
  keyColumns: ['email'],
  columns: {
    email: defineRequired('E-mail', 'メールアドレス', EMAIL_CELL),
    role: defineRequired('Role', '役割', ROLE_CELL),
    display_name: defineRequired('Display name', '表示名', NAME_CELL),
    company_id: {
      ...defineOptional('Company key', '企業ID', defineReference(COMPANIES_SHEET).type, null, {
        en: 'For recruiters only',
        ja: '採用担当者のみ',
      }),
      referencedSheet: COMPANIES_SHEET,
    },
    deactivated_at: defineOptional('Deactivated', '利用停止', BOOLEAN_CELL, false, {
      en: 'An import never reactivates an account',
      ja: '取り込みで利用が再開されることはありません',
    }),
  },
});

export const GIFT_BRANDS_SHEET = defineSheet({
  name: { en: 'Gift brands', ja: 'ギフトブランド' },
  table: 'gift_brands',
  keyColumns: ['import_key'],
  columns: {
    import_key: defineRequired('Brand key', 'ブランドID', KEY_CELL),
    name: defineRequired('Brand name', 'ブランド名', NAME_CELL),
    active: defineOptional('Active', '提供中', BOOLEAN_CELL, true, {
      en: 'If empty: yes',
      ja: '空欄の場合は「はい」',
    }),
  },
});

export const GIFT_CODES_SHEET = defineSheet({
  name: { en: 'Gift codes', ja: 'ギフトコード' },
  table: 'gift_codes',
  keyColumns: ['code'],
  columns: {
    brand_id: defineReference(GIFT_BRANDS_SHEET),
    code: defineRequired('Code', 'コード', GIFT_CODE_CELL),
    is_withdrawn: WITHDRAWN_COLUMN,
  },
});

export const SHEETS: SheetDefinition[] = [
  FAIRS_SHEET,
  SEMINARS_SHEET,
  COMPANIES_SHEET,
  JOB_POSTINGS_SHEET,
  EXHIBITS_SHEET,
  ACCOUNTS_SHEET,
  GIFT_BRANDS_SHEET,
  GIFT_CODES_SHEET,
];
