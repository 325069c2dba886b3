import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createProductionServices } from '@/services/createProductionServices';

const services = createProductionServices();

registerRootComponent(() => createElement(App, { services }));
