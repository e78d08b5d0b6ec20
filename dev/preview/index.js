import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createFakeBillingService } from '../fakes/billing';
import { createFakeIdentityService } from '../fakes/identity';
import { createFakePushService } from '../fakes/push';
import { chooseLogin, controls, logEvent } from './controls';
import { emulateFontScale } from './fontScale';
import { createDateTimePickerService } from './services/dateTimePicker';
import { createNotificationService } from './services/notifications';
import { createPhotoFileService } from './services/photoFiles';
import { createPhotoPickerService } from './services/photoPicker';
import { createSecureStorageService } from './services/secureStorage';
import { createSharingService } from './services/sharing';
import { createSoundService } from './services/sound';
import { createWidgetService } from './services/widget';

const { apiUrl } = controls;
const secureStorage = createSecureStorageService();

const services = {
  billing: createFakeBillingService({ apiUrl, controls, secureStorage }),
  config: {
    apiUrl,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  },
  dateTimePicker: createDateTimePickerService(),
  identity: createFakeIdentityService({ apiUrl, chooseLogin }),
  keyValueStorage: controls.keyValueStorage,
  notifications: createNotificationService({ controls, logEvent }),
  photoFiles: createPhotoFileService(),
  photoPicker: createPhotoPickerService({ controls }),
  push: createFakePushService({ apiUrl }),
  secureStorage,
  sharing: createSharingService({ logEvent }),
  sound: createSoundService(),
  widget: createWidgetService({ logEvent }),
};

// The panel's buttons call these by name.
Object.assign(controls, {
  grantSubscription: services.billing.grantSubscription,
  lapseSubscription: services.billing.lapseSubscription,
  sendTestMessage: services.push.sendTestMessage,
  deliverReminder: services.notifications.deliverReminder,
  pressNotification: services.notifications.pressNotification,
  launchFromNotification: services.notifications.launchFromNotification,
});

emulateFontScale(controls);

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: { services },
  rootTag: document.getElementById('root'),
});
