import { requireNativeModule } from 'expo';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createPhotoPickerService } from '.';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const { pickPhoto } = createPhotoPickerService();
const isCameraDenied = jest.fn();
const savedImagesByUri = new Map();
const unreleasedObjects = new Set();

function createSharedObject(members) {
  const sharedObject = {
    ...members,
    release: () => unreleasedObjects.delete(sharedObject),
  };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

/** As in the library, decoding applies the EXIF orientation, and `resize` keeps the ratio and also enlarges. */
function createManipulatorContext({ width, height, orientation = 1 }) {
  let size =
    orientation >= 5 ? { width: height, height: width } : { width, height };
  function createImage(imageSize) {
    async function saveAsync({ format }) {
      const uri = `file:///cache/${savedImagesByUri.size}.jpg`;
      savedImagesByUri.set(uri, { ...imageSize, format });
      return { ...imageSize, uri };
    }
    return createSharedObject({ ...imageSize, saveAsync });
  }
  return createSharedObject({
    renderAsync: async () => createImage(size),
    resize(target) {
      const scale = target.width
        ? target.width / size.width
        : target.height / size.height;
      size = {
        width: Math.round(size.width * scale),
        height: Math.round(size.height * scale),
      };
    },
  });
}

function setPickerResponse(response) {
  launchCamera.mockResolvedValue(response);
  launchImageLibrary.mockResolvedValue(response);
}

function setPickedImage(image) {
  setPickerResponse({
    assets: [
      {
        uri: 'file:///tmp/picked',
        type: 'image/jpg',
        width: image.width,
        height: image.height,
      },
    ],
  });
  ImageManipulator.manipulate.mockImplementation(() =>
    createManipulatorContext(image),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  unreleasedObjects.clear();
  isCameraDenied.mockReturnValue(false);
  requireNativeModule.mockReturnValue({ isDenied: isCameraDenied });
});

test.each([
  [
    { width: 4032, height: 3024, orientation: 6 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 4032, height: 3024 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3000, height: 3000 },
    { width: 1600, height: 1600 },
  ],
])('reduces %j to %j', async (image, expectedSize) => {
  setPickedImage(image);

  const { uri } = await pickPhoto('camera');

  expect(savedImagesByUri.get(uri)).toEqual({
    ...expectedSize,
    format: 'jpeg',
  });
});

test('encodes an 800×600 photo again without enlarging it', async () => {
  setPickedImage({ width: 800, height: 600 });

  const { uri } = await pickPhoto('library');

  expect(savedImagesByUri.get(uri)).toEqual({
    width: 800,
    height: 600,
    format: 'jpeg',
  });
});

test('releases the decoded images', async () => {
  setPickedImage({ width: 4032, height: 3024 });

  await pickPhoto('library');

  expect(unreleasedObjects.size).toBe(0);
});

describe('a file that cannot be decoded', () => {
  beforeEach(() => {
    setPickerResponse({ assets: [{ uri: 'file:///tmp/truncated' }] });
    ImageManipulator.manipulate.mockReturnValue(
      createSharedObject({
        renderAsync: () =>
          Promise.reject(new Error('Could not load the image')),
      }),
    );
  });

  test('rejects with the decoding error', async () => {
    await expect(pickPhoto('library')).rejects.toThrow('Could not load');
  });

  test('releases its context', async () => {
    await expect(pickPhoto('library')).rejects.toThrow();

    expect(unreleasedObjects.size).toBe(0);
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'unavailable'],
])('reports the picker response %j as %s', async (response, expectedStatus) => {
  setPickerResponse(response);

  expect(await pickPhoto('camera')).toEqual({ status: expectedStatus });
});

test('picks from the library while the camera is denied', async () => {
  isCameraDenied.mockReturnValue(true);
  setPickedImage({ width: 800, height: 600 });

  expect(await pickPhoto('library')).toMatchObject({ status: 'picked' });
});

if (Platform.OS === 'ios') {
  test('reports an earlier denial without opening the camera', async () => {
    isCameraDenied.mockReturnValue(true);

    expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('reports a denial at the first prompt, which the picker returns as a cancellation', async () => {
    launchCamera.mockImplementation(async () => {
      isCameraDenied.mockReturnValue(true);
      return { didCancel: true };
    });

    expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
  });
}
