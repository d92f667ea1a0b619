import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/services';
import { useSignOut } from './useSessionEnd';

export function SignOutRow() {
  const { t } = useTranslation();
  const { chat } = useServices();
  const user = useUser();
  const signOut = useSignOut();
  const [confirmation, setConfirmation] = useState<{ unsentCount: number }>();

  async function openConfirmation(): Promise<void> {
    setConfirmation({ unsentCount: await chat.countUnsentMessages(user.id) });
  }

  const count = confirmation?.unsentCount ?? 0;
  return (
    <>
      <ListRow
        icon="exit"
        tone="neutral"
        title={t('account.signOut.label')}
        onPress={openConfirmation}
      />
      {confirmation && (
        <ConfirmSheet
          title={
            count > 0 ? t('account.signOut.unsentTitle', { count }) : t('account.signOut.title')
          }
          message={t(count > 0 ? 'account.signOut.unsentMessage' : 'account.signOut.message')}
          confirmLabel={t(count > 0 ? 'account.signOut.unsentConfirm' : 'account.signOut.confirm')}
          isDestructive={count > 0}
          isBusy={signOut.isPending}
          error={signOut.error}
          onConfirm={signOut.mutate}
          onClose={() => setConfirmation(undefined)}
        />
      )}
    </>
  );
}
