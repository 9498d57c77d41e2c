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
};

export default config;
