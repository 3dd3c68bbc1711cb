import { startLinkProxy, type LinkProxy, type LinkProxyOptions } from '../support/startLinkProxy';
import { startOpenSshServer } from '../support/startOpenSshServer';

const runningServers: { stop(): Promise<void> }[] = [];

afterEach(async () => {
  await Promise.all(runningServers.splice(0).map((server) => server.stop()));
});

/** Starts a server that stops after the current test. */
export const startServerForTest: typeof startOpenSshServer = async (options) => {
  const server = await startOpenSshServer(options);
  runningServers.push(server);
  return server;
};

/** Starts a proxy that stops after the current test. */
export async function startProxyForTest(options: LinkProxyOptions): Promise<LinkProxy> {
  const proxy = await startLinkProxy(options);
  runningServers.push(proxy);
  return proxy;
}
