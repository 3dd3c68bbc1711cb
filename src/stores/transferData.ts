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
  const { getServer, addServers } = stores.servers.getState();
  const newServersById = new Map(
    content.servers.filter(({ id }) => !getServer(id)).map((server) => [server.id, server]),
  );
  await addServers([...newServersById.values()]);
  const serverCount = newServersById.size;
  const scriptCount = await importScripts(stores, content.scripts);
  const skippedCount = content.servers.length + content.scripts.length - serverCount - scriptCount;
  return { serverCount, scriptCount, skippedCount };
}

/** Resolves to the number of scripts that were added. */
async function importScripts(stores: AppStores, scripts: TransferScript[]): Promise<number> {
  await loadScripts(stores);
  // Each stored script stands for at most one of the file, so that a script and its duplicate both arrive.
  const unmatchedScriptsByName = new Map<string, Set<Script>>();
  for (const script of stores.scripts.getState().scripts) {
    const name = getOriginalName(script.name);
    unmatchedScriptsByName.set(name, (unmatchedScriptsByName.get(name) ?? new Set<Script>()).add(script));
  }
  let addedCount = 0;
  for (const script of scripts) {
    const candidates = unmatchedScriptsByName.get(getOriginalName(script.name)) ?? new Set<Script>();
    const match = await findScriptWithBody(stores, candidates, script.body);
    if (match) {
      candidates.delete(match);
    } else {
      await stores.scripts.getState().createScript(script);
      addedCount += 1;
    }
  }
  return addedCount;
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

async function findScriptWithBody(
  stores: AppStores,
  candidates: Set<Script>,
  body: string,
): Promise<Script | undefined> {
  const { readScript } = stores.scripts.getState();
  for (const candidate of candidates) {
    const stored = await readScript(candidate.id).catch(() => null);
    if (stored?.body === body) return candidate;
  }
  return undefined;
}

/** An earlier import may have stored a script under a suffixed name, such as `Report (2).ps1`. */
function getOriginalName(name: string): string {
  return name.replace(/ \(\d{1,3}\)(?=\.\w+$)/, '').toLowerCase();
}
