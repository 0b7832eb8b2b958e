import type { credits as english } from '../en/credits';

export const credits: typeof english = {
  title: 'Credits & Tarife',
  balance: 'Dein Guthaben',
  explanation: '1 Credit reicht für 1 KI-Analyse. Rückruf-Check und Tools sind kostenlos.',
  emptyExplanation: 'Lade auf, um deine nächste Analyse zu starten.',
  available_one: '{{count}} Credit verfügbar',
  available_other: '{{count}} Credits verfügbar',
  storeRefund: 'Kauf erstattet',
  analysisRefund: 'Erstattung: {{analysis}}',
  count_one: '{{count}} Credit',
  count_other: '{{count}} Credits',
  history: 'Verlauf',
  reasons: {
    signup: 'Startguthaben',
    pack: 'Credit-Paket',
    plan_monthly: 'Monatliche Credits',
    analysis: 'Analyse',
    refund: 'Erstattung',
  },
};
