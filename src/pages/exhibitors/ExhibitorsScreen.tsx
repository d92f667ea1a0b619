import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ExhibitorsScreen() {
  return <Screen header={<ScreenHeader title="Exhibitors" leading="account" />}>{null}</Screen>;
}
