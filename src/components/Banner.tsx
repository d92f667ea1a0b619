import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFailureMessage } from '../hooks/useFailureMessage';
import type { IconName } from '../theme/icons';
import { TONES, type Tone } from '../theme/tokens';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
}

export function Banner({ message, icon, tone = 'warning' }: BannerProps) {
  const { color, tintClassName } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-control px-3.5 py-3 ${tintClassName}`}
    >
      <Decoration>
        <Icon name={icon} size={20} color={color} />
      </Decoration>
      <Text variant="captionBold" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** Describes a failed mutation, and renders nothing while `error` is null. */
export function FailureBanner({ error }: { error: unknown }) {
  const getFailureMessage = useFailureMessage();
  if (!error) return null;
  return <Banner tone="danger" icon="warning" message={getFailureMessage(error)} />;
}

/** A quiet explanation with an icon, such as a privacy note. */
export function Note({ message, icon = 'shield' }: { message: string; icon?: IconName }) {
  return (
    <View className="flex-row items-center gap-3 px-1">
      <Decoration>
        <Icon name={icon} size={22} color="secondary" />
      </Decoration>
      <Text variant="caption" color="secondary" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
