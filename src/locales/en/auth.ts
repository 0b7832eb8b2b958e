export const auth = {
  tagline: 'Recalls, fair prices and costs.\nKnow where your car stands.',
  title: 'Sign in or sign up',
  description: 'We’ll e-mail you a 6-digit code. New accounts start with 10 free credits.',
  email: 'E-mail',
  emailPlaceholder: 'name@example.com',
  sendCode: 'Send code',
  privacySummary: 'Servers in Germany. No tracking.',
  code: {
    screenTitle: 'Sign in',
    title: 'Check your inbox',
    description: 'We sent a code to {{email}}. It is valid for 10 minutes.',
    label: '6-digit code',
    confirm: 'Confirm',
    resend: 'Send a new code',
    resendCountdown: 'New code in {{seconds}} s',
    resent: 'We sent you a new code.',
  },
};
