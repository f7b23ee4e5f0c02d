import './src/app/configureZod';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDeviceServices } from './device';
import { App } from './src/app/App';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
