import { Platform } from 'react-native';

/** App Review rejects an app whose text names another platform's store. */
export const APP_STORE = Platform.select({
  android: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
  default: { name: 'App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' },
});
