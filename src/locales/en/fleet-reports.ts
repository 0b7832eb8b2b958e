export const fleetReports = {
  costs: {
    title: 'Costs',
    summary: 'By vehicle, category and month',
    byCategory: 'Costs by category',
    byVehicle: 'Costs by vehicle',
    empty: {
      title: 'No costs in this period',
      description: 'Fill-ups and invoices that you or your drivers add to a vehicle appear here.',
    },
  },
  export: {
    title: 'CSV export',
    summary: 'For Excel and your accountant',
    periods: {
      allTime: 'All time',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      thisYear: 'This year',
      lastYear: 'Last year',
      custom: 'Custom',
    },
    startDate: 'From',
    endDate: 'Until',
    endBeforeStart: 'The end can’t be before the start.',
    files: 'Files',
    kinds: {
      trips: 'Trips',
      costs: 'Costs',
      damages: 'Damages',
      vehicles: 'Vehicles',
      drivers: 'Drivers',
    },
    contents: {
      trips: 'With every correction and cancellation',
      costs: 'Each fill-up and invoice',
      damages: 'With repair cost and status',
      vehicles: 'With due dates, distance and costs',
      drivers: 'With vehicles and distance',
    },
    format: 'Made for German Excel: semicolons and decimal commas.',
    failed: 'The file couldn’t be created. Check your connection and try again.',
  },
};
