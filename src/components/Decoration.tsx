import type { ReactNode } from 'react';
import { useIsLargeText } from '../hooks/useIsLargeText';

/** An icon or monogram beside text. It is omitted when large text needs its width. */
export function Decoration({ children }: { children: ReactNode }) {
  return useIsLargeText() ? null : children;
}
