import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useUser } from '../../hooks/useUser';
import { useServices, type Services } from '../../services/services';

async function clearUserData({ chat, session }: Services, userId: string): Promise<void> {
  await chat.deleteLocalData(userId);
  await session.end();
}

/** Signs out without waiting for the server, so that it also works offline. */
export function useSignOut() {
  const services = useServices();
  const { id: userId } = useUser();

  return useMutation({
    async mutationFn() {
      const token = services.session.token.getValue();
      if (token) services.sessionRevoker.enqueueRevocation(token);
      await clearUserData(services, userId);
    },
  });
}

export function useAccountDeletion() {
  const { t } = useTranslation();
  const services = useServices();
  const { id: userId } = useUser();

  return useMutation({
    async mutationFn() {
      await services.http.DELETE('/me');
      await clearUserData(services, userId);
      showToast(t('account.deletion.done'));
    },
  });
}
