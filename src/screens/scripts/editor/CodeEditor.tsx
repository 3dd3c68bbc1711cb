'use dom';

import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { type DOMImperativeFactory, type DOMProps, useDOMImperativeHandle } from 'expo/dom';
import { useFonts } from 'expo-font';
import { type ReactNode, type Ref, useEffect, useEffectEvent, useRef } from 'react';

import { fonts } from '@/constants/theme';

import { CodeMirrorEditor } from './codemirror/CodeMirrorEditor';
import type { EditorCommand, EditorHost } from './editorBridge';

export interface CodeEditorHandle {
  /** On a phone, this is undefined until the page has loaded. */
  runCommand?: (command: EditorCommand) => void;
}

interface CodeEditorProps extends EditorHost {
  ref: Ref<CodeEditorHandle>;
  fontSize: number;
  isWrapped: boolean;
  dom?: DOMProps;
}

/** Runs in a web view. Every render sends all props over the bridge, so the text is never a prop. */
export default function CodeEditor({ ref, fontSize, isWrapped, ...host }: CodeEditorProps): ReactNode {
  useFonts({ [fonts.mono]: JetBrainsMono_400Regular });
  const containerRef = useRef<HTMLDivElement>(null);
  const editorRef = useRef<CodeMirrorEditor>(null);

  const createEditor = useEffectEvent((container: HTMLElement) => new CodeMirrorEditor(container, host));
  useEffect(() => {
    if (!containerRef.current) return;
    const editor = createEditor(containerRef.current);
    editorRef.current = editor;
    return () => editor.destroy();
  }, []);

  useEffect(() => editorRef.current?.setAppearance({ fontSize, isWrapped }), [fontSize, isWrapped]);

  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => ({ runCommand: (command) => editorRef.current?.runCommand(command as EditorCommand) }),
    [],
  );

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}
