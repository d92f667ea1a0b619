import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useIsLargeText } from './useIsLargeText';

function renderInWindow(width: number, fontScale: number): boolean {
  Dimensions.set({ window: { width, fontScale, height: 800, scale: 2 } });
  return renderHook(useIsLargeText).result.current;
}

test('the default text size is not large on the narrowest phone', () => {
  expect(renderInWindow(320, 1)).toBe(false);
});

test('200% text is large on the widest phone', () => {
  expect(renderInWindow(440, 2)).toBe(true);
});

test('130% text is large on a narrow phone', () => {
  expect(renderInWindow(320, 1.3)).toBe(true);
});

test('130% text is not large on a regular phone', () => {
  expect(renderInWindow(390, 1.3)).toBe(false);
});
