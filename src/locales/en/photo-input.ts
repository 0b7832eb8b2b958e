export const photoInput = {
  sources: {
    camera: 'Camera',
    gallery: 'Gallery',
  },
  photo: 'Photo {{position}}',
  remove: 'Remove photo {{position}}',
  count: '{{photoCount}} of up to {{maxCount}} photos',
  failed: {
    camera: 'The camera couldn’t take a photo. Try the gallery.',
    gallery: 'This image couldn’t be opened. Choose another one.',
  },
  denied: {
    title: 'No access to the camera',
    message: 'Choose a photo you already have, or allow the camera in your phone’s settings.',
    openSettings: 'Open settings',
  },
};
