export const photos = {
  kinds: { vehicle: 'Photo', damage: 'Damage', reg_doc: 'Registration document' },
  label: 'Photo from {{date}}',
  position: '{{position}} of {{total}}',
  cover: 'Cover',
  useAsCover: 'Use as cover',
  removeCover: 'Remove as cover',
  notUploaded: 'Not backed up',
  notDownloaded: 'Loads once you’re connected',
  onOtherDevice: 'Still on another device',
  saveFailed: 'The photo couldn’t be saved. Is your storage full?',
  empty: {
    title: 'No photos yet',
    description:
      'Keep a record of your car’s condition, and choose a cover for the garage. Photos are stored without their location.',
  },
  delete: {
    action: 'Delete photo',
    question: 'Delete this photo?',
    description: 'It is deleted for good, on all your devices.',
  },
};
