import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { RequestError } from '../../api/errors';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/services';
import { USER_QUERY_KEY } from '../../services/session';
import { createInitialValues, createProfileSchema, PROFILE_SECTIONS } from './profileSchema';

const FIELD_NAMES = PROFILE_SECTIONS.flatMap(({ fieldNames }) => fieldNames);

/** `onInvalidField` receives the first field that the app or the server rejects on submit. */
export function useProfileForm(onInvalidField: (name: string) => void) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const { profile } = useUser();
  const schema = createProfileSchema(t);

  const saving = api.useMutation('put', '/me/profile', {
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
      queryClient.setQueryData(USER_QUERY_KEY, user);
    },
  });

  const form = useFormik({
    initialValues: createInitialValues(profile),
    validationSchema: schema,
    onSubmit(values, { setFieldError }) {
      saving.mutate(
        { body: schema.cast(values) },
        {
          onError(error) {
            const field = error instanceof RequestError && error.fieldErrors?.[0]?.field;
            if (!field) return;
            setFieldError(field, t('common.failures.validation_failed'));
            onInvalidField(field);
          },
        },
      );
    },
  });

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    const errors = await form.validateForm();
    await form.submitForm();
    const invalidField = FIELD_NAMES.find((name) => name in errors);
    if (invalidField) onInvalidField(invalidField);
  }

  return { form, saving, submitForm };
}
