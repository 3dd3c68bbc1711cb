import { measureScript } from '@/services/scripts/scriptFile';
import type { Script } from '@/services/storage/scriptSchema';
import type { TransferContent } from '@/services/transfer/transferFile';
import { getUserMessage, UserFacingError } from '@/utils/UserFacingError';

import type { AppStores } from './createAppStores';

export interface ImportSummary {
  serverCount: number;
  scriptCount: number;
  /** Servers and scripts that this phone already had. */
  skippedCount: number;
}

type TransferScript = TransferContent['scripts'][number];

export async function collectTransferContent(stores: AppStores): Promise<TransferContent> {
  const { readScript } = stores.scripts.getState();
  await loadScripts(stores);
  const scripts: TransferScript[] = [];
  for (const script of stores.scripts.getState().scripts) {
    const { body } = await readScript(script.id).catch((cause: unknown) => {
      throw new UserFacingError(
        `${script.name} cannot be read, so nothing was exported. Open or delete it, then try again.`,
        { cause },
      );
    });
    scripts.push({ ...script, body });
  }
  return { servers: stores.servers.getState().servers, scripts };
}

/** Adds what is missing and changes nothing that exists, so an interrupted import can be repeated. */
export async function importTransferContent(stores: AppStores, content: TransferContent): Promise<ImportSummary> {
  content.scripts.forEach(validateScript);
  const { getServer, addServer } = stores.servers.getState();
  const summary = { serverCount: 0, scriptCount: 0, skippedCount: 0 };

  for (const server of content.servers) {
    const isNew = !getServer(server.id);
    if (isNew) await addServer(server, null);
    summary[isNew ? 'serverCount' : 'skippedCount'] += 1;
  }

  await loadScripts(stores);
  // Each stored script stands for at most one of the file, so that a script and its duplicate both arrive.
  let unmatchedScripts = stores.scripts.getState().scripts;
  for (const script of content.scripts) {
    const match = await findEqualScript(stores, unmatchedScripts, script);
    if (match) unmatchedScripts = unmatchedScripts.filter((candidate) => candidate !== match);
    else await stores.scripts.getState().createScript(script);
    summary[match ? 'skippedCount' : 'scriptCount'] += 1;
  }
  return summary;
}

async function loadScripts({ scripts }: AppStores): Promise<void> {
  await scripts.getState().loadScripts();
  if (scripts.getState().loadStatus === 'failed')
    throw new UserFacingError('Your scripts could not be read. Try again.');
}

function validateScript(script: TransferScript): void {
  try {
    measureScript(script);
  } catch (cause) {
    throw new UserFacingError(
      `Nothing was imported because of ${script.name}. ${getUserMessage(cause, 'It is damaged.')}`,
      { cause },
    );
  }
}

/** Also finds a script that an earlier import stored under a suffixed name, such as `Report (2).ps1`. */
async function findEqualScript(
  stores: AppStores,
  candidates: Script[],
  { name, body }: TransferScript,
): Promise<Script | undefined> {
  const { readScript } = stores.scripts.getState();
  const originalName = getOriginalName(name);
  for (const candidate of candidates.filter((script) => getOriginalName(script.name) === originalName)) {
    const stored = await readScript(candidate.id).catch(() => null);
    if (stored?.body === body) return candidate;
  }
  return undefined;
}

function getOriginalName(name: string): string {
  return name.replace(/ \(\d{1,3}\)(?=\.\w+$)/, '').toLowerCase();
}
