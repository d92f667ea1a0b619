import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { useUser } from '../../hooks/useUser';
import { GiftWarning } from './GiftWarning';
import { useAccountDeletion } from './useSessionEnd';

const SECTIONS = [
  {
    name: 'removed',
    tone: 'danger',
    items: [
      { name: 'profile', icon: 'user' },
      { name: 'signIn', icon: 'key' },
      { name: 'reservations', icon: 'calendarRemove' },
      { name: 'points', icon: 'coin' },
    ],
  },
  {
    name: 'kept',
    tone: 'neutral',
    items: [
      { name: 'messages', icon: 'messages' },
      { name: 'ledger', icon: 'document' },
    ],
  },
] as const;

function ConsequenceList({ section }: { section: (typeof SECTIONS)[number] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t(`account.deletion.${section.name}`)} />
      <RowGroup>
        {section.items.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={section.tone}
            title={t(`account.deletion.items.${name}.title`)}
            subtitle={t(`account.deletion.items.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function DeletionSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { email } = useUser();
  const deletion = useAccountDeletion();
  return (
    <ConfirmSheet
      title={t('account.deletion.confirmTitle')}
      message={t('account.deletion.confirmMessage', { email })}
      confirmLabel={t('account.deletion.confirm')}
      cancelLabel={t('account.deletion.cancel')}
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('account.deletion.title')}
          subtitle={t('account.deletion.subtitle')}
          leading="back"
        />
      }
      offlineMessage={t('account.deletion.offline')}
    >
      <ScrollContent>
        <GiftWarning />
        {SECTIONS.map((section) => (
          <ConsequenceList key={section.name} section={section} />
        ))}
        <Button
          variant="danger"
          icon="trash"
          label={t('account.deletion.start')}
          containerClassName="mt-2"
          onPress={() => setIsConfirming(true)}
        />
      </ScrollContent>
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
