import { View } from 'react-native';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
  onClose(): void;
}

/** A single choice. Choosing an option closes the sheet. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" className="gap-1">
        {options.map(({ value, label, description }) => (
          <OptionRow
            key={value}
            label={label}
            description={description}
            isSelected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
