import { useMutation } from '@tanstack/react-query';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/services';

/** Asks the server to mail a sign-in code in the app's language. */
export function useCodeRequest() {
  const { http } = useServices();
  const { language } = useFormat();
  return useMutation({
    mutationFn: (email: string) => http.POST('/auth/code/request', { body: { email, language } }),
  });
}
