import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createNativeServices, type AppServices } from '@/services/appServices';

import { browserAdapters } from './browserAdapters';
import { addBrowserStyles } from './browserStyles';
import { createFakeBilling } from './fakeBilling';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '4000';

function createPlatformServices(): AppServices {
  if (Platform.OS === 'web') {
    addBrowserStyles();
    // End-to-end tests store the address of their own server.
    const apiUrl = localStorage.getItem('dev/apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
    return { ...createNativeServices(apiUrl), ...browserAdapters };
  }
  // `localhost` on a phone is the phone, so the API is on the host that serves the bundle.
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return {
    ...createNativeServices(process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${API_PORT}`),
    canRecordDuringVideoPlayback: !(Platform.OS === 'ios' && isRunningInExpoGo()),
  };
}

export function createDevServices(): AppServices {
  const services = createPlatformServices();
  return { ...services, billing: createFakeBilling(services) };
}
