import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getJapanTime } from '../../i18n/japanTime';
import type { ColorName } from '../../theme/tokens';
import type { TimelineRow } from './timeline';

const OWN_STYLE = {
  className: 'border-solid border-primary bg-primary',
  color: 'on-accent',
} as const;

const BUBBLE_STYLES: Record<TimelineRow['status'], { className: string; color: ColorName }> = {
  received: { className: 'border-solid border-surface bg-surface', color: 'foreground' },
  sending: OWN_STYLE,
  sent: OWN_STYLE,
  read: OWN_STYLE,
  unsent: { className: 'border-dashed border-primary bg-primary-tint', color: 'foreground' },
  refused: { className: 'border-dashed border-danger bg-danger-tint', color: 'foreground' },
};

function MessageCaption({ row: { status, senderName, time } }: { row: TimelineRow }) {
  const { t } = useTranslation();
  const isStored = status === 'received' || status === 'sent' || status === 'read';
  const color = status === 'refused' ? 'danger' : 'secondary';
  const parts = [
    senderName,
    status !== 'received' && t(`chat.status.${status}`),
    isStored && getJapanTime(time),
  ];
  return (
    <View className="max-w-full flex-row items-center gap-1 px-2">
      {!isStored && (
        <Icon name={status === 'refused' ? 'warning' : 'clock'} size={14} color={color} />
      )}
      <Text variant="caption" color={color} className="shrink">
        {parts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

export function MessageBubble({ row }: { row: TimelineRow }) {
  const { className, color } = BUBBLE_STYLES[row.status];
  // The margins adjust chat-ui's fixed 16 points below each row and at the right of an own row.
  const sideClassName = row.status === 'received' ? 'items-start' : 'mr-1 items-end';
  return (
    <View
      testID="message-bubble"
      className={`gap-1 ${sideClassName} ${row.hasCaption ? '-mb-1' : '-mb-3'}`}
    >
      <View className={`max-w-full rounded-[20px] border px-3.5 py-2.5 ${className}`}>
        <Text color={color}>{row.body}</Text>
      </View>
      {row.hasCaption && <MessageCaption row={row} />}
    </View>
  );
}
