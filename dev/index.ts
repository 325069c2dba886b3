import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';

import { createDevAppServices } from './app/services';

const services = createDevAppServices();

registerRootComponent(() => createElement(App, { services }));
