import { renderPage } from './signInPages';

/**
 * INVENTED. The markup and the requests of a real gateway's console are not public. These pages differ from each other
 * on purpose, so that the app can depend on no id, event or layout. They prove nothing about a real gateway.
 *
 * - `blocks`: a textarea that submits on keydown, an element for each line, and Cancel and Exit buttons.
 * - `transcript`: an input that submits on keypress, one text that is rewritten and trimmed, Ctrl+Q and Sign out.
 * - `manual`: Enter does nothing, so the app's self-test fails.
 */
export type ConsoleVariant = 'blocks' | 'transcript' | 'manual';

/** Expects `field`, `appendText(text)` and `setBusy(isBusy)`. Only TerminateSession is a real gateway's URL. */
const CLIENT_SCRIPT = String.raw`
  const post = (path, body) => fetch(path, { method: 'POST', body });
  let isSecret = false;
  function submitField() {
    if (!isSecret) appendText('PS> ' + field.value + '\n');
    post('invented/input', field.value);
    field.value = '';
    setBusy(true);
  }
  async function signOut() {
    await post('console.aspx/TerminateSession');
    location.href = 'logon.aspx';
  }
  (async function pollEvents() {
    const response = await post('invented/events');
    if (!response.ok) return signOut();
    for (const { type, text } of await response.json()) {
      if (type === 'exit') return signOut();
      if (type === 'output') { appendText(text); continue; }
      isSecret = type === 'secretPrompt';
      field.style.webkitTextSecurity = isSecret ? 'disc' : 'none';
      setBusy(false, type !== 'ready');
    }
    pollEvents();
  })();`;

const STYLE = `<style>
  body { display: flex; flex-direction: column; gap: 8px; box-sizing: border-box; height: 100vh; margin: 0; padding: 8px }
  main { flex: 1; display: flex; flex-direction: column-reverse; overflow: auto; padding: 8px; background: #012456; color: #eee }
  main, textarea, input { font: 12px monospace } textarea, input[type=text] { padding: 8px } pre { margin: 0 }
</style><small>Invented console page of the mock gateway</small>`;

function renderBlocksPage(isEnterHandled: boolean): string {
  return String.raw`<main tabindex="0"><div id="lines"></div></main>
<textarea id="field" rows="2" aria-label="Command"></textarea>
<div><button id="submit">Submit</button> <button id="cancel" disabled>Cancel</button> <button id="exit">Exit</button></div>
<script>
  const [lines, field, submit, cancel, exit] = ['lines', 'field', 'submit', 'cancel', 'exit'].map((id) => document.getElementById(id));
  let partialLine = '';
  function appendText(text) {
    const completeLines = (partialLine + text).split('\n');
    partialLine = completeLines.pop();
    for (const line of completeLines) {
      const element = lines.appendChild(document.createElement('div'));
      element.append(line ? line.replaceAll(' ', '\u00a0') : document.createElement('br'));
    }
  }
  function setBusy(isBusy, isPrompting) {
    field.disabled = submit.disabled = isBusy;
    cancel.disabled = !isBusy && !isPrompting;
  }
  field.onkeydown = (event) => {
    if (${isEnterHandled} && event.keyCode === 13 && !event.shiftKey) { event.preventDefault(); submitField(); }
  };
  submit.onclick = () => submitField();
  cancel.onclick = () => post('invented/cancel');
  exit.onclick = () => signOut();
  ${CLIENT_SCRIPT}
</script>`;
}

function renderTranscriptPage(): string {
  return String.raw`<main tabindex="0"><pre></pre></main>
<input type="text" aria-label="Command"><input type="button" value="Sign out" onclick="signOut()">
<script>
  const MAX_TRANSCRIPT_LENGTH = 200000;
  const transcript = document.querySelector('pre');
  const field = document.querySelector('input');
  function appendText(text) {
    transcript.textContent = transcript.textContent.slice(-MAX_TRANSCRIPT_LENGTH) + text;
  }
  function setBusy(isBusy) { field.readOnly = isBusy; }
  document.addEventListener('keypress', (event) => { if (event.which === 13 && !field.readOnly) submitField(); });
  document.addEventListener('keydown', (event) => { if (event.ctrlKey && event.keyCode === 81) post('invented/cancel'); });
  ${CLIENT_SCRIPT}
</script>`;
}

export function renderConsolePage(variant: ConsoleVariant): string {
  return renderPage(
    STYLE + (variant === 'transcript' ? renderTranscriptPage() : renderBlocksPage(variant === 'blocks')),
  );
}
