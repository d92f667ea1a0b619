import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ChatScreen() {
  return <Screen header={<ScreenHeader title="Chat" leading="account" />}>{null}</Screen>;
}
