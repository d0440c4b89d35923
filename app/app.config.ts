import type {ExpoConfig} from 'expo/config';

const config: ExpoConfig = {
  name: 'Warehouse',
  slug: 'warehouse-delivery-management',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: {bundler: 'metro', output: 'single'},
  experiments: {baseUrl: '/app'},
};

export default config;
