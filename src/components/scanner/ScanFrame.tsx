import { useState } from 'react';
import { View } from 'react-native';
import { PALETTES } from '../../theme/tokens';

// The camera image is dark in both themes.
const FRAME_COLORS = {
  idle: 'rgba(255, 255, 255, 0.7)',
  success: PALETTES.dark.success,
  warning: PALETTES.dark.warning,
  danger: PALETTES.dark.danger,
};
// A smaller frame would look like a ring.
const MIN_VISIBLE_SIZE = 80;

export type FrameTone = keyof typeof FRAME_COLORS;

/** The square that shows where to hold a code. It shrinks to the height that its parent leaves. */
export function ScanFrame({ tone }: { tone: FrameTone }) {
  const [isTooSmall, setIsTooSmall] = useState(false);
  return (
    <View
      className="aspect-square max-h-[220px] flex-[20] rounded-[28px] border-[3px]"
      style={{ borderColor: isTooSmall ? 'transparent' : FRAME_COLORS[tone] }}
      onLayout={({ nativeEvent }) => setIsTooSmall(nativeEvent.layout.height < MIN_VISIBLE_SIZE)}
    />
  );
}
