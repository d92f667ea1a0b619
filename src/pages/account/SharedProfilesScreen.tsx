import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SharedProfilesScreen() {
  return <Screen header={<ScreenHeader title="SharedProfiles" leading="account" />}>{null}</Screen>;
}
