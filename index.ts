import './src/services/device/installRandomValues';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './src/App';
import { appConfigurationSchema } from './src/services/AppConfiguration';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const services = createDeviceServices(appConfigurationSchema.parse(Constants.expoConfig?.extra));

registerRootComponent(() => createElement(App, { services }));
