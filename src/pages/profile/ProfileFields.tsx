import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { TextField } from '../../components/TextField';
import { useToday } from '../../hooks/useServerTime';
import { ChoiceField } from './ChoiceField';
import { createBirthYearGroups, createJobTypeGroups, createPrefectureGroups } from './choiceGroups';
import { PROFILE_LIMITS, PROFILE_SECTIONS, type ProfileValues } from './profileSchema';

type FieldName = keyof ProfileValues;

interface ProfileFieldsProps {
  form: FormikProps<ProfileValues>;
  registerField(name: FieldName, view: View | null): void;
}

export function ProfileFields({ form, registerField }: ProfileFieldsProps) {
  const { t } = useTranslation();
  const currentYear = Number(useToday().slice(0, 4));
  const prefectureGroups = createPrefectureGroups(t);
  const jobTypeGroups = createJobTypeGroups(t);

  function getFieldProps(name: FieldName) {
    const error = form.submitCount > 0 ? form.getFieldMeta(name).error : undefined;
    return { label: t(`profile.fields.${name}`), error };
  }

  function getTextProps(name: 'name' | 'nameKana' | 'yearsExperience' | 'skills' | 'education') {
    return {
      ...getFieldProps(name),
      value: form.values[name],
      placeholder: t(`profile.placeholders.${name}`),
      onChangeText: form.handleChange(name),
    };
  }

  function getSingleChoiceProps(name: 'birthYear' | 'prefecture' | 'currentJobType') {
    const value = form.values[name];
    return {
      ...getFieldProps(name),
      selectedValues: value === undefined ? [] : [value],
      onChange: (values: (string | number)[]) => form.setFieldValue(name, values[0]),
    };
  }

  function getMultipleChoiceProps(name: 'desiredJobTypes' | 'desiredAreas') {
    return {
      ...getFieldProps(name),
      isMultiple: true,
      selectedValues: form.values[name],
      onChange: (values: string[]) => form.setFieldValue(name, values),
    };
  }

  const fields: Record<FieldName, ReactNode> = {
    name: <TextField {...getTextProps('name')} autoComplete="name" autoCapitalize="words" />,
    nameKana: (
      <TextField
        {...getTextProps('nameKana')}
        hint={t('profile.hints.nameKana')}
        autoComplete="off"
      />
    ),
    birthYear: (
      <ChoiceField
        {...getSingleChoiceProps('birthYear')}
        groups={createBirthYearGroups(t, currentYear)}
      />
    ),
    prefecture: <ChoiceField {...getSingleChoiceProps('prefecture')} groups={prefectureGroups} />,
    currentJobType: (
      <ChoiceField {...getSingleChoiceProps('currentJobType')} groups={jobTypeGroups} />
    ),
    yearsExperience: <TextField {...getTextProps('yearsExperience')} inputMode="numeric" />,
    skills: (
      <TextField
        {...getTextProps('skills')}
        multiline
        lengthLimit={PROFILE_LIMITS.skills.maxLength}
      />
    ),
    education: <TextField {...getTextProps('education')} isOptional />,
    desiredJobTypes: (
      <ChoiceField {...getMultipleChoiceProps('desiredJobTypes')} groups={jobTypeGroups} />
    ),
    desiredAreas: (
      <ChoiceField
        {...getMultipleChoiceProps('desiredAreas')}
        hint={t('profile.hints.desiredAreas')}
        groups={prefectureGroups}
      />
    ),
  };

  return PROFILE_SECTIONS.map(({ section, fieldNames }) => (
    <View key={section} className="gap-3">
      <SectionTitle title={t(`profile.sections.${section}`)} />
      <Card className="gap-4">
        {fieldNames.map((name) => (
          <View key={name} ref={(view) => registerField(name, view)} collapsable={false}>
            {fields[name]}
          </View>
        ))}
      </Card>
    </View>
  ));
}
