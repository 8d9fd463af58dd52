import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Vehicle Cases',
  slug: 'vehicle-cases',
  scheme: 'vehiclecases',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default config;
