import { z } from 'zod';

import type { HttpResponse } from '../http/sendHttpRequest';
import { MAX_SCRIPT_FILE_BYTES } from '../scripts/scriptFile';
import { CloudError, type CloudErrorKind } from './CloudError';
import { getParentDirectory, joinPath } from './cloudPaths';
import { isSuccessful, parseBody, type SendCloudRequest } from './cloudRequests';
import {
  ROOT_DIRECTORY,
  type CloudCallOptions,
  type CloudEntry,
  type CloudPage,
  type CloudStore,
  type DownloadedFile,
  type UploadResult,
} from './CloudStore';
import { isAtRevision } from './syncRules';

const LIST_QUERY = '$top=999&$select=name,size,lastModifiedDateTime,cTag,eTag,file,folder';
const CONFLICT_STATUSES = new Set([409, 412]);
const ERROR_KINDS: Record<number, CloudErrorKind> = {
  400: 'invalidName',
  403: 'accessDenied',
  404: 'notFound',
  423: 'locked',
  507: 'driveFull',
};

const itemSchema = z.object({
  name: z.string(),
  size: z.number().default(0),
  lastModifiedDateTime: z.iso.datetime({ offset: true }),
  cTag: z.string().optional(),
  eTag: z.string().optional(),
  file: z.object({}).optional(),
  folder: z.object({}).optional(),
  '@microsoft.graph.downloadUrl': z.string().optional(),
});
type DriveItem = z.infer<typeof itemSchema>;

const pageSchema = z.object({ value: z.array(itemSchema), '@odata.nextLink': z.string().optional() });

/** A personal or work drive, through Microsoft Graph. */
export class OneDriveStore implements CloudStore {
  constructor(
    private readonly graphUrl: string,
    private readonly sendAuthorized: SendCloudRequest,
    private readonly sendAnonymous: SendCloudRequest,
  ) {}

  async list(directory: string, options?: CloudCallOptions & { cursor?: string }): Promise<CloudPage> {
    const url = options?.cursor ?? `${this.getRelationUrl(directory, 'children')}?${LIST_QUERY}`;
    // The cursor is a URL from a response, and the access token may go to Graph only.
    if (new URL(url).origin !== new URL(this.graphUrl).origin) throw new CloudError('unexpectedReply');

    const response = await this.sendAuthorized({ url }, options);
    if (response.status === 404 && directory === ROOT_DIRECTORY) {
      throw new CloudError('notFound', { message: 'This account has no OneDrive. Link another account.' });
    }
    const page = parseBody(requireSuccess(response), pageSchema);
    return {
      entries: page.value.map((item) => convertItem(item, directory)).filter((entry) => entry !== null),
      nextCursor: page['@odata.nextLink'] ?? null,
    };
  }

  async getEntry(path: string, options?: CloudCallOptions): Promise<CloudEntry | null> {
    const item = await this.getItem(path, options);
    return item && convertItem(item, getParentDirectory(path));
  }

  // The revision is read before the bytes, so a concurrent edit causes a needless conflict and never a lost update.
  async download(path: string, options?: CloudCallOptions): Promise<DownloadedFile> {
    const item = await this.getItem(path, options);
    const file = item && convertItem(item, getParentDirectory(path));
    if (file?.kind !== 'file') throw new CloudError('notFound');
    if (file.byteCount > MAX_SCRIPT_FILE_BYTES) throw new CloudError('tooLarge');

    const url = item?.['@microsoft.graph.downloadUrl'];
    if (url === undefined) throw new CloudError('accessDenied');
    // The URL carries its own authorization, and personal accounts answer 401 when a bearer token accompanies it.
    const response = await this.sendAnonymous({ url, maxResponseBytes: MAX_SCRIPT_FILE_BYTES }, options);
    return { file, bytes: requireSuccess(response).bytes };
  }

  async upload(
    path: string,
    body: Uint8Array,
    expectedRevision: string | null,
    options?: CloudCallOptions,
  ): Promise<UploadResult> {
    // Graph does not document what If-Match does for a deleted file, so the header alone is not enough.
    if (!isAtRevision(await this.getEntry(path, options), expectedRevision)) return { status: 'conflict' };

    const contentUrl = this.getRelationUrl(path, 'content');
    const response = await this.sendAuthorized(
      {
        url: expectedRevision === null ? `${contentUrl}?@microsoft.graph.conflictBehavior=fail` : contentUrl,
        method: 'PUT',
        headers: { 'Content-Type': 'text/plain', ...(expectedRevision !== null && { 'If-Match': expectedRevision }) },
        body,
      },
      options,
    );
    if (CONFLICT_STATUSES.has(response.status)) return { status: 'conflict' };
    return { status: 'uploaded', revision: getRevision(parseBody(requireSuccess(response), itemSchema)) };
  }

  private async getItem(path: string, options?: CloudCallOptions): Promise<DriveItem | null> {
    const response = await this.sendAuthorized({ url: this.getItemUrl(path) }, options);
    return response.status === 404 ? null : parseBody(requireSuccess(response), itemSchema);
  }

  private getItemUrl(path: string): string {
    return `${this.graphUrl}/me/drive/root:${path.split('/').map(encodeURIComponent).join('/')}`;
  }

  private getRelationUrl(path: string, relation: 'children' | 'content'): string {
    if (path === ROOT_DIRECTORY) return `${this.graphUrl}/me/drive/root/${relation}`;
    return `${this.getItemUrl(path)}:/${relation}`;
  }
}

function requireSuccess(response: HttpResponse): HttpResponse {
  if (!isSuccessful(response)) throw new CloudError(ERROR_KINDS[response.status] ?? 'unexpectedReply');
  return response;
}

/** Returns `null` for an item that is neither a file nor a directory, such as a OneNote notebook. */
function convertItem(item: DriveItem, directory: string): CloudEntry | null {
  const { name } = item;
  const path = joinPath(directory, name);
  if (item.folder) return { kind: 'directory', name, path };
  if (!item.file) return null;
  return {
    kind: 'file',
    name,
    path,
    byteCount: item.size,
    modifiedAt: item.lastModifiedDateTime,
    revision: getRevision(item),
  };
}

/** `cTag` changes with the content only, whereas `eTag` also changes with metadata. */
function getRevision(item: DriveItem): string {
  const revision = item.cTag ?? item.eTag;
  if (revision === undefined) throw new CloudError('unexpectedReply');
  return revision;
}
