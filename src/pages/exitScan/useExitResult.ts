import { useState } from 'react';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { useServices } from '../../services/services';
import { getResultSignals } from './exitResults';

/** Holds the result that staff are looking at, and plays the haptic of each new one. */
export function useExitResult() {
  const { device, queryClient } = useServices();
  const [result, setResult] = useState<Schemas['ExitResult']>();

  function showResult(newResult: Schemas['ExitResult']): void {
    setResult(newResult);
    const { haptic } = getResultSignals(newResult);
    if (haptic) device.haptics.playFeedback(haptic);
    if (newResult.result !== 'ready') void invalidateByEvents(queryClient, ['exit.changed']);
  }

  return { result, showResult, clearResult: () => setResult(undefined) };
}
