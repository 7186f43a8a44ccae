import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app/app.json' with { type: 'json' };

// The paths of app.json are relative to app/.
const config: ExpoConfig = JSON.parse(
  JSON.stringify(productionConfig.expo).replaceAll('"./', '"../app/'),
);

export default { ...config, platforms: ['ios', 'android', 'web'] } satisfies ExpoConfig;
