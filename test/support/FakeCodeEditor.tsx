import { type ComponentProps, useEffect, useImperativeHandle, useState } from 'react';
import { TextInput } from 'react-native';

import type CodeEditor from '@/screens/scripts/editor/CodeEditor';
import type { EditorCommand } from '@/screens/scripts/editor/editorBridge';

import { createEditorStatus } from './createEditorStatus';

/** Records the commands that the screen sends to the editor page. */
export const runEditorCommand = jest.fn<void, [EditorCommand]>();

/** Stands in for the editor page, which needs a web view. The e2e and release suites run the real one. */
export default function FakeCodeEditor({ ref, loadDocument, reportUpdate }: ComponentProps<typeof CodeEditor>) {
  const [text, setText] = useState<string | null>(null);
  useImperativeHandle(ref, () => ({ runCommand: runEditorCommand }), []);
  useEffect(() => {
    void loadDocument().then((document) => {
      setText(document.text);
      return reportUpdate([], createEditorStatus());
    });
  }, [loadDocument, reportUpdate]);
  if (text === null) return null;

  function replaceText(insertedText: string) {
    void reportUpdate([{ from: 0, to: text?.length ?? 0, insertedText }], createEditorStatus());
    setText(insertedText);
  }

  return <TextInput aria-label="Script text" multiline value={text} onChangeText={replaceText} />;
}
