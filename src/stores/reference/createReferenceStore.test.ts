import { MAX_HELP_FILE_BYTES, MAX_REFERENCE_BUNDLE_BYTES, REFERENCE_STALL_TIMEOUT_MS } from '@/constants/limits';
import { RecordStorage } from '@/services/storage/RecordStorage';
import { createReadableFile, type TestServices } from '@test/support/createTestServices';
import { createMaml, createMamlCommand, MALFORMED_MAML, WIDGET_MAML } from '@test/support/reference/createMaml';
import {
  createServicesWithBundle,
  loadSampleTopics,
  serveBundleText,
  serveBundleWithEtag,
} from '@test/support/reference/sampleBundle';

import { createReferenceStore } from './createReferenceStore';

const SERVER_HELP = {
  name: 'Get-ADUser',
  synopsis: 'Gets users.',
  command: { parameters: [], parameterSets: [], supportsShouldProcess: false, supportsCommonParameters: true },
};

/** Creates a store over the storage of `services`, as a launch of the app does. */
async function launchStore(services: TestServices) {
  const store = createReferenceStore(services, new RecordStorage(services.keyValueStore));
  await store.getState().loadReference();
  return store;
}

async function createStore({ isDownloaded = true } = {}) {
  const services = await createServicesWithBundle();
  const store = await launchStore(services);
  if (isDownloaded) await store.getState().downloadReference();
  const shareFile = (name: string, text: string) =>
    services.files.sharedFiles.set(name, new TextEncoder().encode(text));
  return { services, store, getState: store.getState, shareFile };
}

async function createNewerBundleText() {
  const topics = await loadSampleTopics();
  return JSON.stringify(topics.slice(0, 3).map((topic) => ({ ...topic, bundleVersion: 'newer' })));
}

function stallFetch(services: TestServices) {
  services.fetch.mockImplementation(
    (_, init) =>
      new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', () => reject(new Error('aborted')))),
  );
}

function damageRecord(services: TestServices, keySuffix: string) {
  const { values } = services.keyValueStore;
  for (const key of values.keys()) if (key.endsWith(keySuffix)) values.set(key, '{"dam');
}

afterEach(() => jest.useRealTimers());

describe('updating from a host that sends an ETag', () => {
  async function createServicesWithEtag() {
    const { services, getState } = await createStore({ isDownloaded: false });
    serveBundleWithEtag(services, JSON.stringify(await loadSampleTopics()), '"1"');
    await getState().downloadReference();
    return services;
  }

  it('transfers nothing when the bundle is unchanged', async () => {
    const store = await launchStore(await createServicesWithEtag());

    expect(await store.getState().downloadReference()).toBe('unchanged');
  });

  it('saves a changed bundle', async () => {
    const services = await createServicesWithEtag();
    const store = await launchStore(services);
    serveBundleWithEtag(services, await createNewerBundleText(), '"2"');

    await store.getState().downloadReference();

    expect(store.getState().meta.version).toBe('newer');
  });

  it('saves an unchanged bundle for a repair', async () => {
    const store = await launchStore(await createServicesWithEtag());

    expect(await store.getState().downloadReference({ isRepair: true })).toBe('saved');
  });

  it('saves an unchanged bundle when the index is damaged', async () => {
    const services = await createServicesWithEtag();
    damageRecord(services, ':index:0');
    const store = await launchStore(services);

    expect(await store.getState().downloadReference()).toBe('saved');
  });
});

