import type { EditorStatus } from '@/screens/scripts/editor/editorBridge';

export function createEditorStatus(overrides: Partial<EditorStatus> = {}): EditorStatus {
  return {
    line: 1,
    column: 1,
    selectionFrom: 0,
    selectionTo: 0,
    byteCount: 0,
    canUndo: false,
    canRedo: false,
    commandName: null,
    search: null,
    ...overrides,
  };
}
