import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useServices } from '../../services/services';
import { useExitResult } from './useExitResult';

/** One scan, from the preview to its dismissal. Every Issue attempt of a scan sends the same key. */
export function useExitScan() {
  const { api, device } = useServices();
  const { result, showResult, clearResult } = useExitResult();
  const [scan, setScan] = useState<{ token: string; idempotencyKey: string }>();
  const preview = api.useMutation('post', '/exits/preview');
  const confirmation = api.useMutation('post', '/exits');

  // `reset` drops the callbacks passed to `mutate`, so a dismissed scan shows no late result.
  const callbacks = { onSuccess: showResult, onError: () => device.haptics.playFeedback('error') };

  function requestPreview(token: string): void {
    preview.mutate({ body: { token } }, callbacks);
  }

  return {
    isActive: scan !== undefined,
    result,
    previewError: preview.error,
    confirmationError: confirmation.error,
    isConfirming: confirmation.isPending,
    showResult,
    startScan(token: string) {
      setScan({ token, idempotencyKey: randomUUID() });
      requestPreview(token);
    },
    retryPreview() {
      if (scan) requestPreview(scan.token);
    },
    confirmExit() {
      if (scan) confirmation.mutate({ body: scan }, callbacks);
    },
    dismissScan() {
      setScan(undefined);
      clearResult();
      preview.reset();
      confirmation.reset();
    },
  };
}
