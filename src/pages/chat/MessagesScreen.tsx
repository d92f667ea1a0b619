import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MessagesScreen() {
  return <Screen header={<ScreenHeader title="Messages" leading="account" />}>{null}</Screen>;
}
