import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BoothCodeScreen() {
  return <Screen header={<ScreenHeader title="BoothCode" leading="account" />}>{null}</Screen>;
}
