import { ENUM_VALUES } from '../../api/constraints';
import { createI18n } from '../../i18n/i18n';
import {
  createBirthYearGroups,
  createJobTypeGroups,
  createPrefectureGroups,
  type ChoiceGroup,
} from './choiceGroups';

function listValues<Value>(groups: ChoiceGroup<Value>[]): Value[] {
  return groups.flatMap(({ choices }) => choices.map(({ value }) => value));
}

test('offers every prefecture in JIS order', async () => {
  const { t } = await createI18n('en');

  expect(listValues(createPrefectureGroups(t))).toEqual(ENUM_VALUES.Prefecture);
});

test('offers every job type', async () => {
  const { t } = await createI18n('en');

  expect(listValues(createJobTypeGroups(t))).toEqual(ENUM_VALUES.JobType);
});

test('offers the birth years of ages 15 to 90', async () => {
  const { t } = await createI18n('en');

  const years = listValues(createBirthYearGroups(t, 2027));

  expect([Math.min(...years), Math.max(...years), years.length]).toEqual([1937, 2012, 76]);
});
