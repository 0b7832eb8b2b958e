export const credits = {
  title: 'Credits & plans',
  balance: 'Your balance',
  explanation: '1 credit pays for 1 AI analysis. Recall checks and tools are free.',
  emptyExplanation: 'Add credits to start your next analysis.',
  available_one: '{{count}} credit available',
  available_other: '{{count}} credits available',
  storeRefund: 'Purchase refunded',
  count_one: '{{count}} credit',
  count_other: '{{count}} credits',
  history: 'History',
  reasons: {
    signup: 'Signup',
    pack: 'Credit pack',
    plan_monthly: 'Monthly plan credits',
    analysis: 'Analysis',
    refund: 'Refund',
  },
};
