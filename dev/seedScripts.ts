import { SCRIPT_TEMPLATES } from '@/services/scripts/scriptTemplates';
import type { AppStores } from '@/stores/createAppStores';

/** These also run on Linux and macOS, so they work against the local SSH server. */
const SEEDED_NAMES = ['Get-LowDisk.ps1', 'Get-TopProcess.ps1', 'Get-LargestFile.ps1', 'Test-Port.ps1'];

export async function seedScripts(stores: AppStores): Promise<void> {
  for (const { name, body } of SCRIPT_TEMPLATES.filter((template) => SEEDED_NAMES.includes(template.name))) {
    await stores.scripts.getState().createScript({ name, body, isPinned: name === SEEDED_NAMES[0] });
  }
}
