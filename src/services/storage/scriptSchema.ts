import { z } from 'zod';

import { MULTIBYTE_ENCODING_NAMES } from '../scripts/multibyteEncodings';

/** WHATWG labels. A file is imported only if its text encodes to the same bytes, so those need no second copy. */
export const encodingNameSchema = z.enum([
  'utf-8',
  'utf-16le',
  'utf-16be',
  'windows-1250',
  'windows-1251',
  'windows-1252',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'ibm866',
  ...MULTIBYTE_ENCODING_NAMES,
]);

const scriptEncodingSchema = z.object({ name: encodingNameSchema, hasByteOrderMark: z.boolean() });

const cloudLinkSchema = z.object({
  accountId: z.string(),
  remotePath: z.string(),
  remoteRevision: z.string(),
  /** The script's `contentVersion` that `remoteRevision` holds. */
  syncedContentVersion: z.int(),
});

/** Locates a text that is split over several records. */
export const storedTextSchema = z.object({ contentVersion: z.int().min(1), chunkCount: z.int().min(0) });

/** A script without its body, which ScriptRepository stores under keys of its own. */
export const scriptSchema = storedTextSchema.extend({
  id: z.uuid(),
  name: z.string().min(1),
  synopsis: z.string(),
  /** The size of the file, without its byte order mark. */
  byteCount: z.int().min(0),
  encoding: scriptEncodingSchema,
  isPinned: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  cloudLink: cloudLinkSchema.optional(),
});

/** In a list, changes are in document order, and their offsets refer to the LF text before all of them. */
const textChangeSchema = z.object({ from: z.int().min(0), to: z.int().min(0), insertedText: z.string() });

/** A draft is a journal of changes to a base text: its `snapshot`, or without one the body of `contentVersion`. */
export const draftSchema = z.object({
  contentVersion: z.int().min(1),
  snapshot: storedTextSchema.nullable(),
  changes: z.array(textChangeSchema),
  savedAt: z.iso.datetime(),
});

export type TextChange = z.infer<typeof textChangeSchema>;
export type DraftJournal = Omit<z.infer<typeof draftSchema>, 'savedAt'>;
export type Script = z.infer<typeof scriptSchema>;
export type ScriptEncoding = z.infer<typeof scriptEncodingSchema>;
export type EncodingName = z.infer<typeof encodingNameSchema>;
export type CloudLink = z.infer<typeof cloudLinkSchema>;
export type StoredText = z.infer<typeof storedTextSchema>;