describe('downloading', () => {
  it('goes from absent through downloading to ready', async () => {
    const { store, getState } = await createStore({ isDownloaded: false });
    const states = new Set([getState().meta.state]);
    store.subscribe(({ meta }) => states.add(meta.state));

    await getState().downloadReference();

    expect([...states]).toEqual(['absent', 'downloading', 'ready']);
  });

  it('reads a page after a relaunch', async () => {
    const { services } = await createStore();

    const page = await (await launchStore(services)).getState().readTopic('Get-Service');

    expect(page?.html).toContain('Lists services and their status.');
  });

  it('reads no page at launch', async () => {
    const { services } = await createStore();
    const getItem = jest.spyOn(services.keyValueStore, 'getItem');

    await launchStore(services);

    expect(getItem).not.toHaveBeenCalledWith(expect.stringMatching(/:(?:page|text):/));
  });

  it('replaces the previous version and frees its storage', async () => {
    const { services, getState } = await createStore();
    serveBundleText(services, await createNewerBundleText());

    await getState().downloadReference();

    expect(getState().meta.version).toBe('newer');
    expect([...services.keyValueStore.values.keys()].filter((key) => key.includes(':page:'))).toHaveLength(3);
  });

  it.each([
    ['a cut file', (text: string) => text.slice(0, -100), 'incomplete or damaged'],
    ['an invalid last record', (text: string) => text.replace(/\]$/, ',{"id":7}]'), 'incomplete or damaged'],
    ['an empty list', () => '[]', 'incomplete or damaged'],
    ['a captive portal', () => '<!doctype html><title>Sign in</title>', 'Sign in to this Wi-Fi'],
  ])('leaves storage unchanged after %s', async (_, changeText, expectedMessage) => {
    const { services, getState } = await createStore();
    const valuesBefore = new Map(services.keyValueStore.values);
    serveBundleText(services, changeText(await createNewerBundleText()));

    await getState().downloadReference();

    expect(getState().downloadError).toContain(expectedMessage);
    expect(services.keyValueStore.values).toEqual(valuesBefore);
  });

  it('keeps one whole version when storage fails from any write onwards', async () => {
    const newerBundleText = await createNewerBundleText();
    const topicCounts = new Set<number>();
    for (let allowedWriteCount = 0; allowedWriteCount < 11; allowedWriteCount += 1) {
      const { services, getState } = await createStore();
      serveBundleText(services, newerBundleText);
      let writeCount = 0;
      services.keyValueStore.onBeforeWrite = () => {
        if (++writeCount > allowedWriteCount) throw new Error('disk is full');
      };

      await getState().downloadReference();

      const { entriesById, readTopic } = (await launchStore(services)).getState();
      topicCounts.add((await Promise.all([...entriesById.keys()].map(readTopic))).length);
    }
    expect([...topicCounts]).toEqual([(await loadSampleTopics()).length, 3]);
  });

  it('reports full storage and leaves no partial copy', async () => {
    const { services, getState } = await createStore({ isDownloaded: false });
    services.keyValueStore.capacityBytes = 20_000;

    await getState().downloadReference();

    expect(getState().downloadError).toContain('Free some storage');
    expect(services.keyValueStore.values.size).toBe(0);
  });

  it('refuses a bundle that declares a size past the limit', async () => {
    const { services, getState } = await createStore({ isDownloaded: false });
    services.fetch.mockResolvedValue(
      new Response('', { headers: { 'Content-Length': `${MAX_REFERENCE_BUNDLE_BYTES + 1}` } }),
    );

    await getState().downloadReference();

    expect(getState().downloadError).toContain('larger than 64 MB');
  });

  it('fails when nothing arrives for the stall timeout', async () => {
    const { services, getState } = await createStore({ isDownloaded: false });
    stallFetch(services);
    jest.useFakeTimers();

    const download = getState().downloadReference();
    await jest.advanceTimersByTimeAsync(REFERENCE_STALL_TIMEOUT_MS);
    await download;

    expect(getState().meta.state).toBe('failed');
  });

  it('returns to absent when cancelled during the transfer', async () => {
    const { services, getState } = await createStore({ isDownloaded: false });
    stallFetch(services);

    const download = getState().downloadReference();
    getState().cancelDownload();
    await download;

    expect(getState().meta.state).toBe('absent');
  });

  it('stores nothing when cancelled during saving', async () => {
    const { services, getState } = await createStore({ isDownloaded: false });
    services.keyValueStore.onBeforeWrite = getState().cancelDownload;

    await getState().downloadReference();

    expect(services.keyValueStore.values.size).toBe(0);
  });

  it('asks for a new download when the stored index is damaged', async () => {
    const { services } = await createStore();
    damageRecord(services, ':index:0');

    expect((await launchStore(services)).getState().downloadError).toContain('Download it again');
  });

  it('keeps custom topics when the reference is removed', async () => {
    const { getState } = await createStore();
    await getState().saveCommandHelp(SERVER_HELP, 'DC01');

    await getState().removeReference();

    expect([...getState().entriesById.keys()]).toEqual(['get-aduser']);
  });
});

describe('reading', () => {
  it('follows an alias to its cmdlet’s parameters', async () => {
    const { getState } = await createStore();

    expect((await getState().readCommandMetadata('GSV'))?.parameterSets.map(({ name }) => name)).toEqual([
      'Default',
      'DisplayName',
    ]);
  });

  it('finds no parameters for aliases that refer to each other', async () => {
    const { getState, shareFile } = await createStore({ isDownloaded: false });
    shareFile('aliases.ps1', 'Set-Alias a b\nSet-Alias b a');
    await getState().rebuildCache();

    expect(await getState().readCommandMetadata('a')).toBeNull();
  });

  it('finds a phrase in the text of a page', async () => {
    const { getState } = await createStore();

    const matches = await getState().searchAllText('recycle BIN', new AbortController().signal);

    expect(matches).toMatchObject([
      { entry: { name: 'Remove-Item' }, excerpt: expect.stringContaining('Recycle Bin') as string },
    ]);
  });

  it('keeps a bookmark after a relaunch', async () => {
    const { services, getState } = await createStore();

    await getState().toggleBookmark('get-date');

    expect((await launchStore(services)).getState().bookmarkIds).toEqual(['get-date']);
  });
});

