import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PointsScreen() {
  return <Screen header={<ScreenHeader title="Points" leading="account" />}>{null}</Screen>;
}
