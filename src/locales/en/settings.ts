export const settings = {
  title: 'Settings',
  summary: 'E-mail, language, your data',
  version: 'Version {{version}}',
  sections: { general: 'General', data: 'Your data', about: 'About Radstand' },
  language: { title: 'Language', system: 'Device language', de: 'Deutsch', en: 'English' },
  email: {
    title: 'Change e-mail',
    newAddress: 'New e-mail address',
    steps: {
      code: { title: 'New address', detail: 'Gets a code to confirm' },
      notice: { title: 'Old address', detail: 'Is told about the change' },
      signOut: { title: 'Other devices', detail: 'Are signed out' },
    },
    done: 'Your e-mail address has been changed.',
  },
  export: {
    title: 'Export all data',
    headline: 'One ZIP file of about',
    size: '{{megabytes}} MB',
    vehicleCount: 'Vehicles',
    diaryEntryCount: 'Diary entries',
    researchCount: 'Analyses',
    photoCount: 'Photos',
    description: 'Records come as JSON files, photos as JPEG.',
    otherData: 'All your other data',
    otherDataDetail: 'Maintenance, credits, parking spots and more',
    unsynced_one: '1 change is only on this device so far, and will be missing from the file.',
    unsynced_other:
      '{{count}} changes are only on this device so far, and will be missing from the file.',
    openSync: 'Show sync status',
    fleet:
      'From {{name}}, the file holds your own records. Admins can export the rest under Fleet.',
    action: 'Export ZIP file',
    pending: 'Keep Radstand open until the file is ready.',
  },
  deletion: {
    title: 'Delete account',
    headline: 'This is final',
    description: 'Your data will be erased from our servers and from this device.',
    vehicles_one: '1 vehicle',
    vehicles_other: '{{count}} vehicles',
    vehiclesDetail: 'With diary, maintenance and photos',
    records: 'Everything you saved',
    recordsDetail: 'Analyses, parking spots and checklists',
    credits_one: '1 credit',
    credits_other: '{{count}} credits',
    creditsDetail: 'Credits can’t move to a new account',
    exportFirst: 'Export my data first',
    member: {
      title: 'You’ll leave {{name}}',
      message:
        'The trips, costs and damages that you recorded stay with the fleet, without your name.',
    },
    owner: {
      title: '{{name}} will be deleted too',
      message:
        'You own this fleet. Its vehicles, mileage logs, photos and audits will be deleted for all members. Export what you have to keep.',
      vehicleCount: 'Vehicles',
      memberCount: 'Members',
      tripCount: 'Trips',
      costCount: 'Costs',
      damageCount: 'Damages',
      export: 'Export fleet data',
    },
    subscription: {
      title: '{{plan}} keeps renewing',
      message: 'This doesn’t end a subscription. You must cancel it {{store}}.',
      stores: { app_store: 'in the App Store', google_play: 'on Google Play' },
      cancel: 'Cancel in the store',
    },
    dialog: {
      title: 'Delete your account?',
      description: '{{email}} and all its data will be deleted. You can’t undo this.',
      ownerDescription:
        '{{email}} and the whole fleet {{name}} will be deleted. You can’t undo this.',
      confirm: 'Delete for good',
    },
    done: 'Your account has been deleted.',
    deviceNotCleared: 'Your account has been deleted. Uninstall the app to remove its last files.',
    sessionEnded:
      'You were already signed out. If your account still exists, sign in and delete it again.',
  },
};
