import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function NotificationSettingsScreen() {
  return (
    <Screen header={<ScreenHeader title="NotificationSettings" leading="account" />}>{null}</Screen>
  );
}
