import { connectSshSession } from '../support/connectSshSession';
import type { OpenSshOptions } from '../support/openSshFiles';
import { startOpenSshServer, type OpenSshServer } from '../support/startOpenSshServer';
import { SessionRecorder } from './SessionRecorder';

interface SharedSession {
  server: OpenSshServer;
  recorder: SessionRecorder;
}

/** Registers hooks that keep one OpenSSH server and one session for the enclosing suite. */
export function setUpSharedSession(options?: OpenSshOptions): SharedSession {
  const shared = {} as SharedSession;
  beforeAll(async () => {
    shared.server = await startOpenSshServer(options);
    shared.recorder = new SessionRecorder(await connectSshSession(shared.server));
  });
  afterAll(async () => {
    await shared.recorder?.session.close();
    await shared.server.stop();
  });
  return shared;
}
