import { useEffect } from 'react';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../services/services';
import { markExhibitMet } from '../exhibitors/useExhibits';

type Receipt = Schemas['InterviewReceipt'];
export type ScanRefusal = Exclude<Schemas['InterviewResult'], Receipt>;

function isRefusal(
  outcome: Schemas['InterviewPreview'] | Schemas['InterviewResult'],
): outcome is ScanRefusal {
  return outcome.result !== 'ok' && outcome.result !== 'already_interviewed';
}

/** The two requests of a booth scan: the preview, and the confirmation that sends the profile. */
export function useBoothScan(onUnlock: (receipt: Receipt) => void) {
  const services = useServices();
  const { api, device, queryClient } = services;
  const navigation = useAppNavigation();
  const preview = api.useMutation('post', '/interviews/preview');
  const confirmation = api.useMutation('post', '/interviews', {
    onSuccess(response) {
      if (!isRefusal(response)) markExhibitMet(services, response.booth);
    },
    // A request without a response may still have created the interview.
    onError: () => void invalidateByEvents(queryClient, ['exhibits.changed']),
    onSettled: () =>
      void invalidateByEvents(queryClient, ['points.changed', 'conversation.unlocked']),
  });
  const token = (preview.variables ?? confirmation.variables)?.body.token;
  const outcome = confirmation.data ?? preview.data;
  const onError = () => device.haptics.playFeedback('error');

  function handlePreview(response: Schemas['InterviewPreview']): void {
    if (response.result === 'already_interviewed') {
      navigation.replace('Chat', { conversationId: response.conversationId });
    } else if (isRefusal(response)) {
      device.haptics.playFeedback('warning');
    }
  }

  function handleConfirmation(response: Schemas['InterviewResult']): void {
    device.haptics.playFeedback(isRefusal(response) ? 'warning' : 'success');
    if (!isRefusal(response)) onUnlock(response);
  }

  function previewCode(text: string): void {
    confirmation.reset();
    preview.mutate({ body: { token: text } }, { onSuccess: handlePreview, onError });
  }

  function repeatPreview(): void {
    if (token !== undefined) previewCode(token);
  }

  function sendProfile(): void {
    if (token === undefined) return;
    confirmation.mutate({ body: { token } }, { onSuccess: handleConfirmation, onError });
  }

  function dismissOutcome(): void {
    preview.reset();
    // A request in flight cannot be withdrawn, so its outcome must still be shown.
    if (!confirmation.isPending) confirmation.reset();
  }

  // The outcome is outdated after a visit to the profile form or to the check-in code.
  useEffect(() => navigation.addListener('focus', repeatPreview));

  return {
    consent: !confirmation.data && preview.data?.result === 'ok' ? preview.data : undefined,
    refusal: outcome && isRefusal(outcome) ? outcome : undefined,
    error: preview.error ?? confirmation.error,
    isPending: preview.isPending || confirmation.isPending,
    previewCode,
    repeatPreview,
    sendProfile,
    dismissOutcome,
  };
}
