/**
 * The field names, their default values and the quoted fragments of each message are those observed on real gateways.
 * The layout, the rest of each sentence and the saved-sessions form are invented.
 */
export const FIELD_PREFIX = 'ctl00$MainContent$';

export const SIGN_IN_MESSAGES = {
  wrongPassword: 'Sign-in failed. Check your user name and password.',
  unauthorized: 'An authorization failure occurred. No rule allows this connection.',
  denied: 'Access to the destination computer has been denied.',
  sessionLimit: 'You have reached the maximum allowed number of sessions.',
  offline: 'The gateway cannot establish a connection to the destination computer.',
  localized: 'Die Anmeldung ist fehlgeschlagen.',
} as const;

const DEFAULT_FIELD_VALUES = {
  connectionTypeSelection: 'computer-name',
  connectionUriTextBox: '',
  altUserNameTextBox: '',
  altPasswordTextBox: '',
  configurationNameTextBox: 'Microsoft.PowerShell',
  authenticationTypeSelection: '0',
  useSslSelection: '0',
  portTextBox: '5985',
  applicationNameTextBox: 'WSMAN',
  allowRedirectionSelection: '0',
  advancedPanelShowLabel: 'true',
};

export function renderPage(body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Mock gateway</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  body { margin: 12px; font: 14px sans-serif; background: #fff; color: #111 }
  label { display: block; margin: 8px 0 } label input { display: block; padding: 6px }
  button, input[type=submit], input[type=button] { min-height: 36px; padding: 0 12px }
  .message { color: #b00020 }
</style>${body}</html>`;
}

function renderForm(viewState: string, content: string, action = ''): string {
  return renderPage(`<h3>Mock gateway</h3><form method="post" ${action && `action="${action}"`}>
<input type="hidden" name="__EVENTTARGET"><input type="hidden" name="__EVENTARGUMENT">
<input type="hidden" name="__VIEWSTATE" value="${viewState}">
<input type="hidden" name="__VIEWSTATEGENERATOR" value="00000000">
<input type="hidden" name="__EVENTVALIDATION" value="${viewState}">${content}</form>`);
}

export function renderSignInPage(viewState: string, message = '', action = ''): string {
  const optionalFields = Object.entries(DEFAULT_FIELD_VALUES)
    .map(([name, value]) => `<input name="${FIELD_PREFIX}${name}" value="${value}">`)
    .join('');
  return renderForm(
    viewState,
    `<p class="message">${message}</p>
<p hidden>${SIGN_IN_MESSAGES.wrongPassword}</p>
<label>User name <input name="${FIELD_PREFIX}userNameTextBox"></label>
<label>Password <input name="${FIELD_PREFIX}passwordTextBox" type="password"></label>
<label>Computer name <input name="${FIELD_PREFIX}targetNodeTextBox"></label>
<div hidden>${optionalFields}</div>
<input type="submit" name="${FIELD_PREFIX}ButtonLogOn" value="Sign In">`,
    action,
  );
}

export function renderSavedSessionsPage(viewState: string): string {
  return renderForm(
    viewState,
    `<p>The following disconnected sessions are available on this computer.</p>
<label><input type="radio" checked style="display: inline"> Session 1, saved an hour ago</label>
<input type="submit" name="inventedChoice" value="Reconnect">
<input type="submit" name="inventedChoice" value="New Session">`,
  );
}
