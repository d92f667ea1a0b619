import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toast';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useSavedCompanyChange } from './useSavedCompanies';

interface SaveButtonProps {
  company: Schemas['Company'];
  /** Undefined while the company is not saved. */
  note: string | null | undefined;
  background?: 'surface' | 'none';
}

/** The heart that saves a company at once. It asks before it removes a company with a note. */
export function SaveButton({ company, note, background }: SaveButtonProps) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  // The id, not a flag, because the list can recycle this button for another company.
  const [confirmingId, setConfirmingId] = useState<string>();
  const change = useSavedCompanyChange((error) =>
    showToast(t('exhibitors.save.failure', { reason: getFailureMessage(error) }), 'error'),
  );
  const isSaved = note !== undefined;

  function toggleSaved(): void {
    setConfirmingId(undefined);
    change.mutate({ companyId: company.id, isSaved: !isSaved });
  }

  return (
    <>
      <IconButton
        icon="heart"
        label={t('exhibitors.save.label', { name: company.name })}
        background={background}
        color={isSaved ? 'primary' : 'secondary'}
        isOn={isSaved}
        onPress={note ? () => setConfirmingId(company.id) : toggleSaved}
      />
      {isSaved && confirmingId === company.id && (
        <ConfirmSheet
          title={t('exhibitors.save.removeTitle')}
          message={t('exhibitors.save.removeMessage', { name: company.name })}
          confirmLabel={t('exhibitors.save.remove')}
          isDestructive
          onConfirm={toggleSaved}
          onClose={() => setConfirmingId(undefined)}
        />
      )}
    </>
  );
}
