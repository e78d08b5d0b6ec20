import { createDateTimePickerService } from './DateTimePickerService';
import { createNotificationService } from './NotificationService';
import { createPhotoFileService } from './PhotoFileService';
import { createPhotoPickerService } from './PhotoPickerService';
import { createSecureStorageService } from './SecureStorageService';
import { createSharingService } from './SharingService';
import { createSoundService } from './SoundService';
import { createWidgetService } from './WidgetService';

/** Creates the services that depend only on the phone. Only entry points import this file. */
export function createDeviceServices() {
  return {
    dateTimePicker: createDateTimePickerService(),
    notifications: createNotificationService(),
    photoFiles: createPhotoFileService(),
    photoPicker: createPhotoPickerService(),
    secureStorage: createSecureStorageService(),
    sharing: createSharingService(),
    sound: createSoundService(),
    widget: createWidgetService(),
  };
}
