import '@/app/configureZod';
import { createDeviceServices } from '@dayfarer/frontend/device';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import type { AppServices } from '@/shared/services';
import { createLocalBilling } from './localBilling';
import { LocalStorePanel } from './LocalStorePanel';
import { TestLogins } from './TestLogins';

const device = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);
const billing = createLocalBilling(device);
const services: AppServices = {
  ...device,
  billing: { ...billing, Controls: () => createElement(LocalStorePanel, { billing }) },
};
const signInExtras = createElement(TestLogins);

registerRootComponent(() => createElement(App, { services, signInExtras }));
