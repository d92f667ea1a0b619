import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AttendeesScreen } from '../pages/attendees/AttendeesScreen';
import { ExitScannerScreen } from '../pages/exitScan/ExitScannerScreen';
import { GiftsScreen } from '../pages/exitScan/GiftsScreen';
import { usePendingRedemptionCount } from '../pages/exitScan/usePendingRedemptionCount';
import { ReceptionScreen } from '../pages/reception/ReceptionScreen';
import type { StaffTabParams } from './paramLists';
import { createTabOptions, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<StaffTabParams>();

export function StaffTabs() {
  const { t } = useTranslation();
  const pendingCount = usePendingRedemptionCount();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Reception"
        component={ReceptionScreen}
        options={createTabOptions(t('common.tabs.reception'), 'scan')}
      />
      <Tab.Screen
        name="Attendees"
        component={AttendeesScreen}
        options={createTabOptions(t('common.tabs.attendees'), 'people')}
      />
      <Tab.Screen
        name="ExitScanner"
        component={ExitScannerScreen}
        options={createTabOptions(t('common.tabs.exit'), 'exit')}
      />
      <Tab.Screen
        name="Gifts"
        component={GiftsScreen}
        options={createTabOptions(t('common.tabs.gifts'), 'gift', pendingCount)}
      />
    </Tab.Navigator>
  );
}
