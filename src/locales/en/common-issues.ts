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
};