describe('custom help', () => {
  const SERVICE_MAML = createMaml(createMamlCommand({ name: 'GET-SERVICE' }));

  it('lists a shared file as pending before a rebuild', async () => {
    const { getState, shareFile } = await createStore({ isDownloaded: false });
    shareFile('Widget-help.xml', WIDGET_MAML);

    await getState().scanSharedFiles();

    expect(getState().customFiles).toMatchObject([{ fileName: 'Widget-help.xml', state: 'pending' }]);
  });

  it('indexes a valid file beside an invalid one, before any download', async () => {
    const { getState, shareFile } = await createStore({ isDownloaded: false });
    shareFile('Broken-help.xml', MALFORMED_MAML);
    shareFile('Widget-help.xml', WIDGET_MAML);

    await getState().rebuildCache();

    expect(getState().customFiles.map(({ state }) => state)).toEqual(['invalid', 'valid']);
    expect([...getState().entriesById.keys()]).toEqual(['get-widget']);
  });

  it('prefers a custom topic, also after a newer download', async () => {
    const { getState, shareFile } = await createStore();
    shareFile('Service-help.xml', SERVICE_MAML);
    await getState().rebuildCache();

    await getState().downloadReference();

    expect((await getState().readTopic('get-service'))?.source).toBe('custom');
  });

  it('brings the standard topic back when the file is deleted in the app', async () => {
    const { services, getState, shareFile } = await createStore();
    shareFile('Service-help.xml', SERVICE_MAML);
    await getState().rebuildCache();

    await Promise.all(getState().customFiles.map(getState().deleteCustomFile));

    expect(getState().entriesById.get('get-service')?.source).toBe('standard');
    expect(services.files.sharedFiles.size).toBe(0);
  });

  it('brings the standard topic back when a rebuild finds the file gone', async () => {
    const { services, getState, shareFile } = await createStore();
    shareFile('Service-help.xml', SERVICE_MAML);
    await getState().rebuildCache();
    services.files.sharedFiles.clear();

    await getState().rebuildCache();

    expect(getState().entriesById.get('get-service')?.source).toBe('standard');
  });

  it('keeps the previous topics when a rebuild cannot write', async () => {
    const { services, getState, shareFile } = await createStore({ isDownloaded: false });
    shareFile('Widget-help.xml', WIDGET_MAML);
    await getState().rebuildCache();
    services.keyValueStore.capacityBytes = 0;

    await expect(getState().rebuildCache()).rejects.toThrow('Could not save');

    expect((await getState().readTopic('get-widget'))?.name).toBe('Get-Widget');
  });

  it('keeps both files when a picked file has a taken name', async () => {
    const { services, getState, shareFile } = await createStore({ isDownloaded: false });
    shareFile('help.xml', WIDGET_MAML);
    services.files.pickFiles.mockResolvedValue([createReadableFile('help.xml', SERVICE_MAML)]);

    await getState().importFiles();

    expect([...services.files.sharedFiles.keys()]).toEqual(['help.xml', 'help (2).xml']);
  });

  it('keeps one copy of a file that is picked twice', async () => {
    const { services, getState } = await createStore({ isDownloaded: false });
    services.files.pickFiles.mockResolvedValue([createReadableFile('help.xml', WIDGET_MAML)]);

    await getState().importFiles();
    await getState().importFiles();

    expect(getState().customFiles).toHaveLength(1);
  });

  it('refuses a picked file past the limit without reading it', async () => {
    const { services, getState } = await createStore({ isDownloaded: false });
    const readBytes = jest.fn();
    services.files.pickFiles.mockResolvedValue([{ name: 'big.xml', byteCount: MAX_HELP_FILE_BYTES + 1, readBytes }]);

    await expect(getState().importFiles()).rejects.toThrow('larger than 20 MB');

    expect(readBytes).not.toHaveBeenCalled();
  });

  it('keeps help saved from a server through a rebuild', async () => {
    const { getState } = await createStore({ isDownloaded: false });
    await getState().saveCommandHelp(SERVER_HELP, 'DC01');

    await getState().rebuildCache();

    expect((await getState().readTopic('get-aduser'))?.synopsis).toBe('Gets users.');
  });
});
