import { utf8fromString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { MAX_TRANSFER_FILE_BYTES } from '@/constants/limits';
import { decodeText } from '@/utils/decodeText';
import { formatByteCount } from '@/utils/formatByteCount';
import { UserFacingError } from '@/utils/UserFacingError';

import { isValidHost } from '../servers/serverFormSchema';
import { scriptSchema } from '../storage/scriptSchema';
import { serverSchema } from '../storage/serverSchema';

const FORMAT_NAME = 'poshdeck-export';
const FORMAT_VERSION = 1;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

/**
 * Parsing drops every field that is not listed, so a secret's reference neither leaves nor enters the app. The other
 * rules are the form's: the host `gw.corp@other` would send a password to `other`, and a gateway takes no private key.
 */
const transferServerSchema = serverSchema
  .omit({ secretRef: true, lastConnectedAt: true })
  .extend({ host: z.string().refine(isValidHost) })
  .refine(({ protocol, authMethod }) => protocol === 'ssh' || authMethod === 'password', { path: ['authMethod'] });

const contentSchema = z.object({
  servers: z.array(transferServerSchema),
  scripts: z.array(scriptSchema.pick({ name: true, encoding: true, isPinned: true }).extend({ body: z.string() })),
});

export type TransferContent = z.infer<typeof contentSchema>;

export function validateTransferSize(byteCount: number): void {
  if (byteCount > MAX_TRANSFER_FILE_BYTES) {
    throw new UserFacingError(
      `An export file can be ${formatByteCount(MAX_TRANSFER_FILE_BYTES)} at most. Share the largest scripts one by one.`,
    );
  }
}

export function encodeTransferFile(content: TransferContent): Uint8Array {
  const bytes = utf8fromString(
    JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...contentSchema.parse(content) }, null, 2),
  );
  validateTransferSize(bytes.length);
  return bytes;
}

/** Throws a UserFacingError that names the cause. */
export function decodeTransferFile(bytes: Uint8Array): TransferContent {
  const value = parseJson(decodeText(bytes).text);
  const header = headerSchema.safeParse(value);
  if (!header.success) throw new UserFacingError('This is not a Poshdeck export. Choose a file made with Export.');
  if (header.data.version > FORMAT_VERSION)
    throw new UserFacingError('This file is from a newer Poshdeck. Update the app, then import it.');

  const content = contentSchema.safeParse(value);
  if (content.success) return content.data;
  const [list, index, field] = content.error.issues[0]?.path.map(String) ?? [];
  const location =
    index === undefined ? `its list of ${list}` : `${field ?? 'the content'} of entry ${Number(index) + 1} in ${list}`;
  throw new UserFacingError(`This export is damaged: ${location} is not valid. Nothing was imported.`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new UserFacingError('This file is incomplete, or is not a Poshdeck export. Export it again.', { cause });
  }
}
