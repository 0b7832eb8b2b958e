export const fleet = {
  title: 'Fleet',
  personal: 'Personal',
  teaser: 'Company cars, drivers and mileage log',
  roles: { admin: 'Admin', driver: 'Driver', owner: 'Owner' },
  roleHints: {
    admin: 'Sees and manages the whole fleet.',
    driver: 'Sees assigned vehicles and their own trips and costs.',
  },
  formerDriver: 'Former driver',
  colleague: 'A colleague',
  vehicles: 'Vehicles',
  vehicleCount_one: '1 vehicle',
  vehicleCount_other: '{{count}} vehicles',
  addCost: 'Add cost',
  showPlans: 'See plans',
  offline:
    'You’re offline. Trips, costs and damages work as usual; managing the fleet needs a connection.',
  incompleteSync: {
    pending: 'The fleet is still loading. Lists and totals aren’t complete yet.',
    failed: 'The fleet hasn’t fully loaded. The rest follows as soon as Radstand can be reached.',
  },
  offer: {
    title: 'All company cars in one\u00a0place',
    description: 'Fleet is part of the Business plans. Your drivers join for free.',
    drivers: 'Invite employees and assign vehicles',
    trips: 'With corrections, totals and PDF',
    damages: 'Reported on the spot, with photos',
    costsTitle: 'Costs and export',
    costs: 'By vehicle and month, also as CSV',
    audits: 'And the web dashboard, with Business Pro',
    driverHint:
      'Drive a company car? Ask your fleet admin to invite {{email}}. You don’t need a plan.',
  },
  setup: {
    title: 'Set up your fleet',
    description: 'Give it a name. Then add vehicles and invite your drivers.',
    name: 'Company name',
    action: 'Create fleet',
  },
  home: {
    thisMonth: 'This month',
    openCount: '{{count}} open',
    dueCount: '{{count}} due',
    invitedCount: '{{count}} invited',
    yourVehicles: 'Your vehicles',
    admins: 'Your fleet admins',
    privacy: 'Admins never see your personal vehicles, research or parking spot.',
    adminLink: 'Drivers, trips, costs',
    driverLink: 'Your trips and damages',
  },
  noVehicles: {
    admin: {
      title: 'No fleet vehicles yet',
      description: 'Add one, or open a personal vehicle and choose “Move to fleet” from its menu.',
    },
    driver: {
      title: 'No vehicle assigned',
      description: 'As soon as an admin assigns you a vehicle, it appears here.',
    },
  },
  lapsed: {
    title: 'The Business plan has ended',
    admin:
      'You can still read and export everything. New entries stay on this device until the plan is renewed.',
    driver:
      'You can still read everything. New entries stay on this device until the plan is renewed.',
    renew: 'Renew plan',
  },
  late: {
    badge: 'Late entry',
    message: 'Received after the driver’s assignment ended on {{date}}.',
  },
  invitation: {
    title: '{{name}} invites you',
    driver:
      'Join the fleet as a driver. You don’t need a plan, and your personal vehicles stay private.',
    admin:
      'Join the fleet as an admin. You don’t need a plan, and your personal vehicles stay private.',
    accept: 'Join fleet',
    decline: 'Decline',
  },
  members: {
    title: 'Drivers',
    invite: 'Invite driver',
    inviteHint: 'They sign in with this address and find the invitation in their Garage.',
    email: 'E-mail',
    name: 'Name',
    nameHint: 'Shown in the mileage log and in reports.',
    role: 'Role',
    send: 'Send invitation',
    sent: 'Invitation sent',
    invited: 'Invited',
    invitedOn: 'Invited on {{date}}, not accepted yet.',
    resend: 'Resend invitation',
    rename: 'Edit name',
    noVehicle: 'No vehicle assigned',
    noVehicleHints: {
      admin: 'An admin can use every vehicle without an assignment.',
      driver: 'Assign one so that they can log trips, costs and damages.',
    },
    allVehicles: 'Access to all vehicles',
    noDriver: 'Nobody assigned',
    assignVehicles: 'Assign vehicles',
    assignDrivers: 'Assign drivers',
  },
  confirmations: {
    withdraw: {
      action: 'Withdraw invitation',
      title: 'Withdraw the invitation?',
      description: '{{name}} can then no longer join the fleet.',
      confirm: 'Withdraw',
    },
    remove: {
      action: 'Remove from fleet',
      title: 'Remove {{name}}?',
      description:
        'The fleet’s vehicles leave their devices. Their trips, costs and damage reports stay with you.',
      confirm: 'Remove',
    },
    promote: {
      action: 'Make admin',
      title: 'Make {{name}} an admin?',
      description:
        'Admins see all vehicles, trips and costs of the fleet, and can invite and remove people.',
      confirm: 'Change role',
    },
    demote: {
      action: 'Make driver',
      title: 'Make {{name}} a driver?',
      description: 'Drivers see only their assigned vehicles and their own trips and costs.',
      confirm: 'Change role',
    },
    leave: {
      action: 'Leave fleet',
      title: 'Leave {{name}}?',
      description:
        'Its vehicles leave your devices. Your trips, costs and damage reports stay with the fleet.',
      confirm: 'Leave',
    },
    delete: {
      action: 'Delete fleet',
      title: 'Delete {{name}}?',
      description:
        'All its vehicles, mileage logs, costs, damages and audits are deleted for everyone, for good. Export what you have to keep first.',
      confirm: 'Delete for good',
      export: 'Export fleet data',
    },
    move: {
      action: 'Move to fleet',
      title: 'Move this vehicle to {{name}}?',
      description:
        'It then belongs to the fleet, with its diary, maintenance and photos, and all admins see it. You can’t move it back.',
      confirm: 'Move vehicle',
    },
  },
  rename: 'Rename fleet',
  addToFleet: 'Fleet vehicle',
  addToFleetHint: 'Belongs to {{name}}. Saving needs a connection.',
  exportPdf: 'Export PDF',
};
