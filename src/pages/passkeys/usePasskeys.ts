import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useServices } from '../../services/services';

/** Registers a passkey. The mutation's data is the status with which the system's prompt ended. */
export function usePasskeyRegistration(onRegistered?: () => void) {
  const { t } = useTranslation();
  const { api, http, device, queryClient } = useServices();

  return useMutation({
    async mutationFn() {
      const { data: options } = await http.POST('/auth/passkey/register/options');
      if (!options) return 'failed';
      const result = await device.passkeys.createCredential(options);
      if (result.status !== 'success') return result.status;

      const body = { challenge: options.challenge, credential: result.credential };
      await http.POST('/auth/passkey/register/verify', { body });
      return result.status;
    },
    async onSuccess(status) {
      if (status !== 'success') return;
      await queryClient.invalidateQueries(api.queryOptions('get', '/me/passkeys'));
      device.haptics.playFeedback('success');
      showToast(t('passkeys.added'));
      onRegistered?.();
    },
  });
}

/** Signs in with a passkey. The mutation's data is the status with which the prompt ended. */
export function usePasskeySignIn() {
  const { http, device, preferences, session } = useServices();

  return useMutation({
    async mutationFn() {
      const { data: options } = await http.POST('/auth/passkey/assert/options');
      if (!options) return 'failed';
      const result = await device.passkeys.getCredential(options);
      if (result.status !== 'success') return result.status;

      const body = { challenge: options.challenge, credential: result.credential };
      const { data: signIn } = await http.POST('/auth/passkey/assert/verify', { body });
      if (!signIn) return 'failed';
      preferences.hasOfferedPasskey.setValue(true);
      await session.start(signIn);
      return result.status;
    },
  });
}
