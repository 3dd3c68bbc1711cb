import { useEffect, useMemo, useRef, useState } from 'react';

import { useStores } from '@/contexts/AppContext';
import { isCloudError } from '@/services/cloud/CloudError';
import type { CloudEntry } from '@/services/cloud/CloudStore';
import { listDirectory } from '@/services/cloud/listDirectory';
import { getUserMessage } from '@/utils/UserFacingError';

type ListingOutcome = { status: 'ready' | 'cancelled' } | { status: 'failed'; message: string };

export interface DirectoryListing {
  /** Grows page by page on the first load. A reload keeps the previous entries until it is complete. */
  entries: CloudEntry[];
  /** The `linkedRevisions` at the time when `entries` were requested. */
  knownRevisions: string[] | undefined;
  state: ListingOutcome | { status: 'loading' | 'paused' };
  reload: () => void;
  cancel: () => void;
}

/** Lists again when `isEnabled` becomes true or `linkedRevisions` changes. Remount it for another directory. */
export function useDirectoryListing(
  accountId: string,
  directory: string,
  { isEnabled, linkedRevisions }: { isEnabled: boolean; linkedRevisions: string[] | undefined },
): DirectoryListing {
  const { cloudAccounts } = useStores();
  const [reloadCount, setReloadCount] = useState(0);
  const [content, setContent] = useState({
    entries: [] as CloudEntry[],
    knownRevisions: linkedRevisions,
    isComplete: false,
  });
  const [result, setResult] = useState<{ request: object; outcome: ListingOutcome } | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const request = useMemo(
    () => (isEnabled ? { reloadCount, linkedRevisions } : null),
    [isEnabled, reloadCount, linkedRevisions],
  );

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const knownRevisions = request.linkedRevisions;
    const onPartialResult = (entries: CloudEntry[]): void =>
      setContent((previous) => (previous.isComplete ? previous : { entries, knownRevisions, isComplete: false }));

    cloudAccounts
      .getState()
      .runWithAccount(accountId, (store) =>
        listDirectory(store, directory, { signal: controller.signal, onPartialResult }),
      )
      .then(
        (entries) => {
          setContent({ entries, knownRevisions, isComplete: true });
          setResult({ request, outcome: { status: 'ready' } });
        },
        (error: unknown) => {
          if (controllerRef.current === controller) setResult({ request, outcome: describeError(error) });
        },
      );
    return () => controller.abort();
  }, [cloudAccounts, accountId, directory, request]);

  return {
    entries: content.entries,
    knownRevisions: content.knownRevisions,
    state: result?.request === request ? result.outcome : { status: request ? 'loading' : 'paused' },
    reload: () => setReloadCount((count) => count + 1),
    cancel: () => controllerRef.current?.abort(),
  };
}

function describeError(error: unknown): ListingOutcome {
  if (isCloudError(error, 'cancelled')) return { status: 'cancelled' };
  return { status: 'failed', message: getUserMessage(error, 'Something went wrong. Try again.') };
}
