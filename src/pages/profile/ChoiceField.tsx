import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field, type FieldProps } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/useFormat';
import type { ChoiceGroup } from './choiceGroups';

interface ChoiceProps<Value> {
  label: string;
  groups: ChoiceGroup<Value>[];
  selectedValues: Value[];
  isMultiple?: boolean;
  onChange(values: Value[]): void;
}

function ChoiceSheet<Value extends string | number>({
  label,
  groups,
  selectedValues,
  isMultiple = false,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose(): void }) {
  const { t } = useTranslation();

  function selectValue(value: Value): void {
    if (!isMultiple) {
      onChange([value]);
      onClose();
    } else if (selectedValues.includes(value)) {
      onChange(selectedValues.filter((selectedValue) => selectedValue !== value));
    } else {
      onChange([...selectedValues, value]);
    }
  }

  return (
    <Sheet title={label} onClose={onClose}>
      {isMultiple && (
        <View className="-mt-2 flex-row items-center gap-3">
          <Text variant="caption" color="secondary" aria-live="polite" className="flex-1">
            {t('profile.selectionCount', { selectedCount: selectedValues.length })}
          </Text>
          <Button label={t('common.done')} isCompact onPress={onClose} />
        </View>
      )}
      {groups.map(({ title, choices }) => (
        <View key={title} className="gap-1 rounded-control bg-field px-3 pb-2 pt-3">
          <Text role="heading" variant="captionBold" color="secondary">
            {title}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {choices.map((choice) => (
              <Chip
                key={choice.value}
                label={choice.label}
                role={isMultiple ? 'checkbox' : 'radio'}
                isSelected={selectedValues.includes(choice.value)}
                onPress={() => selectValue(choice.value)}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

/** A form field that shows its selection and opens a sheet of grouped choices. */
export function ChoiceField<Value extends string | number>({
  error,
  hint,
  ...choiceProps
}: FieldProps & ChoiceProps<Value>) {
  const { label, groups, selectedValues } = choiceProps;
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const choices = groups.flatMap((group) => group.choices);
  const selectedLabels = selectedValues.map(
    (value) => choices.find((choice) => choice.value === value)?.label ?? String(value),
  );
  const text = formatList(selectedLabels) || t('common.choose');

  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        className={`min-h-[52px] flex-row items-center gap-2.5 rounded-control border-[1.5px] bg-field px-3.5 py-2.5 ${error ? 'border-danger' : 'border-field'}`}
      >
        <Text color={selectedValues.length > 0 ? 'foreground' : 'secondary'} className="flex-1">
          {text}
        </Text>
        <Icon name="chevronDown" size={16} color="secondary" />
      </Touchable>
      {isOpen && <ChoiceSheet {...choiceProps} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
