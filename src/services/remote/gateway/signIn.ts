import { SessionError, type SessionFailure } from '../SessionFailure';
import { classifyGatewayReply, type GatewayReply } from './classifyGatewayReply';
import type { PageDriver, SignInValues } from './PageDriver';

const FOREIGN_CONSOLE: SessionFailure = {
  kind: 'gatewayError',
  detail: 'The gateway opened a console without asking who you are, so it was not used. Connect again.',
};

/**
 * Resolves on the console page, and otherwise rejects with a SessionError. The password is submitted at most once,
 * because retries lock a domain account. The timeout ends when a page is handed to the user, and starts again after
 * `waitForTurn`, which rejects with a SessionError to withhold the password.
 */
export function signIn(
  driver: PageDriver,
  values: SignInValues,
  timeoutMs: number,
  waitForTurn?: () => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let hasSubmittedForm = false;
    let hasShownPage = false;
    let isSettled = false;
    let timer = startTimer();

    function startTimer(): ReturnType<typeof setTimeout> {
      return setTimeout(() => finishSignIn({ kind: 'timeout' }), timeoutMs);
    }

    function submitForm(): void {
      if (!waitForTurn) return driver.callAgent('submitSignInForm', values);
      clearTimeout(timer);
      waitForTurn().then(
        () => {
          if (isSettled) return;
          timer = startTimer();
          driver.callAgent('submitSignInForm', values);
        },
        (error: SessionError) => finishSignIn(error.failure),
      );
    }

    function finishSignIn(failure?: SessionFailure): void {
      isSettled = true;
      clearTimeout(timer);
      driver.off('reply', handleReply).off('failure', finishSignIn).off('close', handleClose);
      if (failure) reject(new SessionError(failure));
      else resolve();
    }

    function handleClose(): void {
      finishSignIn({ kind: 'cancelled' });
    }

    function handleReply(reply: GatewayReply): void {
      const classification = classifyGatewayReply(reply);
      if (classification.kind === 'failure') {
        finishSignIn(classification.failure);
      } else if (classification.kind === 'console') {
        // A console that needed no sign-in belongs to the cookie of another connection, maybe to another computer.
        finishSignIn(hasSubmittedForm || hasShownPage ? undefined : FOREIGN_CONSOLE);
      } else if (classification.kind === 'signInForm' && !hasSubmittedForm) {
        hasSubmittedForm = true;
        submitForm();
      } else {
        hasShownPage = true;
        clearTimeout(timer);
        driver.setPresentation('signIn');
      }
    }

    driver.on('reply', handleReply).on('failure', finishSignIn).on('close', handleClose);
  });
}
