import { useEffect } from 'react';
import { useServices } from '../services/services';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Prevents the screen from sleeping while the calling component is visible. */
export function useKeepAwake(): void {
  const { display } = useServices().device;
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? display.keepAwake() : undefined), [display, isVisible]);
}
