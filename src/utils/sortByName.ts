const DIGIT_RUN_WIDTH = 20;

interface Named {
  name: string;
}

/**
 * Returns a key that ignores case, keeps an accented letter beside its base letter, and puts disk2 before disk10.
 * Intl.Collator would call into native code for each comparison on Hermes.
 */
export function createSortKey(text: string): string {
  const decomposedText = /[\u0080-\uffff]/.test(text) ? text.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : text;
  return decomposedText.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(DIGIT_RUN_WIDTH, '0'));
}

export function compareSortKeys(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function sortByName<Item extends Named>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, key: createSortKey(item.name) }))
    .sort((first, second) => compareSortKeys(first.key, second.key))
    .map(({ item }) => item);
}

/** `sortedItems` is in the order of `sortByName`. A binary search avoids creating a key for every item. */
export function insertByName<Item extends Named>(sortedItems: Item[], item: Item): Item[] {
  const key = createSortKey(item.name);
  let startIndex = 0;
  let endIndex = sortedItems.length;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >>> 1;
    if (createSortKey(sortedItems[middleIndex]?.name ?? '') <= key) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return sortedItems.slice(0, startIndex).concat(item, sortedItems.slice(startIndex));
}
