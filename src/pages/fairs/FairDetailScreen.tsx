import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function FairDetailScreen() {
  return <Screen header={<ScreenHeader title="FairDetail" leading="account" />}>{null}</Screen>;
}
