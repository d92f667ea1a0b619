import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Schemas } from '../api/types';
import { AccountScreen } from '../pages/account/AccountScreen';
import { BlockedCompaniesScreen } from '../pages/account/BlockedCompaniesScreen';
import { DeleteAccountScreen } from '../pages/account/DeleteAccountScreen';
import { SharedProfilesScreen } from '../pages/account/SharedProfilesScreen';
import { SignInCodeScreen } from '../pages/auth/SignInCodeScreen';
import { WelcomeScreen } from '../pages/auth/WelcomeScreen';
import { BoothScannerScreen } from '../pages/boothScan/BoothScannerScreen';
import { CandidateDetailScreen } from '../pages/candidates/CandidateDetailScreen';
import { ChatScreen } from '../pages/chat/ChatScreen';
import { CheckInCodeScreen } from '../pages/checkIn/CheckInCodeScreen';
import { CompanyDetailScreen } from '../pages/exhibitors/CompanyDetailScreen';
import { ManualExitScreen } from '../pages/exitScan/ManualExitScreen';
import { FairDetailScreen } from '../pages/fairs/FairDetailScreen';
import { ReserveScreen } from '../pages/fairs/ReserveScreen';
import { NotificationSettingsScreen } from '../pages/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../pages/notifications/NotificationsScreen';
import { PasskeysScreen } from '../pages/passkeys/PasskeysScreen';
import { ExitScreen } from '../pages/points/ExitScreen';
import { ProfileEditScreen } from '../pages/profile/ProfileEditScreen';
import { ProfileSetupScreen } from '../pages/profile/ProfileSetupScreen';
import type { RootStackParams } from './paramLists';
import { RecruiterTabs } from './RecruiterTabs';
import { SeekerTabs } from './SeekerTabs';
import { StaffTabs } from './StaffTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

const SIGNED_OUT_SCREENS = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

const SCREENS_BY_ROLE = {
  seeker: (
    <>
      <Stack.Screen name="SeekerTabs" component={SeekerTabs} />
      <Stack.Screen name="FairDetail" component={FairDetailScreen} />
      <Stack.Screen name="Reserve" component={ReserveScreen} />
      <Stack.Screen name="CheckInCode" component={CheckInCodeScreen} />
      <Stack.Screen name="CompanyDetail" component={CompanyDetailScreen} />
      <Stack.Screen name="BoothScanner" component={BoothScannerScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="Exit" component={ExitScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
      <Stack.Screen name="SharedProfiles" component={SharedProfilesScreen} />
      <Stack.Screen name="BlockedCompanies" component={BlockedCompaniesScreen} />
    </>
  ),
  staff: (
    <>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      <Stack.Screen name="ManualExit" component={ManualExitScreen} />
    </>
  ),
  recruiter: (
    <>
      <Stack.Screen name="RecruiterTabs" component={RecruiterTabs} />
      <Stack.Screen name="CandidateDetail" component={CandidateDetailScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
    </>
  ),
};

function getSignedInScreens({ role, profile }: Schemas['User']) {
  const needsProfile = role === 'seeker' && profile === null;
  return (
    <>
      {needsProfile ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        SCREENS_BY_ROLE[role]
      )}
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      {role === 'seeker' && <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />}
    </>
  );
}

export function RootStack({ user }: { user: Schemas['User'] | null }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {user ? getSignedInScreens(user) : SIGNED_OUT_SCREENS}
    </Stack.Navigator>
  );
}
