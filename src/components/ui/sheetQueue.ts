import { createContext, useContext, useEffect, useId, useRef } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

type SheetQueue = StoreApi<string[]>;

export function createSheetQueue(): SheetQueue {
  return createStore<string[]>(() => []);
}

export const SheetQueueContext = createContext<SheetQueue | null>(null);

interface SheetPresentation {
  isPresented: boolean;
  onWillShow: () => void;
  onHidden: () => void;
}

/** iOS presents one modal per view controller and drops a second one, so sibling sheets are presented in sequence. */
export function useSheetPresentation(isVisible: boolean): SheetPresentation {
  const queue = useContext(SheetQueueContext);
  if (!queue) throw new Error('Sheet requires a SheetQueueContext provider');
  const sheetId = useId();
  const isOnScreen = useRef(false);
  const isFirst = useStore(queue, (sheetIds) => sheetIds[0] === sheetId);

  useEffect(() => {
    if (isVisible) enqueueSheet(queue, sheetId);
    else if (!isOnScreen.current) dequeueSheet(queue, sheetId);
  }, [isVisible, queue, sheetId]);

  useEffect(() => () => dequeueSheet(queue, sheetId), [queue, sheetId]);

  return {
    isPresented: isVisible && isFirst,
    onWillShow: () => {
      isOnScreen.current = true;
    },
    onHidden: () => {
      isOnScreen.current = false;
      if (!isVisible) dequeueSheet(queue, sheetId);
    },
  };
}

function enqueueSheet(queue: SheetQueue, sheetId: string): void {
  queue.setState((sheetIds) => (sheetIds.includes(sheetId) ? sheetIds : [...sheetIds, sheetId]), true);
}

function dequeueSheet(queue: SheetQueue, sheetId: string): void {
  queue.setState((sheetIds) => sheetIds.filter((queuedId) => queuedId !== sheetId), true);
}
