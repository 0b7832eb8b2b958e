export const audits = {
  title: 'Audit plans',
  add: 'New audit plan',
  edit: 'Edit audit plan',
  upcoming: 'Upcoming',
  empty: {
    title: 'Never miss a check',
    description:
      'Start from a template such as the yearly safety check, and keep the result of every audit.',
  },
  locked: {
    title: 'Audit plans come with Business Pro',
    description:
      'Recurring checklists for each vehicle, with due dates and a record of each result.',
  },
  headline: {
    overdue: '{{count}} overdue',
    soon: '{{count}} due soon',
    nothingDue: 'Nothing is due',
    plans_one: '1 plan',
    plans_other: '{{count}} plans',
  },
  due: {
    tileOverdue: 'Audit overdue',
    tileDate: 'Audit {{date}}',
  },
  intervals: {
    days_one: 'Every day',
    days_other: 'Every {{count}} days',
    halfYear: 'Every six months',
    year: 'Every year',
  },
  form: {
    chooseTemplate: 'What do you want to check?',
    custom: 'Custom checklist',
    customHint: 'Start from scratch',
    title: 'Title',
    vehiclesRequired: 'Choose at least one vehicle.',
    interval: 'Interval',
    intervalUnit: 'days',
    nextDue: 'Next due',
    checklist: 'Checklist',
    checklistHint: 'One item per line.',
    checklistLimit: 'Use at most {{itemCount}} lines of {{maxLength}} characters each.',
  },
  complete: {
    action: 'Complete audit',
    date: 'Checked on',
    inspector: 'Checked by',
    note: 'Defects and repair date',
    passed: 'OK',
    failed: 'Defect',
    passRemaining: 'Mark the rest as OK',
    incomplete: 'Mark each item as OK or Defect.',
    saved: 'Saved. Next due on {{date}}',
  },
  results: {
    title: 'Results',
    passed: 'Passed',
    failed_one: '1 defect',
    failed_other: '{{count}} defects',
  },
  delete: {
    title: 'Delete this audit plan?',
    description: 'The results you’ve recorded are kept.',
  },
  templates: {
    safety_check: {
      title: 'Vehicle safety check (UVV)',
      basis: 'At least yearly, by a qualified person (DGUV Vorschrift 70 §\u00a057).',
      checklist:
        'Brakes\nSteering\nTyres\nLights\nGlass and mirrors\nSeats and belts\nLoad securing\nTow bar\nVest, triangle and first-aid kit\nCharging cable',
    },
    driver_check: {
      title: 'Driver’s check',
      basis: 'Before each shift (DGUV Vorschrift 70 §\u00a036).',
      checklist:
        'Visible damage\nTyres\nLights\nLeaks\nWarning lights\nBrakes\nLoad\nEmergency equipment',
    },
    licence_check: {
      title: 'Licence check',
      basis:
        'Before the first trip, then usually every six months. The keeper is liable (StVG §\u00a021).',
      checklist: 'Original licence seen\nClasses and restrictions\nExpiry date',
    },
    driver_instruction: {
      title: 'Driver instruction',
      basis: 'Before first use, then at least yearly (BetrSichV §\u00a012).',
      checklist:
        'Controls and assistance systems\nSecuring the load\nPhone, alcohol and medication\nAccidents and breakdowns\nDriving in winter\nCharging',
    },
    tyre_change: {
      title: 'Tyre change',
      basis: 'Usually in October and April. The keeper is responsible (StVZO §\u00a031).',
      checklist: 'Alpine symbol\nTread depth\nTyre age\nPressure\nWheel bolts retightened',
    },
    charging_cable: {
      title: 'Charging cable test',
      basis: 'Usually yearly (DGUV Vorschrift 3).',
      checklist: 'Plugs\nInsulation\nElectrician’s record',
    },
  },
};
