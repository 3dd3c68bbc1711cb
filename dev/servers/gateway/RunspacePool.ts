import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface RunspaceEvent {
  type: 'output' | 'prompt' | 'secretPrompt' | 'ready' | 'exit';
  text: string;
}

interface TlsIdentity {
  cert: string;
  key: string;
}

/** One pwsh process that holds a runspace for each session of the mock gateway. */
export class RunspacePool {
  private readonly listeners = new Map<string, (event: RunspaceEvent) => void>();

  private constructor(
    private readonly child: ChildProcess,
    /** Generated at start and held in memory only. */
    readonly tlsIdentity: TlsIdentity,
  ) {}

  static async start(): Promise<RunspacePool> {
    const scriptPath = path.join(__dirname, 'Start-RunspaceServer.ps1');
    const child = spawn('pwsh', ['-NoLogo', '-NoProfile', '-NonInteractive', '-File', scriptPath], {
      stdio: ['pipe', 'pipe', 'inherit'],
      env: { ...process.env, POWERSHELL_TELEMETRY_OPTOUT: '1' },
    });
    const lines = createInterface({ input: child.stdout });
    const firstLine = await new Promise<string>((resolve, reject) => {
      lines.once('line', resolve);
      child.once('error', reject).once('exit', (code) => reject(new Error(`pwsh exited with code ${code}`)));
    });
    const pool = new RunspacePool(child, JSON.parse(firstLine) as TlsIdentity);
    lines.on('line', (line) => pool.handleLine(line));
    return pool;
  }

  openRunspace(sessionId: string, languageMode: string, listener: (event: RunspaceEvent) => void): void {
    this.listeners.set(sessionId, listener);
    this.sendRequest(sessionId, 'open', languageMode);
  }

  closeRunspace(sessionId: string): void {
    this.listeners.delete(sessionId);
    this.sendRequest(sessionId, 'close');
  }

  sendRequest(sessionId: string, type: 'open' | 'input' | 'cancel' | 'close', text = ''): void {
    // The console's input encoding follows the locale, so the request is ASCII.
    const json = JSON.stringify({ sessionId, type, text }).replace(
      /[\u007f-\uffff]/g,
      (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
    this.child.stdin?.write(`${json}\n`);
  }

  async stop(): Promise<void> {
    if (this.child.kill('SIGKILL')) await once(this.child, 'exit');
  }

  private handleLine(line: string): void {
    // A native program can write directly to the same stdout.
    if (!line.startsWith('{"sessionId"')) return;
    const { sessionId, ...event } = JSON.parse(line) as RunspaceEvent & { sessionId: string };
    this.listeners.get(sessionId)?.(event);
  }
}
