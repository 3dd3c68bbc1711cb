import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppContent } from '@/AppContent';
import { AppProviders } from '@/components/AppProviders';
import { createAppStores, type AppStores } from '@/stores/createAppStores';

import { createTestServices, type TestServices } from './createTestServices';

interface RenderOptions {
  services?: TestServices;
  /** Fills the stores before the first render. */
  prepareStores?: (stores: AppStores) => Promise<unknown>;
}

/** Renders `element` with the app's providers and real stores over in-memory services. */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const services = options.services ?? createTestServices();
  const stores = await createAppStores(services);
  await options.prepareStores?.(stores);
  render(
    <AppProviders services={services} stores={stores}>
      {element}
    </AppProviders>,
  );
  await act(() => Promise.resolve());
  return { services, stores };
}

export function renderApp(options?: RenderOptions) {
  return renderWithProviders(<AppContent />, options);
}
