import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ExitScannerScreen() {
  return <Screen header={<ScreenHeader title="ExitScanner" leading="account" />}>{null}</Screen>;
}
