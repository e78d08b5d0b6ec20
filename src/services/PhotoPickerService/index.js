import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { encodePhoto } from './encodePhoto';

// The picker reports no denial on iOS; it shows a black viewfinder. Android needs no permission.
const isCameraDenied = () =>
  Platform.OS === 'ios' && requireNativeModule('CameraPermission').isDenied();

async function openCamera() {
  if (isCameraDenied()) {
    return { errorCode: 'permission' };
  }
  const response = await launchCamera({
    mediaType: 'photo',
    presentationStyle: 'fullScreen',
  });
  // The first launch shows the permission prompt.
  return isCameraDenied() ? { errorCode: 'permission' } : response;
}

const openLibrary = () => launchImageLibrary({ mediaType: 'photo' });

/** Rejects when the picked file cannot be decoded or the JPEG cannot be written. */
async function pickPhoto(source) {
  const { didCancel, errorCode, assets } = await (source === 'camera'
    ? openCamera()
    : openLibrary());
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  return { status: 'picked', uri: await encodePhoto(assets[0].uri) };
}

export function createPhotoPickerService() {
  return { pickPhoto };
}
