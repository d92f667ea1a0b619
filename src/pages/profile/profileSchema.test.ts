import { PROFILE } from '../../../test/samples';
import { createI18n } from '../../i18n/i18n';
import { createInitialValues, createProfileSchema, type ProfileValues } from './profileSchema';

async function validateValues(values: Partial<ProfileValues>) {
  const { t } = await createI18n('en');
  return createProfileSchema(t).validate({ ...createInitialValues(PROFILE), ...values });
}

test.each(['みずの はるか', 'ﾐｽﾞﾉ\u3000ﾊﾙｶ', 'ヴィクター・リー', "Sean O'Neil"])(
  'accepts the kana name "%s"',
  async (nameKana) => {
    await expect(validateValues({ nameKana })).resolves.toHaveProperty('nameKana');
  },
);

test('rejects kanji in the kana name', async () => {
  await expect(validateValues({ nameKana: '水野' })).rejects.toThrow('Use only kana');
});

test('rejects a name of only spaces', async () => {
  await expect(validateValues({ name: '\u3000 ' })).rejects.toThrow('Enter your name.');
});

test('parses full-width digits as years of experience', async () => {
  const profile = await validateValues({ yearsExperience: ' １２ ' });

  expect(profile.yearsExperience).toBe(12);
});

test.each(['', '1.5', '-1', '1e1', '71'])('rejects "%s" years of experience', async (text) => {
  await expect(validateValues({ yearsExperience: text })).rejects.toThrow('from 0 to 70');
});

test('accepts 1,000 astral code points of skills', async () => {
  const skills = '𠮷'.repeat(1000);

  await expect(validateValues({ skills })).resolves.toMatchObject({ skills });
});

test('rejects 1,001 code points of skills', async () => {
  await expect(validateValues({ skills: 'あ'.repeat(1001) })).rejects.toThrow('1000 characters');
});
