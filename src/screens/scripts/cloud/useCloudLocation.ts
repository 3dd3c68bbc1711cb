import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import { getParentDirectory } from '@/services/cloud/cloudPaths';
import { ROOT_DIRECTORY } from '@/services/cloud/CloudStore';

export interface CloudLocation {
  accounts: CloudAccount[];
  /** Absent while the user has yet to choose among several accounts. */
  account: CloudAccount | undefined;
  directory: string;
  openDirectory: (account: CloudAccount, directory: string) => void;
  /** Absent at the top level. */
  openParent: (() => void) | undefined;
}

/** Treats the list of accounts as the level above their root directories, and skips it for a single account. */
export function useCloudLocation(): CloudLocation {
  const accounts = useStore(useStores().cloudAccounts, (state) => state.accounts);
  const [selection, setSelection] = useState<{ accountId: string; directory: string } | null>(null);
  const selectedAccount = accounts.find(({ id }) => id === selection?.accountId);
  const account = selectedAccount ?? (accounts.length === 1 ? accounts[0] : undefined);
  const directory = selectedAccount && selection ? selection.directory : ROOT_DIRECTORY;

  function openDirectory({ id }: CloudAccount, nextDirectory: string): void {
    setSelection({ accountId: id, directory: nextDirectory });
  }

  function openParent(): void {
    if (account && directory !== ROOT_DIRECTORY) openDirectory(account, getParentDirectory(directory));
    else setSelection(null);
  }

  const hasParent = account !== undefined && (directory !== ROOT_DIRECTORY || accounts.length > 1);
  return { accounts, account, directory, openDirectory, openParent: hasParent ? openParent : undefined };
}
