import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BlockedCompaniesScreen() {
  return (
    <Screen header={<ScreenHeader title="BlockedCompanies" leading="account" />}>{null}</Screen>
  );
}
