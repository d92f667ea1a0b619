import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useFormat } from '../i18n/useFormat';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SwitchableFair = Pick<Schemas['Fair'], 'id' | 'format' | 'date' | 'venueName'>;

interface FairSwitcherProps {
  fairs: SwitchableFair[];
  selectedFairId: string;
  /** The header's subtitle, which names the selected fair. */
  label: string;
  isOverlay?: boolean;
  onSelect(fairId: string): void;
}

/** A header subtitle that opens the list of fairs when there is more than one. */
export function FairSwitcher({
  fairs,
  selectedFairId,
  label,
  isOverlay = false,
  onSelect,
}: FairSwitcherProps) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const color = isOverlay ? 'white' : 'secondary';
  const subtitle = (
    <Text variant="caption" color={color} isTabular numberOfLines={2} className="shrink">
      {label}
    </Text>
  );

  if (fairs.length < 2) return subtitle;
  return (
    <>
      <Touchable
        aria-label={`${t('common.switchFair')}: ${label}`}
        onPress={() => setIsOpen(true)}
        // The padding extends the touch target over the title without moving the text. With large
        // text, the header's buttons are above it instead.
        containerClassName={`max-w-full self-start ${isLargeText ? 'min-h-[44px] justify-center' : '-mt-7 pt-7'}`}
        className="flex-row items-center gap-1"
      >
        {subtitle}
        <Icon name="chevronDown" size={14} color={color} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('common.switchFair')}
          options={fairs.map((fair) => ({
            value: fair.id,
            label: formatFairLabel(fair, 'full'),
            description: fair.venueName,
          }))}
          selectedValue={selectedFairId}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
