import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { ListCell } from './ListCell';

export type VirtualListHandle<Item> = FlashListRef<Item>;

/** FlashList keeps the first visible row in view by default, which would hide rows that a cleared search adds above. */
const NO_POSITION_MAINTENANCE = { disabled: true };

export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<VirtualListHandle<Item>> }): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      {...props}
    />
  );
}
