import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ExitScreen() {
  return <Screen header={<ScreenHeader title="Exit" leading="account" />}>{null}</Screen>;
}
