import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Monogram } from '../../components/Monogram';
import { useChatRole } from './useChatRole';

export function CounterpartAvatar({ conversation }: { conversation: Schemas['Conversation'] }) {
  const { companyName, seekerName } = conversation;
  if (useChatRole() === 'seeker') return <Monogram name={companyName} />;
  if (seekerName) return <Monogram name={seekerName} shape="circle" />;
  return (
    <View className="h-12 w-12 items-center justify-center rounded-full bg-field">
      <Icon name="user" size={22} color="secondary" />
    </View>
  );
}
