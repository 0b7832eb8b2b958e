export const notifications = {
  title: 'Notifications',
  summary: 'Inspection, insurance, recalls',
  kinds: { inspection: 'Inspection (HU)', insurance: 'Insurance', recall: 'New recalls' },
  reminderTimes: '14 days and 1 day before',
  recallTimes: 'Checked every day',
  footnote:
    'These settings apply to all your devices. We send between 9:00 and 20:00 German time, and never include a number plate or VIN.',
  next: {
    label: 'Next reminder',
    inspection: 'Inspection for {{name}}',
    insurance: 'Insurance for {{name}}',
    none: 'No reminder planned',
    addDate: 'Add the next inspection or insurance date to a vehicle in your garage.',
    enable: 'Reminders for inspection and insurance are switched off.',
  },
  denied: {
    title: 'Switched off on this device',
    message: 'To get reminders and recall alerts, allow notifications in your phone’s settings.',
    action: 'Open settings',
  },
  undetermined: {
    title: 'Never miss a due date',
    message: 'Allow notifications to get reminders and recall alerts on this device.',
    action: 'Allow notifications',
  },
};
