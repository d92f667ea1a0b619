import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { BoothCodeScreen } from '../pages/boothCode/BoothCodeScreen';
import { CandidatesScreen } from '../pages/candidates/CandidatesScreen';
import { MessagesScreen } from '../pages/chat/MessagesScreen';
import { useUnreadMessageCount } from '../pages/chat/useUnreadMessageCount';
import type { RecruiterTabParams } from './paramLists';
import { createTabOptions, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<RecruiterTabParams>();

export function RecruiterTabs() {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="BoothCode"
        component={BoothCodeScreen}
        options={createTabOptions(t('common.tabs.boothCode'), 'qrCode')}
      />
      <Tab.Screen
        name="Candidates"
        component={CandidatesScreen}
        options={createTabOptions(t('common.tabs.candidates'), 'users')}
      />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={createTabOptions(t('common.tabs.messages'), 'messages', unreadCount)}
      />
    </Tab.Navigator>
  );
}
