import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ReceptionScreen() {
  return <Screen header={<ScreenHeader title="Reception" leading="account" />}>{null}</Screen>;
}
