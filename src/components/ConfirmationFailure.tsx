import { isTransientFailure } from '../api/errors';
import { Banner, FailureBanner } from './Banner';

interface ConfirmationFailureProps {
  error: unknown;
  /** Shown when the request may have succeeded. It says that repeating it is safe. */
  unconfirmedMessage: string;
}

/** Describes the failure of an idempotent request, and renders nothing while `error` is null. */
export function ConfirmationFailure({ error, unconfirmedMessage }: ConfirmationFailureProps) {
  if (error && isTransientFailure(error)) {
    return <Banner icon="offline" message={unconfirmedMessage} />;
  }
  return <FailureBanner error={error} />;
}
