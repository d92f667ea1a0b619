import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomMargin } from '../hooks/useBottomInset';
import { CONTENT_GAP } from '../theme/tokens';

// With large text, an error and a button can be taller than the room under the header.
const MAX_HEIGHT_FRACTION = 1 / 3;

/** The surface of a `Footer`, for a screen that avoids the keyboard as a whole. */
export function FooterPanel({ children }: { children: ReactNode }) {
  return (
    <View
      className="gap-3 rounded-t-sheet bg-surface px-5 pt-3.5"
      style={{ paddingBottom: useBottomMargin(), boxShadow: '0 -6px 20px rgba(28, 25, 23, 0.08)' }}
    >
      {children}
    </View>
  );
}

/** The panel of main actions at the bottom of a screen. It rises with the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <KeyboardStickyView offset={{ opened: useBottomMargin() - CONTENT_GAP }}>
      <FooterPanel>
        <ScrollView
          ref={scrollRef}
          // The button is last, and stays visible when an error appears above it.
          onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={{ flexGrow: 0, maxHeight: height * MAX_HEIGHT_FRACTION }}
          contentContainerStyle={{ gap: CONTENT_GAP }}
        >
          {children}
        </ScrollView>
      </FooterPanel>
    </KeyboardStickyView>
  );
}
