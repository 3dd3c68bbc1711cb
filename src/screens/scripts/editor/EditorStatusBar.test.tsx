import { act, render, screen } from '@testing-library/react-native';

import { EDITOR_STATUS_DEBOUNCE_MS } from '@/constants/limits';
import { RecordStorage } from '@/services/storage/RecordStorage';
import { ScriptRepository } from '@/services/storage/ScriptRepository';
import { createScriptsStore } from '@/stores/scriptsStore';
import { createEditorStatus } from '@test/support/createEditorStatus';
import { MemoryKeyValueStore } from '@test/support/MemoryKeyValueStore';

import type { EditorStatus } from './editorBridge';
import { EditorStatusBar } from './EditorStatusBar';
import { createEditorStore } from './editorStore';

async function renderStatusBar() {
  const scripts = createScriptsStore(new ScriptRepository(new RecordStorage(new MemoryKeyValueStore())));
  const script = await scripts.getState().createScript({ name: 'A.ps1' });
  const editor = createEditorStore(scripts, script.id);
  editor.setState({ status: createEditorStatus({ byteCount: 10 }) });
  render(<EditorStatusBar editor={editor} script={script} />);
  return {
    reportStatus: (status: Partial<EditorStatus>) => act(() => editor.setState({ status: createEditorStatus(status) })),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows a cursor move at once', async () => {
  const { reportStatus } = await renderStatusBar();

  reportStatus({ column: 5, byteCount: 10 });

  expect(screen.getByText('Ln 1, Col 5')).toBeOnTheScreen();
});

it('shows typing only after a pause', async () => {
  const { reportStatus } = await renderStatusBar();
  reportStatus({ column: 2, byteCount: 11 });
  expect(screen.getByText('Ln 1, Col 1')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(EDITOR_STATUS_DEBOUNCE_MS));

  expect(screen.getByText('Ln 1, Col 2')).toBeOnTheScreen();
});
