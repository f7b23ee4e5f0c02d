import '@/app/configureZod';
import { createDeviceServices } from '@dayfarer/frontend/device';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { TestLogins } from './TestLogins';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);
const signInExtras = createElement(TestLogins);

registerRootComponent(() => createElement(App, { services, signInExtras }));
