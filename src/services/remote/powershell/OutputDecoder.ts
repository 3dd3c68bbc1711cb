interface OutputListener {
  onText(text: string): void;
  onRecord(kind: string, payload: string): void;
}

/** PowerShell holds table rows back for 300 ms. A record that has waited longer is behind a command that is busy. */
const DEFERRAL_TIMEOUT_MS = 500;

/**
 * Reads the text of the output module. A record is `<tag>kind:payload<tag>` and a line break. The tag is random for
 * each command, so output cannot imitate a record. A `deferred` record takes effect at the next `marker`.
 */
export class OutputDecoder {
  /** Text since an opening tag, or `null` outside a record. */
  private openRecord: string | null = null;
  private deferredRecords: string[] = [];
  /** Markers still to come for records that were released without them. */
  private staleMarkerCount = 0;
  private deferralTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly tag: string,
    private readonly listener: OutputListener,
  ) {}

  /** `text` ends at a line break or holds no tag, so a tag never spans two calls. */
  readText(text: string): void {
    for (const [index, segment] of text.split(this.tag).entries()) {
      if (index === 0) {
        this.readSegment(segment);
      } else if (this.openRecord === null) {
        this.openRecord = segment;
      } else {
        const record = this.openRecord;
        this.openRecord = null;
        this.readRecord(record);
        this.readSegment(segment.slice(segment.indexOf('\n') + 1));
      }
    }
  }

  /** Called when a message was skipped, since it may have held a closing tag. */
  discardOpenRecord(): void {
    this.openRecord = null;
  }

  releaseDeferredRecords(): void {
    this.cancelDeferralTimer();
    this.staleMarkerCount += this.deferredRecords.length;
    for (const record of this.deferredRecords.splice(0)) this.readRecord(record);
  }

  private readSegment(segment: string): void {
    if (this.openRecord !== null) this.openRecord += segment;
    else if (segment !== '') this.listener.onText(segment);
  }

  private readRecord(record: string): void {
    const separatorIndex = record.indexOf(':');
    const kind = record.slice(0, separatorIndex);
    const payload = record.slice(separatorIndex + 1);
    if (kind === 'deferred') {
      this.deferredRecords.push(payload);
      this.deferralTimer ??= setTimeout(() => this.releaseDeferredRecords(), DEFERRAL_TIMEOUT_MS);
    } else if (kind === 'marker') {
      this.readMarker();
    } else {
      this.listener.onRecord(kind, payload);
    }
  }

  private readMarker(): void {
    if (this.staleMarkerCount > 0) {
      this.staleMarkerCount -= 1;
      return;
    }
    const record = this.deferredRecords.shift();
    if (this.deferredRecords.length === 0) this.cancelDeferralTimer();
    if (record !== undefined) this.readRecord(record);
  }

  private cancelDeferralTimer(): void {
    clearTimeout(this.deferralTimer);
    this.deferralTimer = undefined;
  }
}
