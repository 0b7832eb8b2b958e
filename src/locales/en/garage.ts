export const garage = {
  vehicle: 'Vehicle',
  addVehicle: 'Add vehicle',
  sold: 'Sold',
  notLoaded: 'Radstand can’t be reached. Vehicles from your other devices will appear later.',
  inspectionDue: {
    overdue: 'Inspection overdue',
    soon: 'Inspection this month',
    later: 'Inspection {{date}}',
  },
  insuranceDue: 'Insurance {{date}}',
  insuranceOverdue: 'Insurance overdue',
  recentCosts: 'Costs, 12 months',
  actions: { logCosts: 'Log costs', logMileage: 'Log mileage' },
  upcoming: {
    title: 'Coming up',
    inspection: 'Inspection',
    insurance: 'Insurance',
    overdue: 'Overdue · {{dueText}}',
  },
  empty: {
    title: 'Add your first vehicle',
    description: 'Make, model and year are all it takes.',
    reminders: 'Reminders for inspection and insurance',
    recalls: 'Recalls for your model, free of charge',
    costs: 'All costs and repairs in one place',
  },
  methods: {
    typeCode: 'Enter HSN/TSN',
    typeCodeDescription: 'Two short codes from your registration document',
    manual: 'Enter manually',
    manualDescription: 'Make, model and year are enough',
  },
  limit: {
    title: 'Your garage is full',
    description:
      'The free plan has room for {{limit}} vehicles; sold ones don’t count. Personal Pro has no limit.',
    soldTitle: 'No longer have one of these?',
    soldHint: 'Open it and mark it as sold. Its history stays.',
    deviceOnly:
      'The free plan has room for {{limit}} vehicles. This one stays on this device only, until you upgrade or mark another as sold.',
    badge: 'This device only',
    showPlans: 'See plans',
  },
};
