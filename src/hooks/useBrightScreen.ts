import { useEffect } from 'react';
import { useServices } from '../services/services';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useKeepAwake } from './useKeepAwake';

/** Keeps the screen awake and at maximum brightness while the calling component is visible. */
export function useBrightScreen(): void {
  const { display } = useServices().device;
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? display.maximizeBrightness() : undefined), [display, isVisible]);
  useKeepAwake();
}
