import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ProfileSetupScreen() {
  return <Screen header={<ScreenHeader title="ProfileSetup" leading="account" />}>{null}</Screen>;
}
