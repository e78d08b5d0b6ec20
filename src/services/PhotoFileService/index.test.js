import { File, Paths } from 'expo-file-system';
import { requireNativeModule } from 'expo-modules-core';
import { createPhotoFileService } from '.';

// The library's JavaScript runs against the in-memory native module that it ships for tests.
jest.mock('expo-modules-core', () => {
  globalThis.expo = { SharedObject: class {} };
  return {
    requireNativeModule: () =>
      require('../../../node_modules/expo-file-system/mocks/FileSystem'),
  };
});

const PHOTO_URL = 'https://storage.example.test/photo';
const photoFiles = createPhotoFileService();

function createPickedFile(content) {
  const file = new File(Paths.cache, `${content}.jpg`);
  file.write(content);
  return file;
}

const readPhoto = async fileName =>
  new File(await photoFiles.getUri(fileName)).text();

/** On Android a failed download leaves the received bytes in its destination. */
function interruptNextDownload() {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementationOnce(async (_url, destination) => {
      destination.write('partial');
      throw new Error('Unable to download a file');
    });
}

beforeEach(() => requireNativeModule('FileSystem').__resetMockFileSystem());

test('imports a photo into the documents directory', async () => {
  await photoFiles.importFile(createPickedFile('pixels').uri, 'a.jpg');

  expect(await new File(Paths.document, 'photos', 'a.jpg').text()).toBe(
    'pixels',
  );
});

test('keeps the source of an import', async () => {
  const pickedFile = createPickedFile('pixels');

  await photoFiles.importFile(pickedFile.uri, 'a.jpg');

  expect(pickedFile.exists).toBe(true);
});

test('replaces a photo of the same name', async () => {
  await photoFiles.importFile(createPickedFile('first').uri, 'a.jpg');

  await photoFiles.importFile(createPickedFile('second').uri, 'a.jpg');

  expect(await readPhoto('a.jpg')).toBe('second');
});

test('rejects the import of a missing file', async () => {
  await expect(
    photoFiles.importFile(new File(Paths.cache, 'missing.jpg').uri, 'a.jpg'),
  ).rejects.toThrow();
});

test('stores a download', async () => {
  await photoFiles.downloadFile(PHOTO_URL, 'a.jpg');

  expect(await readPhoto('a.jpg')).toBe(`mock:${PHOTO_URL}`);
});

test('leaves no file after an interrupted download', async () => {
  interruptNextDownload();

  await expect(photoFiles.downloadFile(PHOTO_URL, 'a.jpg')).rejects.toThrow(
    'Unable to download',
  );

  expect(await photoFiles.getUri('a.jpg')).toBeNull();
  expect(Paths.cache.list()).toEqual([]);
});

test('describes an upload by uri, name and type', async () => {
  await photoFiles.downloadFile(PHOTO_URL, 'a.jpg');

  expect(await photoFiles.getUploadPart('a.jpg')).toEqual({
    uri: await photoFiles.getUri('a.jpg'),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('lists nothing before the first photo', async () => {
  expect(await photoFiles.listFileNames()).toEqual([]);
});

test('deletes only the named photo', async () => {
  await photoFiles.downloadFile(PHOTO_URL, 'a.jpg');
  await photoFiles.downloadFile(PHOTO_URL, 'b.jpg');

  await photoFiles.deleteFile('a.jpg');

  expect(await photoFiles.listFileNames()).toEqual(['b.jpg']);
});

test('ignores the deletion of a missing photo', async () => {
  await expect(photoFiles.deleteFile('a.jpg')).resolves.toBeUndefined();
});
