export const commonIssues = {
  count_one: '{{count}} known issue',
  count_other: '{{count}} known issues',
  reliability: {
    good: 'Reliable',
    average: 'Average',
    poor: 'Fault-prone',
  },
  severity: {
    high: 'Serious',
    medium: 'Moderate',
    low: 'Minor',
  },
  details: 'Symptoms and costs',
  symptoms: 'Symptoms',
  inspectionTip: 'How to check',
  typicalMileage: 'Typical mileage',
  repairCost: 'Estimated repair cost',
  ownMileage: '● Your car: {{mileage}}',
  buyerAdvice: 'Advice for buyers',
  disclaimer:
    'Written by AI about this model in general, not a diagnosis of one car. Mileages and costs are estimates.',
  submit: 'Find issues',
  heading: 'What tends to break?',
  description:
    'A model’s weak points, with repair costs and advice for buyers.',
  engineHint: 'For example 1.4 TSI. Many issues affect only one engine.',
  engineMissing: 'Add the engine to this car’s profile for a more precise result.',
  openRecent: 'Open your last result',
  reliabilityLabel: 'Compared with its class',
};
