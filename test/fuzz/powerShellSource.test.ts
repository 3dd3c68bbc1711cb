import fc from 'fast-check';

import { commandMetadataSchema } from '@/powershell/CommandMetadata';
import { findStateChangingCommands } from '@/powershell/findStateChangingCommands';
import { getScriptSynopsis } from '@/powershell/getScriptSynopsis';
import { fillMaskedValues, findMaskedValues, maskSecrets } from '@/powershell/maskSecrets';
import { parseParamBlock } from '@/powershell/parseParamBlock';
import { FUZZ_PARAMETERS, FUZZ_TIMEOUT_MS } from '@test/support/fuzzParameters';
import { expectTokenizerInvariants, sourceArbitrary } from '@test/support/powerShellSource';

jest.setTimeout(FUZZ_TIMEOUT_MS);

function checkSources(check: (source: string) => void) {
  fc.assert(fc.property(sourceArbitrary, check), FUZZ_PARAMETERS);
}

describe('PowerShell source', () => {
  it('tokenizes in order, and identically line by line', () => {
    checkSources(expectTokenizerInvariants);
  });

  it('masks a leading password whatever follows it', () => {
    checkSources((source) => expect(maskSecrets(`Set-User -Password hunter2 ${source}`)).not.toContain('hunter2'));
  });

  it('fills every masked value that it finds', () => {
    checkSources((source) => {
      const maskedSource = maskSecrets(source);
      const values = findMaskedValues(maskedSource).map(() => 'hunter2');
      expect(fillMaskedValues(maskedSource, values).split('hunter2')).toHaveLength(values.length + 1);
    });
  });

  it('gives valid metadata for any param() block', () => {
    checkSources((source) =>
      expect(commandMetadataSchema.safeParse(parseParamBlock(`param(${source}`)).success).toBe(true),
    );
  });

  it('finds a leading state change whatever follows it', () => {
    checkSources((source) => expect(findStateChangingCommands(`Stop-Computer; ${source}`)[0]).toBe('Stop-Computer'));
  });

  it('gives a synopsis of one line', () => {
    checkSources((source) => expect(getScriptSynopsis(`<#\n.SYNOPSIS\n${source}`)).not.toMatch(/[\r\n]/));
  });
});
