import {
  MAX_PHOTO_EDGE_PIXELS,
  PHOTO_JPEG_QUALITY,
} from '../../../src/config/constants';

/** Resolves with the chosen file, or null when the browser's dialog is dismissed. */
function chooseFile(source) {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  }
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function encodePhoto(file) {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return URL.createObjectURL(
    await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_JPEG_QUALITY,
    }),
  );
}

/** Picks a photo with a file input. `controls.photoAccess` is 'granted', 'denied' or 'unavailable'. */
export function createPhotoPickerService({ controls }) {
  return {
    async pickPhoto(source) {
      if (controls.photoAccess !== 'granted') {
        return { status: controls.photoAccess };
      }
      const file = await chooseFile(source);
      return file
        ? { status: 'picked', uri: await encodePhoto(file) }
        : { status: 'cancelled' };
    },
  };
}
