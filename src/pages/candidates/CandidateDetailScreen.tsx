import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CandidateDetailScreen() {
  return (
    <Screen header={<ScreenHeader title="CandidateDetail" leading="account" />}>{null}</Screen>
  );
}
