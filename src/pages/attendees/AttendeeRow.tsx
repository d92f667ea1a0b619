import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { TouchableCard } from '../../components/Card';
import { Decoration } from '../../components/Decoration';
import { Icon } from '../../components/Icon';
import { Monogram } from '../../components/Monogram';
import { Text } from '../../components/Text';
import { AttendeeStatusBadge } from './AttendeeStatusBadge';

interface AttendeeRowProps {
  attendee: Schemas['ListedAttendee'];
  onPress(): void;
}

export function AttendeeRow({ attendee, onPress }: AttendeeRowProps) {
  return (
    <TouchableCard className="flex-row gap-3" onPress={onPress}>
      <Decoration>
        <Monogram name={attendee.name} shape="circle" size={44} />
      </Decoration>
      <View className="flex-1 gap-2">
        <View>
          <Text variant="label" numberOfLines={2}>
            {attendee.name}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {attendee.nameKana}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <AttendeeStatusBadge attendee={attendee} />
          <Text variant="captionBold" color="secondary" isTabular className="tracking-[0.5px]">
            {attendee.number}
          </Text>
        </View>
        {attendee.note ? (
          <View className="flex-row gap-2 rounded-icon bg-field p-2.5">
            <Icon name="question" size={18} color="secondary" />
            <Text variant="caption" color="secondary" numberOfLines={2} className="flex-1">
              {attendee.note}
            </Text>
          </View>
        ) : null}
      </View>
    </TouchableCard>
  );
}
