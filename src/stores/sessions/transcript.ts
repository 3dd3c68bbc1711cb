import { findSecrets } from '@/powershell/masking/findSecrets';
import { maskSecrets, SECRET_MASK } from '@/powershell/maskSecrets';

import type { OutputLine, SessionOutput } from './SessionOutput';

/** Replacing a shorter value wherever it occurs would garble the output, and reveal the value by doing so. */
const MIN_ECHOED_SECRET_LENGTH = 3;

/**
 * The output of one command as the server wrote it, without colours and without its leading blank lines. An error can
 * quote its command, so secrets are masked in errors. Other output is data that the user asked for, and stays exact.
 */
export function formatBlockOutput(output: SessionOutput, blockId: number): string {
  const lines = output.lines.filter(
    (line) => line.blockId === blockId && line.kind !== 'input' && line.kind !== 'footer',
  );
  const secrets = lines.some(({ kind }) => kind === 'error') ? listEchoedSecrets(output, []) : [];
  return mergeContinuations(lines)
    .map(({ kind, text }) => (kind === 'error' ? replaceSecrets(text, secrets) : text))
    .join('\n')
    .replace(/^\n+/, '');
}

/**
 * The commands and output of one block, or of the whole session. Secrets are masked in the commands, and wherever the
 * output repeats them, as an error does when it quotes its line. `otherSecrets` are masked too.
 */
export function formatTranscript(output: SessionOutput, blockId?: number, otherSecrets: string[] = []): string {
  const lines = output.lines
    .filter((line) => blockId === undefined || line.blockId === blockId)
    .map((line) => (line.kind === 'input' ? { ...line, text: `PS> ${maskSecrets(line.text)}` } : line));
  const transcript = mergeContinuations(lines).map(({ text }) => text);
  return replaceSecrets(transcript.join('\n').trimEnd(), listEchoedSecrets(output, otherSecrets));
}

function mergeContinuations(rows: OutputLine[]): Pick<OutputLine, 'kind' | 'text'>[] {
  const lines: Pick<OutputLine, 'kind' | 'text'>[] = [];
  for (const { kind, text, isContinuation } of rows) {
    const continuedLine = isContinuation ? lines.at(-1) : undefined;
    if (continuedLine) continuedLine.text += text;
    else lines.push({ kind, text });
  }
  return lines;
}

function replaceSecrets(text: string, secrets: string[]): string {
  return secrets.reduce((maskedText, secret) => maskedText.replaceAll(secret, SECRET_MASK), text);
}

/** Returns the values that `maskSecrets` would mask in `source`, without their quotes. */
export function listSourceSecrets(source: string): string[] {
  return findSecrets(source).map(({ start, end }) => source.slice(start, end).replace(/^['"‘’“”]|['"‘’“”]$/g, ''));
}

/** Longest first, so that a secret that contains another is masked whole. */
function listEchoedSecrets({ blocks }: SessionOutput, otherSecrets: string[]): string[] {
  const secrets = [...blocks.values()].flatMap(({ command }) => listSourceSecrets(command));
  return [...new Set([...secrets, ...otherSecrets])]
    .filter((secret) => secret.length >= MIN_ECHOED_SECRET_LENGTH)
    .sort((first, second) => second.length - first.length);
}
