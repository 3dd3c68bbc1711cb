import { randomUUID } from 'node:crypto';

import type { ConsoleVariant } from './inventedConsolePages';
import type { RunspaceEvent, RunspacePool } from './RunspacePool';

const BATCH_INTERVAL_MS = 5;

/** A signed-in user's runspace, with the events that the console page has not yet fetched. */
export class MockSession {
  readonly id = randomUUID();
  private events: RunspaceEvent[] = [];
  private notifyReader: (() => void) | null = null;

  constructor(
    private readonly pool: RunspacePool,
    readonly variant: ConsoleVariant,
    languageMode: string,
  ) {
    pool.openRunspace(this.id, languageMode, (event) => this.addEvent(event));
  }

  submitInput(text: string): void {
    this.pool.sendRequest(this.id, 'input', text);
  }

  cancelCommand(): void {
    this.pool.sendRequest(this.id, 'cancel');
  }

  /** Waits for at least one event. */
  async takeEvents(): Promise<RunspaceEvent[]> {
    if (this.events.length === 0) await new Promise<void>((resolve) => (this.notifyReader = resolve));
    await new Promise((resolve) => setTimeout(resolve, BATCH_INTERVAL_MS));
    return this.events.splice(0);
  }

  close(): void {
    this.pool.closeRunspace(this.id);
    this.addEvent({ type: 'exit', text: '' });
  }

  private addEvent(event: RunspaceEvent): void {
    const lastEvent = this.events.at(-1);
    if (event.type === 'output' && lastEvent?.type === 'output') lastEvent.text += event.text;
    else this.events.push(event);
    this.notifyReader?.();
  }
}
