import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AccountScreen() {
  return <Screen header={<ScreenHeader title="Account" leading="account" />}>{null}</Screen>;
}
