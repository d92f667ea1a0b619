import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ProfileEditScreen() {
  return <Screen header={<ScreenHeader title="ProfileEdit" leading="account" />}>{null}</Screen>;
}
