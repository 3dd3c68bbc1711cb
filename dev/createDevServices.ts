import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { appConfigurationSchema, type AppConfiguration } from '@/services/AppConfiguration';
import type { AppServices } from '@/services/AppServices';

import { createSampleCloudProviders } from './cloud/createSampleCloudProviders';
import { createPreviewServices } from './createPreviewServices';
import type { DevConfiguration } from './DevConfiguration';
import { FakeRemoteSession, isFakeHost } from './FakeRemoteSession';
import { seedData } from './seedData';

const FAKE_CONNECT_DELAY_MS = 400;

/** Points the reference and the feeds at the files that Metro serves from dev/public. */
function createConfiguration(origin: string): AppConfiguration {
  return appConfigurationSchema.parse({
    ...Constants.expoConfig?.extra,
    referenceBundleUrl: `${origin}/reference/bundle.json`,
    blogFeedUrl: `${origin}/feeds/blog.xml`,
    socialFeedUrl: `${origin}/feeds/social.xml`,
  });
}

function addFakes(services: AppServices): AppServices {
  return {
    ...services,
    // A development build with a client id signs in to the real provider.
    cloudProviders: services.cloudProviders.length > 0 ? services.cloudProviders : createSampleCloudProviders(),
    createSession: (server) =>
      isFakeHost(server.host) ? new FakeRemoteSession(FAKE_CONNECT_DELAY_MS) : services.createSession(server),
  };
}

async function createBrowserServices(): Promise<AppServices> {
  const devConfiguration = (await (await fetch('/dev-configuration')).json()) as DevConfiguration;
  const services = addFakes(createPreviewServices(createConfiguration(window.location.origin), devConfiguration));
  if (new URLSearchParams(window.location.search).get('seed') !== 'none') await seedData(services, devConfiguration);
  return services;
}

async function createPhoneServices(): Promise<AppServices> {
  // The device adapters load native modules, which throw in a browser.
  const { createDeviceServices } = await import('@/services/device/createDeviceServices');
  const services = addFakes(createDeviceServices(createConfiguration(`http://${Constants.expoConfig?.hostUri}`)));
  await seedData(services);
  return services;
}

export function createDevServices(): Promise<AppServices> {
  return Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
}
