import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { MAX_REFERENCE_BUNDLE_BYTES } from '@/constants/limits';
import { formatByteCount } from '@/utils/formatByteCount';

import { convertDocs } from './convertDocs';
import { downloadDocs } from './downloadDocs';

interface BuildOptions {
  /** Defaults to POWERSHELL_DOCS_DIRECTORY, then to a download of the pinned commit. */
  sourceDirectory?: string;
  outputFile: string;
}

export async function buildReference(options: BuildOptions): Promise<{ topicCount: number; byteCount: number }> {
  const { outputFile } = options;
  const configuredDirectory = process.env.POWERSHELL_DOCS_DIRECTORY as string | undefined;
  const sourceDirectory = options.sourceDirectory ?? (configuredDirectory || (await downloadDocs()));
  const topics = await convertDocs(sourceDirectory);
  if (topics.length === 0) throw new Error(`sourceDirectory ${sourceDirectory} has no topics`);
  const bytes = Buffer.from(JSON.stringify(topics));
  if (bytes.length > MAX_REFERENCE_BUNDLE_BYTES) {
    throw new Error(`Bundle of ${bytes.length} bytes exceeds MAX_REFERENCE_BUNDLE_BYTES ${MAX_REFERENCE_BUNDLE_BYTES}`);
  }
  await mkdir(path.dirname(outputFile), { recursive: true });
  // Renamed once complete, so that a server never sends half of a bundle.
  const temporaryFile = `${outputFile}.${process.pid}.tmp`;
  await writeFile(temporaryFile, bytes);
  await rename(temporaryFile, outputFile);
  return { topicCount: topics.length, byteCount: bytes.length };
}

async function runCommandLine(): Promise<void> {
  const { values } = parseArgs({
    options: { source: { type: 'string' }, output: { type: 'string', default: 'dist/reference/bundle.json' } },
  });
  const { topicCount, byteCount } = await buildReference({ sourceDirectory: values.source, outputFile: values.output });
  console.log(`Wrote ${topicCount} topics (${formatByteCount(byteCount)}) to ${values.output}`);
}

if (require.main === module) {
  runCommandLine().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
