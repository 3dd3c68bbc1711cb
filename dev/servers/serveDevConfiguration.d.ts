import type { IncomingMessage, ServerResponse } from 'node:http';

export function serveDevConfiguration(
  configurationJson: string,
  request: IncomingMessage,
  response: ServerResponse,
): boolean;
