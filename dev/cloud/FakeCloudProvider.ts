import { waitForDelay } from '@/services/cloud/abortableWaits';
import { CloudError } from '@/services/cloud/CloudError';
import type { CloudGrant, CloudProvider, CloudProviderId, RefreshTokenStorage } from '@/services/cloud/CloudProvider';
import type { CloudCallOptions, CloudStore } from '@/services/cloud/CloudStore';
import { isAtRevision } from '@/services/cloud/syncRules';
import { MAX_SCRIPT_FILE_BYTES } from '@/services/scripts/scriptFile';

import { MemoryDrive } from './MemoryDrive';

export const FAKE_REFRESH_TOKEN = 'fake-refresh-token';

/** Signs in without a page. Every account of one provider sees the same drive. */
export class FakeCloudProvider implements CloudProvider {
  /** The account that the next sign-in selects. */
  accountLabel = 'ops@corp.example';

  constructor(
    readonly id: CloudProviderId,
    readonly drive = new MemoryDrive(),
  ) {}

  async signIn(signal?: AbortSignal): Promise<CloudGrant> {
    await waitForDelay(this.drive.latencyMs, signal);
    this.drive.isGrantRevoked = false;
    return { refreshToken: FAKE_REFRESH_TOKEN, remoteAccountId: this.accountLabel, displayLabel: this.accountLabel };
  }

  openStore(tokenStorage: RefreshTokenStorage): CloudStore {
    const { drive } = this;

    async function simulateRequest(options: CloudCallOptions | undefined): Promise<void> {
      await waitForDelay(drive.latencyMs, options?.signal);
      if (drive.isUnreachable) throw new CloudError('unreachable');
      if (drive.isGrantRevoked || (await tokenStorage.readToken()) === null) throw new CloudError('expired');
    }

    return {
      async list(directory, options) {
        await simulateRequest(options);
        const page = drive.listPage(directory, options?.cursor);
        if (!page) throw new CloudError('notFound');
        return page;
      },
      async getEntry(path, options) {
        await simulateRequest(options);
        return drive.getEntry(path);
      },
      async download(path, options) {
        await simulateRequest(options);
        const downloadedFile = drive.readFile(path);
        if (!downloadedFile) throw new CloudError('notFound');
        if (downloadedFile.bytes.length > MAX_SCRIPT_FILE_BYTES) throw new CloudError('tooLarge');
        return downloadedFile;
      },
      async upload(path, body, expectedRevision, options) {
        await simulateRequest(options);
        if (!isAtRevision(drive.getEntry(path), expectedRevision)) return { status: 'conflict' };
        if (drive.isFull) throw new CloudError('driveFull');
        const { revision } = drive.writeFile(path, body);
        if (drive.consumeLostReplyFault()) throw new CloudError('unreachable');
        return { status: 'uploaded', revision };
      },
    };
  }
}
