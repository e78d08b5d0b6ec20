import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createFakeIdentityService } from '../fakes/identity';
import { chooseLogin, controls, logEvent } from './controls';
import { createDateTimePickerService } from './services/dateTimePicker';
import { createPhotoFileService } from './services/photoFiles';
import { createPhotoPickerService } from './services/photoPicker';
import { createSecureStorageService } from './services/secureStorage';
import { createSharingService } from './services/sharing';
import { createSoundService } from './services/sound';
import { createWidgetService } from './services/widget';

const { apiUrl } = controls;

const services = {
  config: {
    apiUrl,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  },
  dateTimePicker: createDateTimePickerService(),
  identity: createFakeIdentityService({ apiUrl, chooseLogin }),
  photoFiles: createPhotoFileService(),
  photoPicker: createPhotoPickerService({ controls }),
  secureStorage: createSecureStorageService(),
  sharing: createSharingService({ logEvent }),
  sound: createSoundService(),
  widget: createWidgetService({ logEvent }),
};

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: { services },
  rootTag: document.getElementById('root'),
});
