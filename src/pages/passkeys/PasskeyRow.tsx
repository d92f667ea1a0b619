import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/services';

function RemovalSheet({ passkeyId, onClose }: { passkeyId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const removal = api.useMutation('delete', '/me/passkeys/{passkeyId}', {
    async onSettled(_data, error) {
      // not_found means that another phone, or an attempt whose response was lost, removed it.
      if (error && getFailureCode(error) !== 'not_found') return;
      await queryClient.invalidateQueries(api.queryOptions('get', '/me/passkeys'));
      showToast(t('passkeys.removal.done'));
      onClose();
    },
  });

  return (
    <ConfirmSheet
      title={t('passkeys.removal.title')}
      message={t('passkeys.removal.message')}
      confirmLabel={t('passkeys.removal.confirm')}
      isDestructive
      isBusy={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate({ params: { path: { passkeyId } } })}
      onClose={onClose}
    />
  );
}

export function PasskeyRow({ passkey }: { passkey: Schemas['Passkey'] }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const today = useToday();
  const [isRemoving, setIsRemoving] = useState(false);

  const name = passkey.providerName ?? t('passkeys.defaultName');
  const creation = t('passkeys.createdAt', { time: formatTimestamp(passkey.createdAt, today) });
  const lastUse = passkey.lastUsedAt
    ? t('passkeys.lastUsedAt', { time: formatTimestamp(passkey.lastUsedAt, today) })
    : t('passkeys.neverUsed');

  return (
    <>
      <ListRow
        icon="key"
        title={name}
        subtitle={`${creation}\n${lastUse}`}
        trailing={
          <IconButton
            icon="trash"
            background="field"
            color="danger"
            label={t('passkeys.removal.label', { name })}
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      {isRemoving && <RemovalSheet passkeyId={passkey.id} onClose={() => setIsRemoving(false)} />}
    </>
  );
}
