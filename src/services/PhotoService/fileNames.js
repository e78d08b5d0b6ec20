const CACHED_PREFIX = 'cached-';

export const PHOTO_SIZES = ['thumbnail', 'full'];

// The user id keeps one user's unsent photos safe while another is signed in.
const getPendingPrefix = userId => `pending-${userId}-`;

export const getPendingFileName = (userId, photoId) =>
  `${getPendingPrefix(userId)}${photoId}.jpg`;

export const isPendingFileName = (fileName, userId) =>
  fileName.startsWith(getPendingPrefix(userId));

export const getCachedFileName = (photoRef, size) =>
  `${CACHED_PREFIX}${size}-${photoRef.replace(/\W/g, '-')}.jpg`;

export const isCachedFileName = fileName => fileName.startsWith(CACHED_PREFIX);
