import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Decoration } from '../../components/Decoration';
import { Monogram } from '../../components/Monogram';
import { Text } from '../../components/Text';
import { getJapanTime } from '../../i18n/japanTime';
import { AttendeeStatusBadge } from './AttendeeStatusBadge';

interface AttendeeSummaryProps {
  attendee: Schemas['Attendee'];
  actions: Schemas['CheckInAction'][];
}

export function AttendeeSummary({ attendee, actions }: AttendeeSummaryProps) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Decoration>
          <Monogram name={attendee.name} shape="circle" size={56} />
        </Decoration>
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {attendee.name}
          </Text>
          <Text color="secondary">{attendee.nameKana}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <AttendeeStatusBadge attendee={attendee} />
        <Badge icon="ticket" label={`${t('checkIn.reservationNumber')} ${attendee.number}`} />
      </View>
      {attendee.note ? (
        <View className="gap-1 rounded-control bg-field p-3.5">
          <Text variant="captionBold" color="secondary">
            {t('attendees.question')}
          </Text>
          <Text>{attendee.note}</Text>
        </View>
      ) : null}
      {actions.length > 0 && (
        <View className="gap-1.5 rounded-control bg-field p-3.5">
          <Text variant="captionBold" color="secondary">
            {t('attendees.history')}
          </Text>
          {actions.map(({ action, staffName, createdAt }, index) => (
            <View key={index} accessible className="flex-row gap-3">
              <Text variant="caption" className="flex-1">
                {t(`attendees.actions.${action}`, { staffName })}
              </Text>
              <Text variant="caption" color="secondary" isTabular>
                {getJapanTime(createdAt)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
