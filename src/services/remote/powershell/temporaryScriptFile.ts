import { toBase64 } from '@exodus/bytes/base64.js';
import { v4 as createUuid } from 'uuid';

import { hasSignatureBlock } from '../../scripts/hasSignatureBlock';
import { DEFAULT_SCRIPT_ENCODING, encodeScriptFile } from '../../scripts/scriptFile';
import type { ScriptRun } from '../RemoteSession';

/** Submitted text ignores `#requires`, has no path, and shares its script scope with the session. */
const FILE_FEATURE_PATTERN = /#requires|PSScriptRoot|PSCommandPath|\$\{?MyInvocation|[$@]\{?script:|-Scope\W+Script/i;
const MAX_FILE_NAME_LENGTH = 60;

/** The arguments of WRITE_SCRIPT_FILE_SCRIPT. */
interface TemporaryFile {
  directoryName: string;
  fileName: string;
  base64Content: string;
}

export function usesFileFeatures(body: string): boolean {
  return FILE_FEATURE_PATTERN.test(body);
}

export function describeTemporaryFile(script: ScriptRun): TemporaryFile {
  return {
    directoryName: `poshdeck-${createUuid()}`,
    fileName: createFileName(script.name),
    base64Content: toBase64(createFileContent(script)),
  };
}

/** A signature holds only for the original bytes. Any other script gets the encoding that every version reads. */
function createFileContent({ body, encoding }: ScriptRun): Uint8Array {
  return encodeScriptFile({ body, encoding: encoding && hasSignatureBlock(body) ? encoding : DEFAULT_SCRIPT_ENCODING });
}

function createFileName(scriptName: string): string {
  const baseName = scriptName.replace(/\.ps[dm]?1$/i, '').replace(/[^\p{L}\p{N}-]+/gu, '_');
  return `${[...baseName].slice(0, MAX_FILE_NAME_LENGTH).join('') || 'script'}.ps1`;
}
