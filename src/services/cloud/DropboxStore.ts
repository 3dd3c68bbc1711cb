import { z } from 'zod';

import type { HttpResponse } from '../http/sendHttpRequest';
import { MAX_SCRIPT_FILE_BYTES } from '../scripts/scriptFile';
import { CloudError, type CloudErrorKind } from './CloudError';
import { getParentDirectory, joinPath } from './cloudPaths';
import { isSuccessful, parseBody, tryParseBody, type CloudRequest, type SendCloudRequest } from './cloudRequests';
import {
  ROOT_DIRECTORY,
  type CloudCallOptions,
  type CloudEntry,
  type CloudFile,
  type CloudPage,
  type CloudStore,
  type DownloadedFile,
  type UploadResult,
} from './CloudStore';
import { isAtRevision } from './syncRules';

const PAGE_SIZE = 2000;

/** Keyed by a prefix of `error_summary`, whose end varies. */
const ERROR_KINDS: Record<string, CloudErrorKind> = {
  'path/not_found': 'notFound',
  'path/not_file': 'notFound',
  'path/not_folder': 'notFound',
  'path/restricted_content': 'accessDenied',
  'path/no_write_permission': 'accessDenied',
  'path/locked': 'locked',
  'path/insufficient_space': 'driveFull',
  'path/malformed_path': 'invalidName',
  'path/disallowed_name': 'invalidName',
  'path/conflict/file_ancestor': 'invalidName',
};

const fileSchema = z.object({ name: z.string(), rev: z.string(), size: z.number(), server_modified: z.iso.datetime() });
const entrySchema = z.discriminatedUnion('.tag', [
  fileSchema.extend({ '.tag': z.literal('file') }),
  z.object({ '.tag': z.literal('folder'), name: z.string() }),
]);
const pageSchema = z.object({ entries: z.array(entrySchema), cursor: z.string(), has_more: z.boolean() });
const errorSchema = z.object({ error_summary: z.string() });

interface DropboxApiUrls {
  apiUrl: string;
  contentUrl: string;
}

export class DropboxStore implements CloudStore {
  constructor(
    private readonly urls: DropboxApiUrls,
    private readonly sendAuthorized: SendCloudRequest,
  ) {}

  async list(directory: string, options?: CloudCallOptions & { cursor?: string }): Promise<CloudPage> {
    const request =
      options?.cursor === undefined
        ? createRpcRequest(this.urls, 'files/list_folder', {
            path: directory === ROOT_DIRECTORY ? '' : directory,
            limit: PAGE_SIZE,
            include_non_downloadable_files: false,
          })
        : createRpcRequest(this.urls, 'files/list_folder/continue', { cursor: options.cursor });
    const page = parseBody(requireSuccess(await this.sendAuthorized(request, options)), pageSchema);
    return {
      entries: page.entries.map((entry) => convertEntry(entry, directory)),
      nextCursor: page.has_more ? page.cursor : null,
    };
  }

  async getEntry(path: string, options?: CloudCallOptions): Promise<CloudEntry | null> {
    const response = await this.sendAuthorized(createRpcRequest(this.urls, 'files/get_metadata', { path }), options);
    if (hasError(response, 'path/not_found')) return null;
    return convertEntry(parseBody(requireSuccess(response), entrySchema), getParentDirectory(path));
  }

  async download(path: string, options?: CloudCallOptions): Promise<DownloadedFile> {
    const response = await this.sendAuthorized(
      {
        url: `${this.urls.contentUrl}/files/download`,
        method: 'POST',
        headers: { 'Dropbox-API-Arg': encodeHeaderArgument({ path }) },
        maxResponseBytes: MAX_SCRIPT_FILE_BYTES,
      },
      options,
    );
    const metadata = parseResultHeader(requireSuccess(response));
    return { file: convertFile(metadata, getParentDirectory(path)), bytes: response.bytes };
  }

  async upload(
    path: string,
    body: Uint8Array,
    expectedRevision: string | null,
    options?: CloudCallOptions,
  ): Promise<UploadResult> {
    if (!isAtRevision(await this.getEntry(path, options), expectedRevision)) return { status: 'conflict' };

    const mode = expectedRevision === null ? { '.tag': 'add' } : { '.tag': 'update', update: expectedRevision };
    const response = await this.sendAuthorized(
      {
        url: `${this.urls.contentUrl}/files/upload`,
        method: 'POST',
        headers: {
          'Content-Type': 'application/octet-stream',
          // Without strict_conflict, Dropbox recreates a deleted file without reporting a conflict.
          'Dropbox-API-Arg': encodeHeaderArgument({ path, mode, autorename: false, strict_conflict: true }),
        },
        body,
        isTransient: (reply) => hasError(reply, 'path/too_many_write_operations'),
      },
      options,
    );
    if (hasError(response, 'path/conflict') && !hasError(response, 'path/conflict/file_ancestor')) {
      return { status: 'conflict' };
    }
    return { status: 'uploaded', revision: parseBody(requireSuccess(response), fileSchema).rev };
  }
}

/** A route without parameters takes the `argument` `null`. */
export function createRpcRequest(urls: DropboxApiUrls, route: string, argument: object | null): CloudRequest {
  return {
    url: `${urls.apiUrl}/${route}`,
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(argument),
  };
}

/** An HTTP header holds ASCII only, so every other UTF-16 code unit becomes a JSON escape. */
function encodeHeaderArgument(argument: object): string {
  return JSON.stringify(argument).replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function parseResultHeader(response: HttpResponse): z.infer<typeof fileSchema> {
  try {
    return fileSchema.parse(JSON.parse(response.headers.get('Dropbox-API-Result') ?? ''));
  } catch (cause) {
    throw new CloudError('unexpectedReply', { cause });
  }
}

function hasError(response: HttpResponse, summaryPrefix: string): boolean {
  if (response.status !== 409) return false;
  return tryParseBody(response, errorSchema)?.error_summary.startsWith(summaryPrefix) ?? false;
}

function requireSuccess(response: HttpResponse): HttpResponse {
  if (isSuccessful(response)) return response;
  if (response.status === 403) throw new CloudError('accessDenied');
  const knownError = Object.entries(ERROR_KINDS).find(([summaryPrefix]) => hasError(response, summaryPrefix));
  throw new CloudError(knownError?.[1] ?? 'unexpectedReply');
}

function convertEntry(entry: z.infer<typeof entrySchema>, directory: string): CloudEntry {
  if (entry['.tag'] === 'file') return convertFile(entry, directory);
  return { kind: 'directory', name: entry.name, path: joinPath(directory, entry.name) };
}

function convertFile(file: z.infer<typeof fileSchema>, directory: string): CloudFile {
  return {
    kind: 'file',
    name: file.name,
    path: joinPath(directory, file.name),
    byteCount: file.size,
    modifiedAt: file.server_modified,
    revision: file.rev,
  };
}
