import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import MarkdownIt from 'markdown-it';

/** Returns the distinct PowerShell code blocks of the Markdown files under `directory`. */
export function readDocumentationExamples(directory: string): string[] {
  const markdown = new MarkdownIt();
  const examples = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.md'))
    .flatMap((fileName) => markdown.parse(readFileSync(path.join(directory, fileName), 'utf8'), {}))
    .filter((block) => block.type === 'fence' && block.info.trim().toLowerCase() === 'powershell')
    .map((block) => block.content);
  return [...new Set(examples)];
}
