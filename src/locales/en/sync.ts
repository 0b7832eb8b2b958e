export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  lastSynced: 'Last synced {{time}}',
  neverSynced: 'Not synced on this device yet',
  status: {
    attention: 'Please check',
    offline: 'You’re offline',
    failed: 'Sync interrupted',
    syncing: 'Syncing',
    synced: 'Up to date',
  },
  explanation: {
    attention: 'Nothing is lost. Everything below stays on this device until you decide.',
    offline: 'Keep going. Your changes are saved on this device and sync once you’re back online.',
    failed: 'Radstand can’t be reached right now. Your changes are safe here, and we keep trying.',
    syncing: 'You can keep using the app in the meantime.',
    synced: 'Everything is saved in your account and available on all your devices.',
  },
  queued: 'Waiting to sync',
  operations: { created: 'New', edited: 'Changed', deleted: 'Deleted' },
  types: {
    vehicle: 'Vehicle',
    customField: 'Custom field',
    recallRepair: 'Recall',
    research: 'Research',
  },
  fields: {
    name: 'Name',
    value: 'Value',
    status: 'Status',
    coverPhoto: 'Cover',
    ownPhoto: 'Own photo',
  },
  conflict: {
    title: 'Changed on two devices',
    device: { local: 'This device', remote: 'Other device' },
    current: 'In use',
    losing: 'Set aside',
    keep: { local: 'Keep this one', remote: 'Keep the other' },
    emptyValue: 'Empty',
    noDifferences: 'The details of both versions are the same.',
    resolved: 'Version saved',
  },
  rejection: {
    title: 'Only on this device',
    reasons: {
      vehicle_limit_reached: {
        title: 'Your garage is full',
        message:
          'The free plan syncs {{limit}} vehicles. This one and its entries follow by themselves once you upgrade or mark another as sold.',
      },
      record_deleted: {
        title: 'Deleted on another device',
        message: 'Your change can no longer be applied. You can still look at it here.',
      },
      not_accessible: {
        title: 'Vehicle no longer available',
        message: 'It was deleted, or you no longer have access to it.',
      },
      not_permitted: {
        title: 'Change not allowed',
        message: 'Your account can’t make this change.',
      },
      invalid_values: {
        title: 'Details not accepted',
        message: 'One of the details isn’t valid. Correct it and save again.',
      },
    },
    retried: 'Queued again',
    discard: 'Discard',
    discardTitle_one: 'Discard this change?',
    discardTitle_other: 'Discard {{countText}} changes?',
    discardDescription:
      'This device goes back to what is saved in your account. This can’t be undone.',
    confirmDiscard: 'Discard for good',
    discarded: 'Discarded',
  },
  signOut: {
    title_one: '1 change isn’t synced',
    title_other: '{{countText}} changes aren’t synced',
    message_one: 'It stays on this device only, until you sign in here again with this account.',
    message_other: 'They stay on this device only, until you sign in here again with this account.',
  },
};
