import { createContext, useContext, useEffect, useId, useMemo, useRef, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

type SheetQueue = StoreApi<string[]>;

/** What presents a sheet: the app, or the sheet that it is nested in. */
interface SheetHost {
  queue: SheetQueue;
  isVisible: boolean;
}

export const SheetHostContext = createContext<SheetHost | null>(null);

export function useSheetHost(isVisible: boolean): SheetHost {
  const [queue] = useState(() => createStore<string[]>(() => []));
  return useMemo(() => ({ queue, isVisible }), [queue, isVisible]);
}

interface SheetPresentation {
  isPresented: boolean;
  nestedHost: SheetHost;
  onWillShow: () => void;
  onHidden: () => void;
}

/**
 * iOS presents one modal per view controller and drops a second one, so sibling sheets are presented in sequence.
 * Dismissing a modal that presents another dismisses only the other, so a nested sheet closes before its host.
 */
export function useSheetPresentation(isRequested: boolean): SheetPresentation {
  const host = useContext(SheetHostContext);
  if (!host) throw new Error('Sheet requires a SheetHostContext provider');
  const { queue } = host;
  const isVisible = isRequested && host.isVisible;
  const nestedHost = useSheetHost(isVisible);
  const sheetId = useId();
  const isOnScreen = useRef(false);
  const isFirst = useStore(queue, (sheetIds) => sheetIds[0] === sheetId);
  const hasNestedSheet = useStore(nestedHost.queue, (sheetIds) => sheetIds.length > 0);

  useEffect(() => {
    if (isVisible) enqueueSheet(queue, sheetId);
    else if (!isOnScreen.current) dequeueSheet(queue, sheetId);
  }, [isVisible, queue, sheetId]);

  useEffect(() => () => dequeueSheet(queue, sheetId), [queue, sheetId]);

  return {
    isPresented: isFirst && (isVisible || hasNestedSheet),
    nestedHost,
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
