import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  MAX_PHOTO_EDGE_PIXELS,
  PHOTO_JPEG_QUALITY,
} from '../../config/constants';

/**
 * Encodes the image at `uri` as an upright JPEG without metadata, reduced to
 * MAX_PHOTO_EDGE_PIXELS on its long edge, and resolves with a temporary file's URI.
 */
export async function encodePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let originalImage;
  let resizedImage;
  try {
    // The decoded size accounts for EXIF orientation; the size that the picker reports may not.
    originalImage = await context.renderAsync();
    const { width, height } = originalImage;
    if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
      context.resize(
        width > height
          ? { width: MAX_PHOTO_EDGE_PIXELS }
          : { height: MAX_PHOTO_EDGE_PIXELS },
      );
      resizedImage = await context.renderAsync();
    }
    const result = await (resizedImage ?? originalImage).saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return result.uri;
  } finally {
    context.release();
    originalImage?.release();
    resizedImage?.release();
  }
}
