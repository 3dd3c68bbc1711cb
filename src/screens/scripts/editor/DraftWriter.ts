import { ChangeSet, type Text } from '@codemirror/state';

import { MAX_DRAFT_JOURNAL_LENGTH } from '@/constants/limits';
import type { Script, StoredText } from '@/services/storage/scriptSchema';
import type { ScriptsStore } from '@/stores/scriptsStore';

import { listTextChanges } from './textChanges';

interface DraftContent {
  /** The saved version that `text` was edited from. */
  script: Script;
  text: Text;
  isModified: boolean;
}

/** Keeps the stored draft equal to the editor's text. Edits that arrive during a write go into the next one. */
export class DraftWriter {
  /** `null` while the journal is based on the saved body. */
  private snapshot: StoredText | null = null;
  /** The changes since the base text, or `null` when they are unknown and the next write must be a snapshot. */
  private journal: ChangeSet | null;
  private pendingContent: DraftContent | null = null;
  private isWriting = false;

  constructor(
    private readonly scripts: ScriptsStore,
    savedText: Text,
    private readonly onWriteSettled: (hasFailed: boolean) => void,
  ) {
    this.journal = ChangeSet.empty(savedText.length);
  }

  /** `changes` lead from the text of the previous call to `content.text`. Omit them when the text was replaced. */
  updateDraft(content: DraftContent, changes?: ChangeSet): void {
    this.journal = changes && this.journal ? this.journal.compose(changes) : null;
    this.pendingContent = content;
    if (!this.isWriting) void this.writePendingContent();
  }

  private async writePendingContent(): Promise<void> {
    this.isWriting = true;
    while (this.pendingContent) {
      const content = this.pendingContent;
      this.pendingContent = null;
      try {
        await this.writeContent(content);
        this.onWriteSettled(false);
      } catch {
        this.journal = null;
        this.onWriteSettled(true);
      }
    }
    this.isWriting = false;
  }

  private async writeContent({ script: { id, contentVersion }, text, isModified }: DraftContent): Promise<void> {
    const { saveDraft, saveDraftJournal, discardDraft } = this.scripts.getState();
    const changes = this.journal && listTextChanges(this.journal);
    if (isModified && changes && JSON.stringify(changes).length <= MAX_DRAFT_JOURNAL_LENGTH) {
      return saveDraftJournal(id, { contentVersion, snapshot: this.snapshot, changes });
    }

    this.journal = ChangeSet.empty(text.length);
    this.snapshot = null;
    if (isModified) this.snapshot = await saveDraft(id, text.toString());
    else await discardDraft(id);
  }
}
