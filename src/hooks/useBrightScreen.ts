import { useEffect } from 'react';
import { useServices } from '../services/services';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Keeps the screen awake and at maximum brightness while the calling component is visible. */
export function useBrightScreen(): void {
  const { display } = useServices().device;
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return;
    const restoreBrightness = display.maximizeBrightness();
    const allowSleep = display.keepAwake();
    return () => {
      restoreBrightness();
      allowSleep();
    };
  }, [display, isVisible]);
}
