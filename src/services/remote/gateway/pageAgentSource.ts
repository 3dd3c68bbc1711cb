/** The form's field names end in these. Their prefix and the element ids are less well evidenced. */
export const SIGN_IN_FIELD_NAMES = {
  username: 'userNameTextBox',
  password: 'passwordTextBox',
  computerName: 'targetNodeTextBox',
} as const;

/**
 * An expression that runs inside the gateway's page and evaluates to an object with the methods of `PageAgent` in
 * PageDriver.ts. It is a string because Hermes keeps no function source in a release build. The console page's markup
 * is not public, so it finds elements by role and label only.
 */
export const PAGE_AGENT_SOURCE = String.raw`(() => {
  const FIELD_NAMES = ${JSON.stringify(SIGN_IN_FIELD_NAMES)};
  const MAX_VISIBLE_TEXT_LENGTH = 20000;
  const OVERLAP_LENGTH = 256;
  const BLOCK_ELEMENTS = new Set(['DIV', 'P', 'PRE', 'LI', 'TR']);
  const CONTENT_CHANGES = { subtree: true, childList: true, characterData: true };

  const postMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  const findFormField = (name) => document.querySelector('[name$="' + name + '"]');
  const isUsable = (element) =>
    !element.disabled &&
    element.getAttribute('aria-disabled') !== 'true' &&
    element.getClientRects().length > 0 &&
    getComputedStyle(element).visibility !== 'hidden';

  function findControl(labelPattern) {
    return [...document.querySelectorAll('button, input[type=button], input[type=submit], a, [role=button]')].find(
      (control) => labelPattern.test((control.innerText || control.value || control.title).trim()) && isUsable(control),
    );
  }

  const findCancelControl = () => findControl(/^cancel$/i);

  function findCommandField() {
    const fields = [
      ...document.querySelectorAll('textarea, input[type=text], input:not([type]), [contenteditable=true]'),
    ].filter((field) => !field.readOnly && isUsable(field));
    return fields.length === 1 ? fields[0] : fields.find((field) => field === document.activeElement);
  }

  function setFieldText(field, text) {
    field[field.isContentEditable ? 'innerText' : 'value'] = text;
    field.dispatchEvent(new Event('input', { bubbles: true }));
  }

  // As for a real key, a cancelled keydown suppresses keypress. A page that handles both would submit twice.
  function pressKey(target, key) {
    const dispatchKeyEvent = (type) =>
      target.dispatchEvent(new KeyboardEvent(type, { ...key, which: key.keyCode, bubbles: true, cancelable: true }));
    if (dispatchKeyEvent('keydown')) dispatchKeyEvent('keypress');
    dispatchKeyEvent('keyup');
  }

  // At most one wait is pending. It is tried now and after each change to the document, until it returns true.
  const pageObserver = new MutationObserver(() => retryPendingWait());
  let pendingWait = null;
  function retryPendingWait() {
    if (pendingWait && pendingWait()) cancelPendingWait();
  }
  function cancelPendingWait() {
    pendingWait = null;
    pageObserver.disconnect();
  }
  function waitUntil(attempt) {
    pendingWait = attempt;
    pageObserver.observe(document.body, { ...CONTENT_CHANGES, attributes: true });
    retryPendingWait();
  }

  function findTextNode(text) {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      if (walker.currentNode.data.includes(text)) return walker.currentNode;
    }
    return null;
  }

  // Unlike innerText, this forces no layout and yields exactly one line break for each line.
  function readText(container) {
    const parts = [];
    const endLine = () => parts.length > 0 && !parts[parts.length - 1].endsWith('\n') && parts.push('\n');
    function visitNode(node) {
      if (node.nodeType === Node.TEXT_NODE && node.data) parts.push(node.data);
      if (node.nodeName === 'BR') parts.push('\n');
      const isBlock = BLOCK_ELEMENTS.has(node.nodeName);
      if (isBlock) endLine();
      for (let child = node.firstChild; child; child = child.nextSibling) visitNode(child);
      if (isBlock) endLine();
    }
    container.childNodes.forEach(visitNode);
    return parts.join('');
  }

  function getAppendedText(previousText, currentText) {
    if (currentText.startsWith(previousText)) return currentText.slice(previousText.length);
    // The page continued its last line, or dropped its oldest lines. If it cleared itself, all of its text is new.
    const knownText = previousText.replace(/\n$/, '');
    if (currentText.startsWith(knownText)) return currentText.slice(knownText.length);
    const overlap = previousText.slice(-OVERLAP_LENGTH);
    const overlapIndex = currentText.indexOf(overlap);
    return overlapIndex < 0 ? currentText : currentText.slice(overlapIndex + overlap.length);
  }

  function streamOutput(container) {
    let previousText = readText(container);
    new MutationObserver(() => {
      const currentText = readText(container);
      const text = getAppendedText(previousText, currentText);
      previousText = currentText;
      if (text) postMessage({ type: 'output', text: text.replace(/\u00a0/g, ' ').replace(/\r\n/g, '\n') });
    }).observe(container, CONTENT_CHANGES);
  }

  let isDescribed = false;
  let submittedLine = null;
  let hasCancelControlWhenIdle = null;

  // A prompt reuses the command field and would take a line as its answer. The first line meets an idle page.
  function isPageBusy() {
    const hasCancelControl = Boolean(findCancelControl());
    hasCancelControlWhenIdle ??= hasCancelControl;
    return hasCancelControl && !hasCancelControlWhenIdle;
  }

  // With the method GET, the password would become part of a URL.
  function hasSignInForm() {
    return Object.values(FIELD_NAMES).every(findFormField) && findFormField('ButtonLogOn')?.form?.method === 'post';
  }

  // Android does not ask the app before it repeats a POST at the target of a redirect with status 307 or 308.
  function restrictFormsToOrigin() {
    const policy = { httpEquiv: 'Content-Security-Policy', content: "form-action 'self'" };
    document.head.append(Object.assign(document.createElement('meta'), policy));
    document.addEventListener('securitypolicyviolation', ({ effectiveDirective }) => {
      if (effectiveDirective === 'form-action') postMessage({ type: 'foreignForm' });
    });
  }

  return {
    describePage() {
      if (isDescribed) return;
      isDescribed = true;
      postMessage({
        type: 'page',
        fileName: location.pathname.split('/').pop(),
        visibleText: document.body ? document.body.innerText.slice(0, MAX_VISIBLE_TEXT_LENGTH) : '',
        hasSignInForm: hasSignInForm(),
      });
    },

    submitSignInForm(values) {
      const button = findFormField('ButtonLogOn');
      const targetUrl = button.hasAttribute('formaction') ? button.formAction : button.form.action;
      if (new URL(targetUrl).origin !== location.origin) return postMessage({ type: 'foreignForm', url: targetUrl });
      for (const [key, name] of Object.entries(FIELD_NAMES)) setFieldText(findFormField(name), values[key]);
      // Without this field the gateway would open its default configuration, which can have other rights.
      if (values.configurationName) setFieldText(findFormField('configurationNameTextBox'), values.configurationName);
      // With another connection type, the gateway would ignore the computer name.
      const connectionTypeField = findFormField('connectionTypeSelection');
      if (connectionTypeField) setFieldText(connectionTypeField, 'computer-name');
      restrictFormsToOrigin();
      button.click();
    },

    submitLine(line, expectedText) {
      let isSubmitted = false;
      waitUntil(() => {
        if (!isSubmitted) {
          const field = findCommandField();
          if (!field || isPageBusy()) return false;
          isSubmitted = true;
          submittedLine = line;
          setFieldText(field, line);
          pressKey(field, { key: 'Enter', code: 'Enter', keyCode: 13 });
        }
        if (expectedText === null) return true;
        if (!findTextNode(expectedText)) return false;
        postMessage({ type: 'textFound' });
        return true;
      });
    },

    withdrawLine() {
      cancelPendingWait();
      const field = findCommandField();
      if (field && (field.value ?? field.innerText) === submittedLine) setFieldText(field, '');
    },

    watchOutput(firstResult, secondResult) {
      const secondNode = findTextNode(secondResult);
      let container = findTextNode(firstResult).parentElement;
      while (!container.contains(secondNode)) container = container.parentElement;
      streamOutput(container);
    },

    insertText(text, singleLineText) {
      const field = findCommandField();
      // An input element strips line breaks, which would change what the text means.
      if (field) setFieldText(field, field.tagName === 'INPUT' ? singleLineText : text);
      postMessage({ type: 'inserted', isInserted: Boolean(field) });
    },

    cancelCommand() {
      const control = findCancelControl();
      if (!control) {
        return pressKey(document.activeElement, { key: 'q', code: 'KeyQ', keyCode: 81, ctrlKey: true });
      }
      control.click();
      waitUntil(() => {
        if (findCancelControl() || !findCommandField()) return false;
        postMessage({ type: 'cancelled' });
        return true;
      });
    },

    clickSignOut() {
      cancelPendingWait();
      findControl(/^(exit|sign out)$/i)?.click();
    },

    // Without cookies, the request touches no session and does not postpone the idle timeout.
    checkReachability(url) {
      fetch(url, { credentials: 'omit', redirect: 'manual', cache: 'no-store' }).then(
        () => postMessage({ type: 'reachability', isReachable: true }),
        () => postMessage({ type: 'reachability', isReachable: false }),
      );
    },
  };
})()`;
