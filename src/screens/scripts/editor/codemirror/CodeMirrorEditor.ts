import { Compartment, EditorState, type Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import type { EditorCommand, EditorHost } from '../editorBridge';
import { createEditorState, getEditorStatus } from './createEditorState';
import { EDITING_ACTIONS, insertText, SEARCH_ACTIONS } from './editorActions';
import { createAppearance, type EditorAppearance } from './editorTheme';
import { showErrorPosition } from './errorLine';
import { applySearch } from './searching';

/** One CodeMirror view that mirrors the text of `host`. */
export class CodeMirrorEditor {
  private readonly view: EditorView;
  private readonly resizeObserver = new ResizeObserver(() => this.revealCursor());
  private readonly appearanceCompartment = new Compartment();
  private appearance: Extension = [];
  private isLoaded = false;

  constructor(
    container: HTMLElement,
    private readonly host: EditorHost,
  ) {
    this.view = new EditorView({ parent: container, state: createPendingState() });
    // The container shrinks when the keyboard opens.
    this.resizeObserver.observe(container);
    void this.loadDocument();
  }

  setAppearance(appearance: EditorAppearance): void {
    this.appearance = createAppearance(appearance);
    this.view.dispatch({ effects: this.appearanceCompartment.reconfigure(this.appearance) });
  }

  runCommand(command: EditorCommand): void {
    const { view } = this;
    if (!this.isLoaded) return;
    switch (command.type) {
      case 'reload':
        return void this.loadDocument();
      case 'blur':
        return view.contentDOM.blur();
      case 'search':
        return applySearch(view, command.options);
      case 'goToPosition':
        return showErrorPosition(view, command.line, command.column);
      case 'insertText':
        insertText(view, command.text);
        return view.focus();
      default:
        if (SEARCH_ACTIONS[command.type]) return void SEARCH_ACTIONS[command.type]?.(view);
        EDITING_ACTIONS[command.type]?.(view);
        return view.focus();
    }
  }

  destroy(): void {
    this.resizeObserver.disconnect();
    this.view.destroy();
  }

  private async loadDocument(): Promise<void> {
    // An edit of the old text would reach the host with offsets that no longer apply.
    this.isLoaded = false;
    this.view.setState(createPendingState());
    const document = await this.host.loadDocument();
    const state = createEditorState(document, this.host, this.appearanceCompartment.of(this.appearance));
    this.view.setState(state);
    this.view.dispatch({ effects: EditorView.scrollIntoView(state.selection.main, { y: 'center' }) });
    this.isLoaded = true;
    await this.host.reportUpdate([], getEditorStatus(state));
  }

  private revealCursor(): void {
    if (this.view.hasFocus) this.view.dispatch({ scrollIntoView: true });
  }
}

function createPendingState(): EditorState {
  return EditorState.create({ extensions: EditorView.editable.of(false) });
}
