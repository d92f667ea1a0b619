import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../api/errors';

/** Returns the function that describes a failed request in the user's language. */
export function useFailureMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`common.failures.${getFailureCode(error)}`);
}
