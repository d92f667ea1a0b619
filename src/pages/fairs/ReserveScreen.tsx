import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ReserveScreen() {
  return <Screen header={<ScreenHeader title="Reserve" leading="account" />}>{null}</Screen>;
}
