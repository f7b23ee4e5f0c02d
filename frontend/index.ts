import './src/app/configureZod';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDeviceServices } from './device';
import { App } from './src/app/App';
import { registerServiceWorker } from './src/app/registerServiceWorker';
import { registerIconSubset } from './src/shared/theme/registerIconSubset';

const services = createDeviceServices();

// Both use files that only `npm run build` generates, so the dev entry point omits them.
registerIconSubset();
registerServiceWorker();
registerRootComponent(() => createElement(App, { services }));
