import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import type { CloudStore } from '@/services/cloud/CloudStore';
import type { SyncConflict, SyncResult, UploadRequest } from '@/services/cloud/syncRules';
import type { Script } from '@/services/storage/scriptSchema';

import type { AppStores } from './createAppStores';

/** One version of a script, and the cloud file that it is to be synchronized with. */
export interface SyncJob {
  script: Script;
  account: CloudAccount;
  request: UploadRequest;
}

export interface ScriptConflict {
  job: SyncJob;
  conflict: SyncConflict;
}

/** A cloud link is dormant while its account is not listed. */
export function findLinkedAccount(accounts: CloudAccount[], script: Script): CloudAccount | undefined {
  return accounts.find(({ id }) => id === script.cloudLink?.accountId);
}

export async function createSyncJob(
  stores: AppStores,
  scriptId: string,
  account: CloudAccount,
  target: Omit<UploadRequest, 'bytes'>,
): Promise<SyncJob> {
  const { script, bytes } = await stores.scripts.getState().readScriptFile(scriptId);
  return { script, account, request: { ...target, bytes } };
}

/** Runs `syncRule`, and links the script to the cloud file once both hold the same bytes. */
export async function runSyncJob(
  stores: AppStores,
  { script, account }: SyncJob,
  syncRule: (store: CloudStore) => Promise<SyncResult>,
): Promise<SyncResult> {
  const result = await stores.cloudAccounts.getState().runWithAccount(account.id, syncRule);
  if (result.status === 'synced') {
    await stores.scripts.getState().setCloudLink(script.id, {
      accountId: account.id,
      remotePath: result.path,
      remoteRevision: result.revision,
      syncedContentVersion: script.contentVersion,
    });
  }
  return result;
}
