import { CellError, getCellText, getCompactText, type CellType } from './cellType.ts';
import {
  FAIR_FORMAT_LABELS,
  INDUSTRY_LABELS,
  JOB_TYPE_LABELS,
  PREFECTURE_LABELS,
  ROLE_LABELS,
} from './enumLabels.ts';
import { toMatchKey, type Label } from './label.ts';

export const CHOICES_SHEET_NAME: Label = { en: 'Allowed values', ja: '選択肢' };

const MAX_INLINE_CHOICE_COUNT = 3;
const TRUE_TEXTS = ['yes', 'y', 'true', '1', 'はい', '○', '◯', '〇', '✓'];
const FALSE_TEXTS = ['no', 'n', 'false', '0', 'いいえ', '×', '✕', '-'];

function describeChoices(labels: Label[]): Label {
  if (labels.length > MAX_INLINE_CHOICE_COUNT) {
    return {
      en: `One of the values on the template's sheet "${CHOICES_SHEET_NAME.en}"`,
      ja: `「${CHOICES_SHEET_NAME.ja}」シートのいずれか`,
    };
  }
  return {
    en: labels.map(({ en }) => `"${en}"`).join(' or '),
    ja: labels.map(({ ja }) => `「${ja}」`).join('または'),
  };
}

/** Accepts a value's identifier or its label in either language, with or without `affix`. */
function createChoiceCell<Value extends string>(
  labels: Record<Value, Label>,
  affix?: RegExp,
): CellType<Value> {
  const valuesByText = new Map<string, Value>();
  for (const value of Object.keys(labels) as Value[]) {
    for (const text of [value, labels[value].en, labels[value].ja]) {
      valuesByText.set(toMatchKey(text), value);
      if (affix) valuesByText.set(toMatchKey(text.replace(affix, '')), value);
    }
  }
  const hint = describeChoices(Object.values(labels));
  return {
    hint,
    parseCell(cell) {
      const value = valuesByText.get(toMatchKey(getCellText(cell)));
      if (!value) throw new CellError(`Is not an allowed value. Expected: ${hint.en}`);
      return value;
    },
  };
}

export const FAIR_FORMAT_CELL = createChoiceCell(FAIR_FORMAT_LABELS, /フェア$/);
export const ROLE_CELL = createChoiceCell(ROLE_LABELS, /^会場|者$/);
export const INDUSTRY_CELL = createChoiceCell(INDUSTRY_LABELS);
export const JOB_TYPE_CELL = createChoiceCell(JOB_TYPE_LABELS);
export const PREFECTURE_CELL = createChoiceCell(PREFECTURE_LABELS, /[都府県]$/);

export const BOOLEAN_CELL: CellType<boolean> = {
  hint: { en: '"yes" or "no"', ja: '「はい」または「いいえ」' },
  parseCell(cell) {
    const text = getCompactText(cell).toLowerCase();
    if (TRUE_TEXTS.includes(text)) return true;
    if (FALSE_TEXTS.includes(text)) return false;
    throw new CellError('Must be "yes" or "no" (はい, いいえ)');
  },
};

/** Also accepts あり and なし, which would be ambiguous under a negative header such as 転勤なし. */
export const PRESENCE_CELL: CellType<boolean> = {
  hint: { en: BOOLEAN_CELL.hint.en, ja: '「あり」または「なし」' },
  parseCell(cell) {
    const text = getCompactText(cell);
    if (/^(あり|有り?)$/.test(text)) return true;
    if (/^(なし|無し?)$/.test(text)) return false;
    return BOOLEAN_CELL.parseCell(cell);
  },
};
