import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Banner, Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmationFailure } from '../../components/ConfirmationFailure';
import { ProfileTable } from '../../components/ProfileTable';
import { Sheet } from '../../components/Sheet';
import { INTERVIEW_POINTS } from '../../domain/points';
import { BoothHeading } from './BoothHeading';

interface ConsentSheetProps {
  consent: Schemas['InterviewConsent'];
  isSending: boolean;
  error: unknown;
  onConfirm(): void;
  onEditProfile(): void;
  onClose(): void;
}

export function ConsentSheet({
  consent: { booth, profile, revealsEarlierMessages, unblocksCompany },
  isSending,
  error,
  onConfirm,
  onEditProfile,
  onClose,
}: ConsentSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet onClose={onClose}>
      <BoothHeading booth={booth} caption={t('boothScan.consent.recipient')} />
      <ProfileTable profile={profile} />
      {revealsEarlierMessages && (
        <Banner icon="messages" message={t('boothScan.consent.revealsEarlierMessages')} />
      )}
      {unblocksCompany && <Banner icon="block" message={t('boothScan.consent.unblocksCompany')} />}
      <Note message={t('boothScan.consent.privacy')} />
      <ConfirmationFailure error={error} unconfirmedMessage={t('boothScan.consent.unconfirmed')} />
      <Button
        label={t('boothScan.consent.confirm', { points: INTERVIEW_POINTS })}
        isBusy={isSending}
        onPress={onConfirm}
      />
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('boothScan.consent.editProfile')}
          variant="secondary"
          icon="edit"
          containerClassName="grow"
          isDisabled={isSending}
          onPress={onEditProfile}
        />
        <Button
          label={t('common.notNow')}
          variant="secondary"
          containerClassName="grow"
          isDisabled={isSending}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
