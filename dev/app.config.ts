import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

// The slug and the scheme are those of the development variant, so that a development build opens this project.
const config: ExpoConfig = {
  name: 'Walkdown Dev',
  slug: 'walkdown-development',
  scheme: 'walkdown',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  // A development build reads this file instead of its embedded config, so the variable must be that of the build.
  extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY?.trim()) },
};

export default config;
