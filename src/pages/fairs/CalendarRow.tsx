import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Schemas } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { getJapanInstant } from '../../i18n/japanTime';
import { useServices } from '../../services/services';

export function CalendarRow({ fair }: { fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  const { calendar } = useServices().device;
  const dialog = useMutation({
    mutationFn: () =>
      calendar.addEvent({
        // Calendars are often shared with colleagues, so the title does not mention changing jobs.
        title: t('fairs.calendar.eventTitle'),
        location: `${fair.venueName} ${fair.venueAddress}`,
        startDate: getJapanInstant(fair.date, fair.openAt),
        endDate: getJapanInstant(fair.date, fair.closeAt),
      }),
    onSuccess(result) {
      if (result === 'saved') showToast(t('fairs.calendar.saved'));
    },
    onError: () => showToast(t('fairs.calendar.failed'), 'error'),
  });

  function openDialog(): void {
    if (!dialog.isPending) dialog.mutate();
  }

  function openSettings(): void {
    dialog.reset();
    void Linking.openSettings();
  }

  return (
    <>
      <ListRow
        icon="calendarAdd"
        tone="success"
        title={t('fairs.calendar.action')}
        subtitle={t('fairs.calendar.hint')}
        onPress={openDialog}
      />
      {dialog.data === 'denied' && (
        <ConfirmSheet
          title={t('fairs.calendar.deniedTitle')}
          message={t('fairs.calendar.deniedMessage')}
          confirmLabel={t('common.openSettings')}
          cancelLabel={t('common.notNow')}
          onConfirm={openSettings}
          onClose={dialog.reset}
        />
      )}
    </>
  );
}
