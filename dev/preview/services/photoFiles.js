const openCache = () => caches.open('photos');
const getCacheKey = fileName => `/photos/${fileName}`;

/** Stores photo files in the browser's Cache Storage, which survives a reload. */
export function createPhotoFileService() {
  const objectUrls = new Map();

  async function readBlob(fileName) {
    const response = await (await openCache()).match(getCacheKey(fileName));
    return response?.blob();
  }

  async function storeFile(url, fileName) {
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(
        `Download of ${fileName} failed with status ${response.status}`,
      );
    }
    await (await openCache()).put(getCacheKey(fileName), response);
  }

  return {
    importFile: storeFile,
    downloadFile: storeFile,
    async getUri(fileName) {
      const blob = await readBlob(fileName);
      if (blob && !objectUrls.has(fileName)) {
        objectUrls.set(fileName, URL.createObjectURL(blob));
      }
      return objectUrls.get(fileName) ?? null;
    },
    async getUploadPart(fileName) {
      return new File([await readBlob(fileName)], fileName, {
        type: 'image/jpeg',
      });
    },
    async deleteFile(fileName) {
      objectUrls.delete(fileName);
      await (await openCache()).delete(getCacheKey(fileName));
    },
    async listFileNames() {
      const requests = await (await openCache()).keys();
      return requests.map(request => request.url.split('/').at(-1));
    },
  };
}
