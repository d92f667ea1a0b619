import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CandidatesScreen() {
  return <Screen header={<ScreenHeader title="Candidates" leading="account" />}>{null}</Screen>;
}
