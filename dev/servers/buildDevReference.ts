import path from 'node:path';

import { buildReference } from '../../scripts/reference/buildReference';

const OUTPUT_FILE = path.resolve(__dirname, '../public/reference/bundle.json');

/** A few topics of our own writing, laid out as in PowerShell-Docs. */
export const SAMPLE_DOCS_DIRECTORY = path.resolve(__dirname, '../../test/fixtures/reference-docs');

/** Serves the small bundle at once, and the full one as soon as its source has been read or downloaded. */
export async function buildDevReference(): Promise<void> {
  await buildReference({ sourceDirectory: SAMPLE_DOCS_DIRECTORY, outputFile: OUTPUT_FILE });
  try {
    const { topicCount } = await buildReference({ outputFile: OUTPUT_FILE });
    console.log(`Serving the full reference (${topicCount} topics).`);
  } catch (error) {
    console.log(`Serving the small sample reference. ${error instanceof Error ? error.message : ''}`);
  }
}
