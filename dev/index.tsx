import { registerRootComponent } from 'expo';

import { App } from '@/components/app/App';

import { createDevServices } from './app/devServices';

const services = createDevServices();

registerRootComponent(() => <App services={services} />);
