import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Rückrufe, faire Preise und Kosten.\nDein Auto im Blick.',
  title: 'Anmelden oder registrieren',
  description: 'Wir mailen dir einen 6-stelligen Code. Neue Konten starten mit 10 Gratis-Credits.',
  email: 'E-Mail',
  emailPlaceholder: 'name@beispiel.de',
  sendCode: 'Code senden',
  privacySummary: 'Server in Deutschland. Kein Tracking.',
  code: {
    screenTitle: 'Anmelden',
    title: 'Schau in dein Postfach',
    description: 'Wir haben einen Code an {{email}} geschickt. Er gilt 10 Minuten.',
    recipient: 'Dein Code gilt 10 Minuten und\u00a0ging\u00a0an',
    label: '6-stelliger Code',
    confirm: 'Bestätigen',
    resend: 'Neuen Code senden',
    resendCountdown: 'Neuer Code in {{seconds}} s',
    resent: 'Wir haben dir einen neuen Code geschickt.',
  },
};
