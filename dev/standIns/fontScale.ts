import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web keeps the scaling props out of the DOM, so they are read from React's tree. */
function getMaxMultiplier(element: Element): number {
  const [, hostFiber] = Object.entries(element).find(([key]) => /^__reactFiber/.test(key)) ?? [];
  for (let fiber: Fiber | null = hostFiber; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/**
 * Emulates a phone's text size setting: multiplies font sizes and line heights by `fontScale`, and
 * reports it in `Dimensions`. Chromium applies text-size-adjust only while it emulates a mobile device.
 */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    // react-native-web gives every Text and TextInput a dir attribute.
    document.body.querySelectorAll<HTMLElement>('[dir]').forEach((element) => {
      const multiplier = Math.min(fontScale, getMaxMultiplier(element));
      element.style.setProperty('text-size-adjust', `${multiplier * 100}%`);
    });
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
}
