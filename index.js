// Installs a complete URL class. expo-file-system throws with React Native's own.
import 'expo';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import config from './release.json';
import { App } from './src/App';
import { createBillingService } from './src/services/BillingService';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createIdentityService } from './src/services/IdentityService';
import { createPushService } from './src/services/PushService';

const services = {
  ...createDeviceServices(),
  billing: createBillingService(),
  config,
  identity: createIdentityService({ apiUrl: config.apiUrl }),
  push: createPushService(),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
