import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/components/app/App';
import { createNativeServices } from '@/services/appServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createNativeServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
