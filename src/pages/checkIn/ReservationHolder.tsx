import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useUserName } from '../../hooks/useUser';

/** The name and number by which reception finds the seeker when there is no code to scan. */
export function ReservationHolder({ reservationNumber }: { reservationNumber: string }) {
  const { t } = useTranslation();
  return (
    <View accessible className="items-center gap-0.5">
      <Text variant="heading" className="text-center">
        {useUserName()}
      </Text>
      <View className="flex-row flex-wrap items-baseline justify-center gap-x-1.5">
        <Text variant="caption" color="secondary">
          {t('checkIn.reservationNumber')}
        </Text>
        <Text variant="label" isTabular className="tracking-[1px]">
          {reservationNumber}
        </Text>
      </View>
    </View>
  );
}
