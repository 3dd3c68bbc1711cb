import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import type { DevConfiguration } from '@dev/DevConfiguration';
import { SAMPLE_DOCS_DIRECTORY } from '@dev/servers/buildDevReference';
import { listenOnLoopback, LOOPBACK_HOST } from '@dev/servers/listenOnLoopback';
import { serveDevConfiguration } from '@dev/servers/serveDevConfiguration';
import { startLocalServers } from '@dev/servers/startLocalServers';

import { buildReference } from '../../scripts/reference/buildReference';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');
export const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

export interface PreviewServer {
  url: string;
  configuration: DevConfiguration;
  stop: () => void;
}

/** Exports the dev entry as an optimised web build. With REUSE_PREVIEW set, the previous export is kept. */
export function exportPreview(): void {
  if (process.env.REUSE_PREVIEW) return;
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
  });
}

/** Serves the exported preview with local servers of its own. */
export async function startPreviewServer(): Promise<PreviewServer> {
  await buildReference({
    sourceDirectory: SAMPLE_DOCS_DIRECTORY,
    outputFile: path.join(PREVIEW_DIRECTORY, 'reference/bundle.json'),
  });
  const localServers = await startLocalServers();
  const configurationJson = JSON.stringify(localServers.configuration);
  const serveFile = sirv(PREVIEW_DIRECTORY, { dev: true });
  const httpServer = createServer((request, response) => {
    if (!serveDevConfiguration(configurationJson, request, response)) serveFile(request, response);
  });
  const port = await listenOnLoopback(httpServer);
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    configuration: localServers.configuration,
    stop: () => {
      localServers.stop();
      httpServer.closeAllConnections();
      httpServer.close();
    },
  };
}
