import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function HomeScreen() {
  return <Screen header={<ScreenHeader title="Home" leading="account" />}>{null}</Screen>;
}
