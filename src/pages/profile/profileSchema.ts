import type { TFunction } from 'i18next';
import { array, number, object, string } from 'yup';
import { CONSTRAINTS, ENUM_VALUES } from '../../api/constraints';
import type { Schemas } from '../../api/types';
import { countCodePoints, normalizeWidth } from '../../domain/text';

export const PROFILE_LIMITS = CONSTRAINTS.ProfileInput;

export const PROFILE_SECTIONS = [
  { section: 'personal', fieldNames: ['name', 'nameKana', 'birthYear', 'prefecture'] },
  { section: 'career', fieldNames: ['currentJobType', 'yearsExperience', 'skills', 'education'] },
  { section: 'preferences', fieldNames: ['desiredJobTypes', 'desiredAreas'] },
] as const;

/** A profile while it is edited: typed fields are text, and a choice can still be missing. */
export type ProfileValues = ReturnType<typeof createInitialValues>;

export function createInitialValues(profile: Schemas['Profile'] | null) {
  return {
    name: profile?.name ?? '',
    nameKana: profile?.nameKana ?? '',
    birthYear: profile?.birthYear,
    prefecture: profile?.prefecture,
    currentJobType: profile?.currentJobType,
    yearsExperience: profile?.yearsExperience.toString() ?? '',
    skills: profile?.skills ?? '',
    education: profile?.education ?? '',
    desiredJobTypes: profile?.desiredJobTypes ?? [],
    desiredAreas: profile?.desiredAreas ?? [],
  };
}

function normalizeName(name = ''): string {
  return normalizeWidth(name).replace(/\s+/g, ' ').trim();
}

function parseWholeNumber(text: unknown): number {
  const digits = normalizeWidth(String(text)).trim();
  return /^[0-9]+$/.test(digits) ? Number(digits) : NaN;
}

export function createProfileSchema(t: TFunction) {
  function createTextSchema({ maxLength }: { maxLength: number }) {
    return string()
      .trim()
      .test('maxLength', t('common.tooLong', { maxLength }), (text = '') => {
        return countCodePoints(text) <= maxLength;
      });
  }

  const prefecture = string().oneOf(ENUM_VALUES.Prefecture).required(t('profile.errors.choice'));
  const jobType = string().oneOf(ENUM_VALUES.JobType).required(t('profile.errors.choice'));
  const { name, nameKana, yearsExperience, desiredJobTypes, desiredAreas } = PROFILE_LIMITS;
  const yearsMessage = t('profile.errors.yearsExperience', yearsExperience);

  return object({
    name: createTextSchema(name).transform(normalizeName).required(t('profile.errors.name')),
    nameKana: createTextSchema(nameKana)
      .transform((text) => normalizeName(text).normalize('NFC'))
      .required(t('profile.errors.nameKana'))
      .matches(new RegExp(nameKana.pattern), {
        message: t('profile.errors.nameKanaFormat'),
        excludeEmptyString: true,
      }),
    birthYear: number().required(t('profile.errors.choice')),
    prefecture,
    currentJobType: jobType,
    yearsExperience: number()
      .transform((_value, text) => parseWholeNumber(text))
      .typeError(yearsMessage)
      .required(yearsMessage)
      .max(yearsExperience.maximum, yearsMessage),
    skills: createTextSchema(PROFILE_LIMITS.skills).required(t('profile.errors.skills')),
    education: createTextSchema(PROFILE_LIMITS.education),
    desiredJobTypes: array(jobType)
      .required()
      .min(desiredJobTypes.minItems, t('profile.errors.choices')),
    desiredAreas: array(prefecture)
      .required()
      .min(desiredAreas.minItems, t('profile.errors.choices')),
  });
}
