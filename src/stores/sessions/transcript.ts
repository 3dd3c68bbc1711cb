import { findSecrets } from '@/powershell/masking/findSecrets';
import { maskSecrets, SECRET_MASK } from '@/powershell/maskSecrets';

import type { OutputLine, SessionOutput } from './SessionOutput';

/** Replacing a shorter value wherever it occurs would garble the output, and reveal the value by doing so. */
const MIN_ECHOED_SECRET_LENGTH = 3;

/** The output of one command as the server wrote it, without colours and without its leading blank lines. */
export function formatBlockOutput(output: SessionOutput, blockId: number): string {
  const lines = output.lines.filter(
    (line) => line.blockId === blockId && line.kind !== 'input' && line.kind !== 'footer',
  );
  return joinLines(lines).replace(/^\n+/, '');
}

/**
 * The commands and output of one block, or of the whole session. Secrets are masked in the commands, and wherever the
 * output repeats them, as an error does when it quotes its line. `otherSecrets` are masked too.
 */
export function formatTranscript(output: SessionOutput, blockId?: number, otherSecrets: string[] = []): string {
  const lines = output.lines
    .filter((line) => blockId === undefined || line.blockId === blockId)
    .map((line) => (line.kind === 'input' ? { ...line, text: `PS> ${maskSecrets(line.text)}` } : line));
  let transcript = joinLines(lines).trimEnd();
  for (const secret of listEchoedSecrets(output, otherSecrets)) transcript = transcript.replaceAll(secret, SECRET_MASK);
  return transcript;
}

function joinLines(lines: OutputLine[]): string {
  return lines.map(({ text, isContinuation }, index) => (index === 0 || isContinuation ? text : `\n${text}`)).join('');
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
