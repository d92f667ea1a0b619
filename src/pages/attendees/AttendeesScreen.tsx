import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AttendeesScreen() {
  return <Screen header={<ScreenHeader title="Attendees" leading="account" />}>{null}</Screen>;
}
