import '@/services/device/installRandomValues';

import { registerRootComponent } from 'expo';
import { createElement, Suspense, use, type ReactElement } from 'react';

import { App } from '@/App';

import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();

function DevApp(): ReactElement {
  return createElement(App, { services: use(servicesPromise) });
}

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
