import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import type { FeaturedAction } from '../../components/FeaturedCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFairStage } from './fairStage';

/** Returns the seeker's next step at `fair`, or undefined if there is none. */
export function useStageAction(fair: Schemas['Fair']): FeaturedAction | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { fairId: fair.id };

  switch (useFairStage(fair)) {
    case 'reserve':
      return {
        label: t('fairs.actions.reserve'),
        icon: 'ticket',
        onPress: () => navigation.navigate('Reserve', params),
      };
    case 'countdown':
    case 'checkIn':
      return {
        label: t('fairs.actions.checkInCode'),
        icon: 'qrCode',
        onPress: () => navigation.navigate('CheckInCode', params),
      };
    case 'scanBooths':
      return {
        label: t('fairs.actions.scanBooths'),
        icon: 'scan',
        onPress: () => navigation.navigate('BoothScanner'),
      };
    case 'collectGifts':
      return {
        label: t('fairs.actions.collectGifts'),
        icon: 'gift',
        onPress: () => navigation.navigate('Exit', params),
      };
    case 'finished':
      return {
        label: t('fairs.actions.openMessages'),
        icon: 'messages',
        onPress: () => navigation.navigate('SeekerTabs', { screen: 'Messages' }, { pop: true }),
      };
    case 'unavailable':
    case 'cancelled':
      return undefined;
  }
}
