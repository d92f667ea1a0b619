import type { Passkeys, PromptFailure, PromptResult } from '../../src/device/passkeys';

const FAILURES_BY_ERROR_NAME: Record<string, PromptFailure> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'already_registered',
};

function toPromptResult<Result>(prompt: Promise<Credential | null>): Promise<PromptResult<Result>> {
  return prompt.then(
    (credential) => ({ status: 'success', credential: JSON.parse(JSON.stringify(credential)) }),
    (error: Error) => ({ status: FAILURES_BY_ERROR_NAME[error.name] ?? 'failed' }),
  );
}

/** Uses the browser's WebAuthn. It reports no support in Expo Go and in jest. */
export function createPasskeysStandIn(): Passkeys {
  return {
    isSupported: () => globalThis.PublicKeyCredential?.parseCreationOptionsFromJSON !== undefined,
    createCredential(options) {
      const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
      return toPromptResult(navigator.credentials.create({ publicKey }));
    },
    getCredential(options) {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
      return toPromptResult(navigator.credentials.get({ publicKey }));
    },
  };
}
