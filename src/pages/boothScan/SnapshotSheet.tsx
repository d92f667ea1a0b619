import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProfileTable } from '../../components/ProfileTable';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getJapanDate, getJapanTime } from '../../i18n/japanTime';
import { useFormat } from '../../i18n/useFormat';
import { BoothHeading } from './BoothHeading';

export function useFormatSentAt(): (instant: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (instant) =>
    t('boothScan.shared.sentAt', {
      date: formatDate(getJapanDate(instant), 'withYear'),
      time: getJapanTime(instant),
    });
}

interface SnapshotSheetProps {
  interview: Schemas['Interview'];
  onClose(): void;
}

/** The profile exactly as the company of `interview` received it. */
export function SnapshotSheet({ interview, onClose }: SnapshotSheetProps) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const formatSentAt = useFormatSentAt();
  const navigation = useAppNavigation();
  const { booth, profileSnapshot, conversationId, createdAt } = interview;

  function openChat(): void {
    onClose();
    navigation.navigate('Chat', { conversationId });
  }

  return (
    <Sheet onClose={onClose}>
      <BoothHeading booth={booth} caption={formatSentAt(createdAt)} />
      <ProfileTable profile={profileSnapshot} />
      <Note icon="location" message={`${formatFairLabel(booth.fair)} · ${booth.fair.venueName}`} />
      <Button label={t('boothScan.openChat')} icon="messages" onPress={openChat} />
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
