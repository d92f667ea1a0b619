import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { countCodePoints } from '../domain/text';
import { useFormat } from '../i18n/useFormat';
import type { IconName } from '../theme/icons';
import { useTheme } from '../theme/ThemeProvider';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

/** An unframed text input in the theme's colours, which also works inside a `Sheet`. */
export function BareTextInput({ style, ...props }: TextInputProps) {
  const { colors } = useTheme();
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      style={[
        {
          flex: 1,
          minWidth: 0,
          padding: 0,
          fontSize: 16,
          color: colors.foreground,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}

export function LengthCounter({ value, limit }: { value: string; limit: number }) {
  const { formatNumber } = useFormat();
  const length = countCodePoints(value);
  return (
    <Text variant="caption" color={length > limit ? 'danger' : 'secondary'} isTabular>
      {`${formatNumber(length)} / ${formatNumber(limit)}`}
    </Text>
  );
}

// maxLength is left out: truncating while the user types breaks Japanese IME composition.
interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength'> {
  value: string;
  icon?: IconName;
  /** Shows a counter against this number of code points. */
  lengthLimit?: number;
}

export function TextField({
  label,
  error,
  hint,
  isOptional,
  icon,
  lengthLimit,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'border-primary' : 'border-field';
  const sizeStyle = inputProps.multiline
    ? ({ minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' } as const)
    : { minHeight: 49 };

  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      isOptional={isOptional}
      counter={lengthLimit && <LengthCounter value={inputProps.value} limit={lengthLimit} />}
    >
      <View
        className={`flex-row items-center gap-2.5 rounded-control border-[1.5px] bg-field px-3.5 ${error ? 'border-danger' : restingBorder}`}
      >
        {icon && <Icon name={icon} color="secondary" />}
        <BareTextInput
          aria-label={label}
          style={[sizeStyle, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
    </Field>
  );
}
