import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BoothScannerScreen() {
  return <Screen header={<ScreenHeader title="BoothScanner" leading="account" />}>{null}</Screen>;
}
