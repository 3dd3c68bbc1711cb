import type { GatewayReply } from '@/services/remote/gateway/classifyGatewayReply';
import type { GatewayPageListener } from '@/services/remote/gateway/GatewayPage';
import type { GatewayPageRegistry, GatewayWebViewProps } from '@/services/remote/gateway/GatewayPageRegistry';

/** Takes the place of a web view and of the page agent in it. test/e2e/gateway runs the real agent. */
export class GatewayPageStub {
  readonly scripts: string[] = [];
  readonly listener: GatewayPageListener;

  private constructor(private readonly props: GatewayWebViewProps) {
    this.listener = props.listener;
    props.onScriptRunnerChange((source) => this.scripts.push(source));
  }

  static attachToLastPage(registry: GatewayPageRegistry): GatewayPageStub {
    const page = registry.store.getState().pages.at(-1);
    if (!page) throw new Error('attachToLastPage requires an open page in registry');
    return new GatewayPageStub(page.webViewProps);
  }

  postMessage(message: object): void {
    this.listener.onMessage(JSON.stringify(message));
  }

  loadDocument(reply: Partial<GatewayReply>): void {
    this.listener.onNavigation(this.props.url);
    this.postMessage({ type: 'page', fileName: 'logon.aspx', visibleText: '', hasSignInForm: false, ...reply });
  }

  loadSignInForm(): void {
    this.loadDocument({ hasSignInForm: true });
  }

  /** Signs in, then lets the self-test time out. Requires fake timers. */
  async failSelfTest(): Promise<void> {
    this.loadSignInForm();
    this.loadDocument({ fileName: 'console.aspx' });
    await jest.advanceTimersByTimeAsync(10_000);
  }
}
