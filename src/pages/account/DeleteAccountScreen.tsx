import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function DeleteAccountScreen() {
  return <Screen header={<ScreenHeader title="DeleteAccount" leading="account" />}>{null}</Screen>;
}
