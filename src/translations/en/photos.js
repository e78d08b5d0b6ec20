export const photos = {
  take: 'Take a photo',
  choose: 'Choose a photo',
  attached: 'Attached photo',
  remove: 'Remove the photo',
  open: 'Open the photo',
  fullScreen: 'The note’s photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',

  openSettings: 'Open Settings',
  denied: {
    camera:
      'Little Shelf isn’t allowed to use the camera. You can allow it in Settings, or save this note without a photo.',
    library:
      'Little Shelf isn’t allowed to see your photos. You can allow it in Settings, or save this note without a photo.',
  },
  unavailable: {
    camera:
      'The camera isn’t available right now. You can choose a photo instead.',
    library:
      'Your photos didn’t open. Try again, or save this note without one.',
  },

  waitingOffline: 'Photo will upload when you’re online',
  waiting: 'Photo is waiting to upload',
  uploading: 'Uploading photo',
  uploadFailed: 'The photo didn’t upload. It’s safe on this phone.',
  retry: 'Retry',
  retryUpload: 'Retry the upload',
  onAnotherPhone: 'A photo is on its way',
  needsConnection: 'This photo will appear when you’re online',
  loadFailed: 'This photo didn’t load',
};
