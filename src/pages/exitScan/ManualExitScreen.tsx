import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ManualExitScreen() {
  return <Screen header={<ScreenHeader title="ManualExit" leading="account" />}>{null}</Screen>;
}
