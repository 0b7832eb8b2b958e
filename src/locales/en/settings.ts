export const settings = {
  title: 'Settings',
  summary: 'E-mail, language, your data',
  version: 'Version {{version}}',
  sections: { general: 'General', data: 'Your data', about: 'About Radstand' },
  language: { title: 'Language', system: 'Device language', de: 'Deutsch', en: 'English' },
  email: {
    title: 'Change e-mail',
    newAddress: 'New e-mail address',
    explanation:
      'We send a code to the new address. Once you confirm it, we notify your old address and sign out your other devices.',
    done: 'Your e-mail address has been changed.',
  },
  export: {
    title: 'Export all data',
    headline: 'All in one file',
    size: 'ZIP file · about {{megabytes}} MB',
    vehicleCount: 'Vehicles',
    diaryEntryCount: 'Diary entries',
    researchCount: 'Analyses',
    photoCount: 'Photos',
    description:
      'Plus maintenance, parking spots, credits and everything else that we store about you. Records come as JSON files, photos as JPEG.',
    unsynced_one: '1 change is only on this device so far, and will be missing from the file.',
    unsynced_other:
      '{{count}} changes are only on this device so far, and will be missing from the file.',
    openSync: 'Show sync status',
    fleet:
      'From {{name}}, the file holds your own records. Admins export those of all members in the fleet.',
    action: 'Export ZIP file',
    pending: 'Keep Radstand open until the file is ready.',
  },
  deletion: {
    title: 'Delete account',
    headline: 'This is final',
    description: 'Your data is erased from our servers and from this device.',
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
      title: 'You leave {{name}}',
      message:
        'The trips, costs and damages that you recorded stay with the fleet, without your name.',
    },
    owner: {
      title: '{{name}} is deleted too',
      message:
        'You own this fleet. Its vehicles, mileage logs, photos and audits are deleted for all members. Export what you have to keep.',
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
      description: '{{email}} and all its data are deleted. You can’t undo this.',
      ownerDescription: '{{email}} and the whole fleet {{name}} are deleted. You can’t undo this.',
      confirm: 'Delete for good',
    },
    done: 'Your account has been deleted.',
    deviceNotCleared: 'Your account has been deleted. Uninstall the app to remove its last files.',
    sessionEnded:
      'You were already signed out. If your account still exists, sign in and delete it again.',
  },
};
