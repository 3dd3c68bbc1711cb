import { SessionError, type SessionFailure } from '../SessionFailure';
import { classifyGatewayReply, type GatewayReply } from './classifyGatewayReply';
import type { PageDriver, SignInValues } from './PageDriver';

const FOREIGN_CONSOLE: SessionFailure = {
  kind: 'gatewayError',
  detail: 'The gateway opened a console without asking who you are, so it was not used. Connect again.',
};

/**
 * Resolves on the console page, and otherwise rejects with a SessionError. The password is submitted at most once,
 * because retries lock a domain account. The timeout ends when a page is handed to the user.
 */
export function signIn(driver: PageDriver, values: SignInValues, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    let hasSubmittedForm = false;
    let hasShownPage = false;
    const timer = setTimeout(() => settle({ kind: 'timeout' }), timeoutMs);

    function settle(failure?: SessionFailure): void {
      clearTimeout(timer);
      driver.off('reply', handleReply).off('failure', settle).off('close', handleClose);
      if (failure) reject(new SessionError(failure));
      else resolve();
    }

    function handleClose(): void {
      settle({ kind: 'cancelled' });
    }

    function handleReply(reply: GatewayReply): void {
      const classification = classifyGatewayReply(reply);
      if (classification.kind === 'failure') {
        settle(classification.failure);
      } else if (classification.kind === 'console') {
        // A console that needed no sign-in belongs to the cookie of another connection, maybe to another computer.
        settle(hasSubmittedForm || hasShownPage ? undefined : FOREIGN_CONSOLE);
      } else if (classification.kind === 'signInForm' && !hasSubmittedForm) {
        hasSubmittedForm = true;
        driver.callAgent('submitSignInForm', values);
      } else {
        hasShownPage = true;
        clearTimeout(timer);
        driver.setPresentation('signIn');
      }
    }

    driver.on('reply', handleReply).on('failure', settle).on('close', handleClose);
  });
}
