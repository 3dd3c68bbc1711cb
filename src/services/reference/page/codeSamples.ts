import { tokenizeSource } from '@/powershell/tokenizeSource';

import { escapeHtml, stripMarkup } from './html';

const SAMPLE_PATTERN = /<pre class="sample">([\s\S]*?)<\/pre>/g;

/** Matches `PS>`, `PS C:\>`, `PS:>`, `C:\PS>` and `C:\>`. */
export const PROMPT_PATTERN = /^\s*(?:PS(?:[ :][^>\n]{0,80})?|[A-Z]:\\[^>\s]{0,80})> ?/;

/** A comment, an assignment, a command with a parameter, or a pipe into a command. */
const STATEMENT_PATTERN = /^\s*(?:# |\$[\w:.]+\s*=|[A-Z][a-z]+-[A-Z]\w+ (?:\S+ )?-[A-Za-z])|\| [A-Z][a-z]+-[A-Z]/;

/** Tells code from prose and output in help text that does not mark its code. */
export function isCodeLine(line: string): boolean {
  return PROMPT_PATTERN.test(line) || (STATEMENT_PATTERN.test(line) && !/[a-z)][.:]$/.test(line));
}

/** Coloured PowerShell code, which gets the Copy and Use in Console actions. */
export function renderCodeSample(code: string): string {
  let html = '';
  let offset = 0;
  for (const { start, end, kind } of tokenizeSource(maskPrompts(code))) {
    html += `${escapeHtml(code.slice(offset, start))}<i class="${kind}">${escapeHtml(code.slice(start, end))}</i>`;
    offset = end;
  }
  return `<pre class="sample">${html}${escapeHtml(code.slice(offset))}</pre>`;
}

export function renderPreformattedText(text: string): string {
  return `<pre>${escapeHtml(text)}</pre>`;
}

export function addSampleActions(html: string): string {
  let sampleIndex = -1;
  return html.replace(SAMPLE_PATTERN, (sampleHtml) => {
    sampleIndex += 1;
    return (
      `<div class="runnable">${sampleHtml}<div class="actions">` +
      `<a class="copy" role="button" aria-label="Copy" href="copy:${sampleIndex}"></a>` +
      `<a class="console" role="button" aria-label="Use in Console" href="console:${sampleIndex}"></a></div></div>`
    );
  });
}

/** Reads the code back from the page, so that what is inserted is what was shown, without prompts and output. */
export function getSampleCommand(html: string, sampleIndex: number): string | null {
  const sampleHtml = [...html.matchAll(SAMPLE_PATTERN)][sampleIndex]?.[1];
  return sampleHtml === undefined ? null : removePromptsAndOutput(stripMarkup(sampleHtml));
}

/** Replaces each prompt with spaces, which keeps token offsets valid and lets the command after it be coloured. */
function maskPrompts(code: string): string {
  const maskLine = (line: string): string => line.replace(PROMPT_PATTERN, (prompt) => ' '.repeat(prompt.length));
  return code.split('\n').map(maskLine).join('\n');
}

function removePromptsAndOutput(code: string): string {
  const lines = code.split('\n');
  if (!lines.some((line) => PROMPT_PATTERN.test(line))) return code;
  const commandLines: string[] = [];
  let bracketDepth = 0;
  for (const line of lines) {
    const isContinuation = bracketDepth > 0 || /(?:[|`,]|^\s*#.*)$/.test(commandLines.at(-1)?.trimEnd() ?? '');
    if (!isContinuation && !isCodeLine(line) && !line.startsWith('>>')) continue;
    const commandLine = line.replace(PROMPT_PATTERN, '').replace(/^>> ?/, '');
    bracketDepth += commandLine.split(/[({]|@["']$/).length - commandLine.split(/[)}]|^["']@/).length;
    commandLines.push(commandLine);
  }
  return commandLines.join('\n').trim();
}
