import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CheckInCodeScreen() {
  return <Screen header={<ScreenHeader title="CheckInCode" leading="account" />}>{null}</Screen>;
}
