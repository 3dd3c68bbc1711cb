import { MAX_CLOUD_DIRECTORY_ENTRIES } from '@/constants/limits';
import { formatCount } from '@/utils/formatCount';
import { UserFacingError } from '@/utils/UserFacingError';

import type { CloudCallOptions, CloudEntry, CloudStore } from './CloudStore';

interface ListOptions extends CloudCallOptions {
  /** Receives every entry read so far, after each page but the last. */
  onPartialResult?: (entries: CloudEntry[]) => void;
}

/** Reads every page, because the providers' pages are not sorted. Directories come first, then files, by name. */
export async function listDirectory(
  store: CloudStore,
  directory: string,
  { onPartialResult, ...options }: ListOptions = {},
): Promise<CloudEntry[]> {
  // An entry that changes during the listing can appear on two pages.
  const entriesBySortKey = new Map<string, CloudEntry>();
  let cursor: string | undefined;
  for (;;) {
    const page = await store.list(directory, { ...options, cursor });
    for (const entry of page.entries) entriesBySortKey.set(`${entry.kind}/${entry.name.toLowerCase()}`, entry);
    // The default comparator is native, so it is far faster on Hermes than a callback or Intl.Collator.
    const entries = [...entriesBySortKey.keys()].sort().flatMap((sortKey) => entriesBySortKey.get(sortKey) ?? []);
    if (page.nextCursor === null) return entries;

    onPartialResult?.(entries);
    if (entries.length >= MAX_CLOUD_DIRECTORY_ENTRIES) {
      throw new UserFacingError(
        `Only ${formatCount(entries.length, 'item')} of this folder were read. Move your scripts to a smaller folder.`,
      );
    }
    cursor = page.nextCursor;
  }
}
