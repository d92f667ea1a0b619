import { useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

const FIELD_MARGIN = 16;

/** Scrolls to a form field. `contentRef` belongs on the view that wraps all scrolling content. */
export function useFieldScroll() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const fieldViews = useRef(new Map<string, View | null>());

  function registerField(name: string, view: View | null): void {
    fieldViews.current.set(name, view);
  }

  function scrollToField(name: string): void {
    if (!contentRef.current) return;
    fieldViews.current.get(name)?.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, y - FIELD_MARGIN) });
    });
  }

  return { scrollRef, contentRef, registerField, scrollToField };
}
