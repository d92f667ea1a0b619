import * as NativePasskeys from 'react-native-passkeys';
import type { Schemas } from '../api/types';

/** Why the system's prompt ended without a credential. */
export type PromptFailure = 'cancelled' | 'no_credential' | 'already_registered' | 'failed';

export type PromptResult<Credential> =
  { status: 'success'; credential: Credential } | { status: PromptFailure };

export interface Passkeys {
  isSupported(): boolean;
  createCredential(
    options: Schemas['PasskeyCreationOptions'],
  ): Promise<PromptResult<Schemas['PasskeyRegistration']['credential']>>;
  getCredential(
    options: Schemas['PasskeyRequestOptions'],
  ): Promise<PromptResult<Schemas['PasskeyAssertion']['credential']>>;
}

/** The library names the cause in `code` on iOS and in `message` on Android. */
function classifyFailure({ code, message }: Error & { code?: string }): PromptFailure {
  if (code === 'ERR_USER_CANCELLED') return 'cancelled';
  if (/UserCancelled|NotAllowedError|AbortError/.test(message)) return 'cancelled';
  if (message.includes('NoCredentials')) return 'no_credential';
  if (message.includes('InvalidStateError')) return 'already_registered';
  return 'failed';
}

function toPromptResult<Credential>(
  prompt: Promise<Credential | null>,
): Promise<PromptResult<Credential>> {
  return prompt.then(
    (credential) => (credential ? { status: 'success', credential } : { status: 'failed' }),
    (error) => ({ status: classifyFailure(error) }),
  );
}

export function createNativePasskeys(): Passkeys {
  return {
    isSupported: NativePasskeys.isSupported,
    createCredential: (options) => toPromptResult(NativePasskeys.create(options)),
    getCredential: (options) => toPromptResult(NativePasskeys.get(options)),
  };
}
