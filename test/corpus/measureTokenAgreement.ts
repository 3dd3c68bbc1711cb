import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { tokenizeSource } from '@/powershell/tokenizeSource';

const MEASURED_CLASSES = new Set(['keyword', 'command', 'variable', 'string', 'comment']);

type ExpectedToken = [start: number, end: number, tokenClass: string];

interface ClassifiedSource {
  source: string;
  tokens: ExpectedToken[];
}

interface TokenAgreement {
  sourceCount: number;
  tokenCount: number;
  plainWordCount: number;
  /** The share of keyword, command, variable, string and comment tokens whose every character has that kind. */
  agreement: number;
  /** The share of plain words with a character of one of those kinds. */
  falseColouring: number;
  mismatches: string[];
}

/** Compares `tokenizeSource` with PowerShell's own parser. Sources with a syntax error are left out. */
export function measureTokenAgreement(sources: string[]): TokenAgreement {
  const classifiedSources = classifyWithPowerShell(sources);
  const comparisons = classifiedSources.flatMap(compareTokens);
  const tokens = comparisons.filter(({ tokenClass }) => MEASURED_CLASSES.has(tokenClass));
  const plainWords = comparisons.filter(({ tokenClass }) => tokenClass === 'plain');
  return {
    sourceCount: classifiedSources.length,
    tokenCount: tokens.length,
    plainWordCount: plainWords.length,
    agreement: tokens.filter(({ mismatch }) => mismatch === null).length / tokens.length,
    falseColouring: plainWords.filter(({ mismatch }) => mismatch !== null).length / plainWords.length,
    mismatches: comparisons.flatMap(({ mismatch }) => mismatch ?? []),
  };
}

function classifyWithPowerShell(sources: string[]): ClassifiedSource[] {
  const directory = mkdtempSync(path.join(tmpdir(), 'poshdeck-tokens-'));
  const inputPath = path.join(directory, 'input.json');
  const outputPath = path.join(directory, 'output.json');
  try {
    writeFileSync(inputPath, JSON.stringify(sources));
    execFileSync('pwsh', ['-NoProfile', '-File', path.join(__dirname, 'Get-TokenClass.ps1'), inputPath, outputPath]);
    return JSON.parse(readFileSync(outputPath, 'utf8')) as ClassifiedSource[];
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function compareTokens({ source, tokens }: ClassifiedSource): { tokenClass: string; mismatch: string | null }[] {
  const actualKinds = new Array<string>(source.length).fill('plain');
  for (const { start, end, kind } of tokenizeSource(source)) actualKinds.fill(kind, start, end);
  const nestedTokenIndexes = new Int32Array(source.length);
  tokens.forEach(([start, end], tokenIndex) => nestedTokenIndexes.fill(tokenIndex, start, end));

  return tokens.map(([start, end, tokenClass], tokenIndex) => {
    for (let index = start; index < end; index += 1) {
      if (nestedTokenIndexes[index] !== tokenIndex) continue;
      const kind = actualKinds[index] ?? 'plain';
      if (tokenClass === 'plain' ? MEASURED_CLASSES.has(kind) : kind !== tokenClass) {
        const excerpt = JSON.stringify(source.slice(Math.max(0, index - 40), index + 30));
        return { tokenClass, mismatch: `expected ${tokenClass}, received ${kind}: ${excerpt}` };
      }
    }
    return { tokenClass, mismatch: null };
  });
}
