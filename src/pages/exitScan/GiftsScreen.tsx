import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function GiftsScreen() {
  return <Screen header={<ScreenHeader title="Gifts" leading="account" />}>{null}</Screen>;
}
