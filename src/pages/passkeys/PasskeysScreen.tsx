import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PasskeysScreen() {
  return <Screen header={<ScreenHeader title="Passkeys" leading="account" />}>{null}</Screen>;
}
