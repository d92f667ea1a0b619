import type { ReactNode, Ref } from 'react';
import { RefreshControl } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { CONTENT_GAP, SCREEN_PADDING } from '../theme/tokens';
import { Reveal } from './Reveal';

// Leaves room under the focused field for its error and for a Footer or a submit button.
const KEYBOARD_CLEARANCE = 120;

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
  onScroll?(offsetY: number): void;
  isCentered?: boolean;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The padded, scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({
  children,
  onRefresh,
  onScroll,
  isCentered = false,
  ref,
}: ScrollContentProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: isCentered ? 'center' : 'flex-start',
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: useBottomInset(),
      }}
    >
      <Reveal style={{ gap: CONTENT_GAP }}>{children}</Reveal>
    </KeyboardAwareScrollView>
  );
}
