import { Directory, File, Paths } from 'expo-file-system';

function deleteIfExists(file) {
  if (file.exists) {
    file.delete();
  }
}

/** Stores photos by relative file name, because the iOS container path changes between installs. */
export function createPhotoFileService() {
  const directory = new Directory(Paths.document, 'photos');
  const getFile = fileName => new File(directory, fileName);

  // Writes to a temporary file first, so an interrupted write never leaves a partial photo.
  async function writeFile(fileName, writeContent) {
    const temporaryFile = new File(Paths.cache, `${fileName}.partial`);
    try {
      await writeContent(temporaryFile);
      directory.create({ idempotent: true });
      await temporaryFile.move(getFile(fileName), { overwrite: true });
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw error;
    }
  }

  return {
    importFile: (uri, fileName) =>
      writeFile(fileName, file =>
        new File(uri).copy(file, { overwrite: true }),
      ),
    downloadFile: (url, fileName) =>
      writeFile(fileName, file =>
        File.downloadFileAsync(url, file, { idempotent: true }),
      ),
    async getUri(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.uri : null;
    },
    getUploadPart: async fileName => ({
      uri: getFile(fileName).uri,
      name: fileName,
      type: 'image/jpeg',
    }),
    deleteFile: async fileName => deleteIfExists(getFile(fileName)),
    listFileNames: async () =>
      directory.exists ? directory.list().map(file => file.name) : [],
  };
}
