import { type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomMargin } from '../hooks/useBottomInset';
import { CONTENT_GAP } from '../theme/tokens';

/** The panel of main actions at the bottom of a screen. It rises with the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const bottomMargin = useBottomMargin();
  return (
    <KeyboardStickyView offset={{ opened: bottomMargin - CONTENT_GAP }}>
      <View
        className="gap-3 rounded-t-sheet bg-surface px-5 pt-3.5"
        style={{ paddingBottom: bottomMargin, boxShadow: '0 -6px 20px rgba(28, 25, 23, 0.08)' }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
