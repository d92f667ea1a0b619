import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CompanyDetailScreen() {
  return <Screen header={<ScreenHeader title="CompanyDetail" leading="account" />}>{null}</Screen>;
}
