import path from 'node:path';

import { measureTokenAgreement } from './measureTokenAgreement';
import { readDocumentationExamples } from './readDocumentationExamples';

const docsDirectory = process.env.POWERSHELL_DOCS_DIRECTORY as string | undefined;
if (!docsDirectory) throw new Error('POWERSHELL_DOCS_DIRECTORY must name a checkout of MicrosoftDocs/PowerShell-Docs');

describe("tokenizeSource against PowerShell's parser, on the examples of the 7.6 docs", () => {
  const result = measureTokenAgreement(readDocumentationExamples(path.join(docsDirectory, 'reference', '7.6')));
  console.info({ ...result, mismatches: result.mismatches.slice(0, 5) });

  it('compares at least 3,000 examples', () => {
    expect(result.sourceCount).toBeGreaterThanOrEqual(3000);
  });

  it('agrees on at least 99.5% of keywords, commands, variables, strings and comments', () => {
    expect(result.agreement).toBeGreaterThanOrEqual(0.995);
  });

  it('colours at most 1% of plain words', () => {
    expect(result.falseColouring).toBeLessThanOrEqual(0.01);
  });
});
