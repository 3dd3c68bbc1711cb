import type { HelpTopic } from '@/services/reference/HelpTopic';
import type { AppStores } from '@/stores/createAppStores';
import { SAMPLE_DOCS_DIRECTORY } from '@dev/servers/buildDevReference';

import { convertDocs } from '../../../scripts/reference/convertDocs';
import { createTestServices, type TestServices } from '../createTestServices';

let topicsPromise: Promise<HelpTopic[]> | undefined;

export function loadSampleTopics() {
  return (topicsPromise ??= convertDocs(SAMPLE_DOCS_DIRECTORY));
}

export function serveBundleText(services: TestServices, text: string) {
  const bytes = new TextEncoder().encode(text);
  const headers = { 'Content-Length': String(bytes.length) };
  services.fetch.mockImplementation(() => Promise.resolve(new Response(bytes, { headers })));
}

/** Answers as a static host does: with status 304 when the request names `etag`. */
export function serveBundleWithEtag(services: TestServices, text: string, etag: string) {
  services.fetch.mockImplementation((_, init) => {
    const isUnchanged = new Headers(init?.headers).get('If-None-Match') === etag;
    const body = isUnchanged ? null : new TextEncoder().encode(text);
    return Promise.resolve(new Response(body, { status: isUnchanged ? 304 : 200, headers: { ETag: etag } }));
  });
}

export async function createServicesWithBundle() {
  const services = createTestServices();
  serveBundleText(services, JSON.stringify(await loadSampleTopics()));
  return services;
}

/** Options for `renderApp` that download the small bundle first. */
export async function createDownloadedReferenceOptions() {
  return {
    services: await createServicesWithBundle(),
    prepareStores: (stores: AppStores) => stores.reference.getState().downloadReference(),
  };
}
