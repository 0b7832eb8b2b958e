export const billing = {
  yourPlan: 'Your plan',
  freeSummary: 'For up to 3 vehicles',
  plansTitle: 'Get more with a plan',
  plans: {
    free: 'Free',
    personal_pro: 'Personal Pro',
    business: 'Business',
    business_pro: 'Business Pro',
  },
  providers: { app_store: 'Apple', google_play: 'Google' },
  perMonth: 'per month',
  features: {
    credits: '{{credits}} credits a month',
    vehicles: 'Unlimited vehicles',
    fleet: 'Fleet and driver list',
    mileageLog: 'Mileage log',
    dashboard: 'Web dashboard',
    auditPlans: 'Vehicle audit plans',
  },
  lockedFeature: '{{feature}}: needs {{plan}}',
  planActions: {
    subscribe: { label: 'Subscribe to {{plan}}', hint: '{{price}} per month · Cancel any time' },
    upgrade: { label: 'Upgrade to {{plan}}', hint: '{{price}} per month · Replaces your plan now' },
    downgrade: { label: 'Switch to {{plan}}', hint: '{{price}} per month from your next renewal' },
  },
  planNotices: {
    current: '{{plan}} is your current plan.',
    scheduled: '{{plan}} starts at your next renewal.',
    otherStore:
      '{{provider}} bills your subscription. Change it there, or subscribe here once it has ended.',
  },
  renewalTerms:
    'The subscription is charged to your {{provider}} account and renews automatically every month at {{price}}, unless you cancel at least 24 hours before the period ends. You can manage and cancel it in your store account.',
  renewal: {
    renews: 'Renews on {{date}}',
    ends: 'Ends on {{date}}',
    changes: 'Changes to {{plan}} on {{date}}',
  },
  manage: 'Manage or cancel subscription',
  restore: 'Restore purchases',
  termsOfUse: 'Terms of use',
  packsTitle: 'Top up',
  packsDescription: 'Pay once. Credits never expire.',
  buyPack: 'Buy {{credits}} credits for {{price}}',
  perCredit: '{{price}} per analysis',
  saving: '−{{percent}}%',
  noPrices: {
    title: 'Prices didn’t load',
    message: 'Check your connection and that you are signed in to the store.',
  },
  dismiss: 'OK',
  errorTitle: 'That didn’t work',
  outcomes: {
    credited: {
      title: '{{credits}} credits added',
      message: 'Thank you! They are ready for your next analysis.',
    },
    subscribed: {
      title: 'Welcome to {{plan}}',
      message: 'You get {{credits}} credits now and at every renewal.',
    },
    scheduled: {
      title: 'Change scheduled',
      message: '{{plan}} starts at your next renewal. All your data is kept.',
    },
    pending: {
      title: 'Waiting for payment',
      message: 'Once the payment is approved, open Radstand to get your purchase.',
    },
    unconfirmed: {
      title: 'Your purchase is safe',
      message:
        'We couldn’t confirm it yet, and will try again when you next open Radstand. You don’t need to buy it again.',
    },
    failed: {
      title: 'Purchase not completed',
      message: 'The store couldn’t complete the payment. Check your store account and try again.',
    },
    otherStore: {
      title: 'You already have a plan',
      message: 'It was bought in another store and can only be changed there.',
    },
    restored: { title: 'Purchases restored', message: 'Your plan and credits are up to date.' },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active subscription or pending purchase.',
    },
  },
};
