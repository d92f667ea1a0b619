import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { CONSTRAINTS } from '../../api/constraints';
import { FailureBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { normalizeWidth } from '../../domain/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCodeRequest } from './useCodeRequest';

function normalizeEmail(email = ''): string {
  return normalizeWidth(email).trim().toLowerCase();
}

export function EmailForm() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const codeRequest = useCodeRequest();
  const form = useFormik({
    initialValues: { email: '' },
    validationSchema: object({
      email: string()
        .transform(normalizeEmail)
        .required(t('auth.emailRequired'))
        .matches(new RegExp(CONSTRAINTS.CodeRequest.email.pattern), t('auth.emailInvalid')),
    }),
    onSubmit(values) {
      if (codeRequest.isPending) return;
      const email = normalizeEmail(values.email);
      codeRequest.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
    },
  });

  return (
    <>
      <TextField
        label={t('auth.email')}
        icon="mail"
        placeholder={t('auth.emailPlaceholder')}
        value={form.values.email}
        error={form.submitCount > 0 ? form.errors.email : undefined}
        onChangeText={form.handleChange('email')}
        onSubmitEditing={form.submitForm}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <FailureBanner error={codeRequest.error} />
      <Button label={t('auth.sendCode')} isBusy={codeRequest.isPending} onPress={form.submitForm} />
    </>
  );
}
