export const profile = {
  tabs: {
    profile: 'Profile',
    diary: 'Diary',
    maintenance: 'Maintenance',
    photos: 'Photos',
    research: 'Research',
  },
  edit: 'Edit vehicle',
  inspection: {
    title: 'Inspection (HU)',
    missing: 'Add the date to get a reminder',
    soon: 'This month',
    overdue: 'Overdue',
  },
  mileage: {
    update: 'Update mileage',
    missing: 'Add km',
    current: 'Last reading: {{mileage}}',
    lower: 'That is less than the last reading of {{mileage}}.',
    muchHigher: 'That is far more than the last reading of {{mileage}}. A typo?',
    belowEntry:
      'A diary entry, maintenance item or trip already has {{mileage}}. Correct that one first.',
    saveAnyway: 'Save anyway',
  },
  sold: {
    action: 'Mark as sold',
    question: 'Mark {{name}} as sold?',
    description: 'The history stays and can still be exported. Reminders stop.',
    undo: 'Mark as not sold',
  },
  delete: {
    action: 'Delete vehicle',
    question: 'Delete {{name}}?',
    description:
      'Its diary, maintenance and photos are deleted for good, on all your devices. To keep the history, mark it as sold instead.',
  },
  customField: {
    title: 'Custom field',
    add: 'Add field',
    label: 'Name',
    type: 'Type',
    value: 'Value',
    types: { text: 'Text', number: 'Number', date: 'Date' },
    examples: { text: 'e.g. Tyre size', number: 'e.g. Tyre pressure', date: 'e.g. Warranty until' },
    delete: 'Delete field',
    deleteDescription: 'The field and its value are removed from this vehicle.',
  },
};
