import { toHex } from '@exodus/bytes/hex.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { MAX_UNANSWERED_SIGN_INS } from '@/constants/limits';
import type { JumpHost, SignInGuard } from '@/services/remote/RemoteSession';
import { SessionError, type SessionFailure } from '@/services/remote/SessionFailure';

interface CredentialState {
  isAccepted: boolean;
  refusingServerName?: string;
  /** The sign-ins that ended without an answer. The domain may have counted each one as a failure. */
  unansweredCount: number;
  /** Resolves when the sign-in that tests the password has ended. */
  pendingTest?: Promise<void>;
}

export interface ConnectionGuard extends SignInGuard {
  /** Call it once the connection attempt has ended. `failure` is absent after a success. */
  finish(failure?: SessionFailure): void;
}

/** `CORP\ops`, `ops@corp.example` and `ops` can be one account, so the key omits the domain. It holds no password. */
export function getCredentialKey({ server, secret }: JumpHost): string {
  const accountName = server.username.toLowerCase().replace(/^.*\\|@.*$/g, '');
  return toHex(sha256(utf8ToBytes(JSON.stringify([accountName, secret]))));
}

/**
 * Keeps parallel connections from locking an account. A password goes to one server at a time until a server accepts
 * it, and to no server after one refuses it. Only a server that has answered can take the turn.
 */
export class PasswordGate {
  private readonly credentials = new Map<string, CredentialState>();

  /** Throws a SessionError, before any connection is opened, when `route` needs a password that is withheld. */
  createGuard(route: JumpHost[]): ConnectionGuard {
    for (const hop of route) {
      const failure = describeWithholding(this.getState(hop));
      const jumpServer = hop === route.at(-1) ? undefined : { id: hop.server.id, name: hop.server.name };
      if (failure) throw new SessionError({ ...failure, jumpServer });
    }

    let isFinished = false;
    let signIn: { state: CredentialState; serverName: string; endTest?: () => void } | null = null;

    function recordOutcome(failure?: SessionFailure): void {
      if (!signIn) return;
      const { state, serverName, endTest } = signIn;
      signIn = null;
      if (!failure) state.isAccepted = true;
      else if (failure.kind === 'signInRefused') state.refusingServerName ??= serverName;
      else if (failure.kind !== 'cancelled') state.unansweredCount += 1;
      endTest?.();
    }

    return {
      beforeSignIn: async (hop) => {
        if (hop.server.authMethod === 'key') return;
        const state = this.getState(hop);
        while (state.pendingTest) await state.pendingTest;
        const failure = isFinished ? { kind: 'cancelled' as const } : describeWithholding(state);
        if (failure) throw new SessionError(failure);
        signIn = { state, serverName: hop.server.name, endTest: state.isAccepted ? undefined : startTest(state) };
      },
      afterSignIn: () => recordOutcome(),
      finish(failure) {
        isFinished = true;
        recordOutcome(failure);
      },
    };
  }

  private getState(hop: JumpHost): CredentialState {
    const key = getCredentialKey(hop);
    const state = this.credentials.get(key) ?? { isAccepted: false, unansweredCount: 0 };
    this.credentials.set(key, state);
    return state;
  }
}

/** Returns the function that ends the test. */
function startTest(state: CredentialState): () => void {
  let resolveTest: () => void;
  state.pendingTest = new Promise((resolve) => (resolveTest = resolve));
  return () => {
    state.pendingTest = undefined;
    resolveTest();
  };
}

function describeWithholding(state: CredentialState): SessionFailure | null {
  if (state.refusingServerName !== undefined) {
    const detail = `${state.refusingServerName} refused the same password. Trying it again could lock the account.`;
    return { kind: 'passwordWithheld', wasRefused: true, detail };
  }
  const hasTooManyUnanswered = !state.isAccepted && state.unansweredCount >= MAX_UNANSWERED_SIGN_INS;
  return hasTooManyUnanswered ? { kind: 'passwordWithheld', wasRefused: false } : null;
}
