import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { MessagesScreen } from '../pages/chat/MessagesScreen';
import { useUnreadMessageCount } from '../pages/chat/useUnreadMessageCount';
import { ExhibitorsScreen } from '../pages/exhibitors/ExhibitorsScreen';
import { HomeScreen } from '../pages/home/HomeScreen';
import { PointsScreen } from '../pages/points/PointsScreen';
import type { SeekerTabParams } from './paramLists';
import { createTabOptions, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<SeekerTabParams>();

function ScanButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('common.tabs.scan')}
      onPress={() => navigation.navigate('BoothScanner')}
      className="h-[62px] w-[62px] items-center justify-center rounded-full bg-primary max-[359px]:h-[52px] max-[359px]:w-[52px]"
    >
      <Icon name="scan" size={28} color="on-accent" />
    </Touchable>
  );
}

export function SeekerTabs() {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} accessory={<ScanButton />} />}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), 'home')}
      />
      <Tab.Screen
        name="Exhibitors"
        component={ExhibitorsScreen}
        options={createTabOptions(t('common.tabs.exhibitors'), 'buildings')}
      />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={createTabOptions(t('common.tabs.messages'), 'messages', unreadCount)}
      />
      <Tab.Screen
        name="Points"
        component={PointsScreen}
        options={createTabOptions(t('common.tabs.points'), 'gift')}
      />
    </Tab.Navigator>
  );
}
