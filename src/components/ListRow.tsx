import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/tokens';
import { Divider } from './Card';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with a monogram. */
  leading?: ReactNode;
  /** Short text or a badge at the row's end. With large text, it is under the subtitle. */
  value?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

const ROW_CLASS_NAME = 'min-h-[64px] flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      <Decoration>{leading ?? (icon && <IconTile icon={icon} tone={tone} />)}</Decoration>
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
        {isLargeText && <View className="items-start">{value}</View>}
      </View>
      {!isLargeText && value}
      {trailing ?? (onPress && <Icon name="chevronRight" size={16} color="secondary" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  );
}

/** A card of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-card bg-surface px-4 py-1">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
