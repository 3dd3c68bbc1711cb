import { useCallback, useState } from 'react';

export interface SheetTarget<Target> {
  /** Stays set after `close`, so that the sheet keeps its content while it slides away. */
  target: Target | null;
  isVisible: boolean;
  open: (target: Target) => void;
  close: () => void;
}

/** The state of a sheet that is about one item, such as a server's menu. */
export function useSheetTarget<Target>(): SheetTarget<Target> {
  const [state, setState] = useState<{ target: Target | null; isVisible: boolean }>({ target: null, isVisible: false });
  const open = useCallback((target: Target) => setState({ target, isVisible: true }), []);
  const close = useCallback(() => setState(({ target }) => ({ target, isVisible: false })), []);
  return { ...state, open, close };
}
