// Entry point of debug builds: the real device services, with fakes for sign-in, billing and push.

// Installs a complete URL class. expo-file-system throws with React Native's own.
import 'expo';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createFakeBillingService } from './fakes/billing';
import { createFakeIdentityService } from './fakes/identity';
import { createFakePushService } from './fakes/push';
import { getApiUrl } from './phone/apiUrl';
import { addMenuItems, chooseLogin, controls } from './phone/controls';

const apiUrl = getApiUrl();
const deviceServices = createDeviceServices();

const services = {
  ...deviceServices,
  billing: createFakeBillingService({
    apiUrl,
    controls,
    secureStorage: deviceServices.secureStorage,
  }),
  config: {
    apiUrl,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  },
  identity: createFakeIdentityService({ apiUrl, chooseLogin }),
  push: createFakePushService({ apiUrl }),
};

function Root() {
  return <App services={services} />;
}

addMenuItems(services);
AppRegistry.registerComponent(appName, () => Root);
