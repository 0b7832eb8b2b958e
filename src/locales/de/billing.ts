import type { billing as english } from '../en/billing';

export const billing: typeof english = {
  yourPlan: 'Dein Tarif',
  freeSummary: 'Für bis zu 3 Fahrzeuge',
  plansTitle: 'Mehr drin im Abo',
  plans: {
    free: 'Kostenlos',
    personal_pro: 'Personal Pro',
    business: 'Business',
    business_pro: 'Business Pro',
  },
  providers: { app_store: 'Apple', google_play: 'Google' },
  perMonth: 'pro Monat',
  features: {
    credits: '{{credits}} Credits jeden Monat',
    vehicles: 'Beliebig viele Fahrzeuge',
    fleet: 'Fuhrpark und Fahrer',
    mileageLog: 'Fahrtenbuch',
    dashboard: 'Web-Dashboard',
    auditPlans: 'Prüfpläne',
  },
  lockedFeature: '{{feature}}: ab {{plan}}',
  planActions: {
    subscribe: { label: '{{plan}} abonnieren', hint: '{{price}} pro Monat · Monatlich kündbar' },
    upgrade: {
      label: 'Auf {{plan}} upgraden',
      hint: '{{price}} pro Monat · Ersetzt dein Abo sofort',
    },
    downgrade: {
      label: 'Zu {{plan}} wechseln',
      hint: '{{price}} pro Monat ab der nächsten Verlängerung',
    },
  },
  planNotices: {
    current: '{{plan}} ist dein aktueller Tarif.',
    scheduled: '{{plan}} beginnt mit der nächsten Verlängerung.',
    otherStore:
      'Dein Abo läuft über {{provider}}. Ändere es dort oder schließe hier ein neues ab, sobald es beendet ist.',
  },
  renewalTerms:
    'Das Abo wird über dein {{provider}}-Konto abgerechnet und verlängert sich jeden Monat automatisch für {{price}}, wenn du nicht spätestens 24 Stunden vor Ende der Laufzeit kündigst. Verwalten und kündigen kannst du es in deinem Store-Konto.',
  renewal: {
    renews: 'Verlängert sich am {{date}}',
    ends: 'Endet am {{date}}',
    changes: 'Wechselt am {{date}} zu {{plan}}',
  },
  manage: 'Abo verwalten oder kündigen',
  restore: 'Käufe wiederherstellen',
  termsOfUse: 'Nutzungsbedingungen',
  packsTitle: 'Guthaben aufladen',
  packsDescription: 'Einmal zahlen. Credits verfallen nie.',
  buyPack: '{{credits}} Credits für {{price}} kaufen',
  perCredit: '{{price}} pro Analyse',
  saving: '−{{percent}}\u00a0%',
  noPrices: {
    title: 'Preise nicht geladen',
    message: 'Prüfe deine Verbindung und ob du im Store angemeldet bist.',
  },
  dismiss: 'OK',
  errorTitle: 'Das hat nicht geklappt',
  outcomes: {
    credited: {
      title: '{{credits}} Credits aufgeladen',
      message: 'Danke! Sie stehen für deine nächste Analyse bereit.',
    },
    subscribed: {
      title: 'Willkommen bei {{plan}}',
      message: 'Du bekommst jetzt und bei jeder Verlängerung {{credits}}\u00a0Credits.',
    },
    scheduled: {
      title: 'Wechsel vorgemerkt',
      message: '{{plan}} beginnt mit der nächsten Verlängerung. Alle deine Daten bleiben erhalten.',
    },
    pending: {
      title: 'Zahlung steht noch aus',
      message:
        'Wir schalten deinen Kauf frei, sobald die Zahlung bestätigt ist. Öffne Radstand dann erneut.',
    },
    unconfirmed: {
      title: 'Dein Kauf ist sicher',
      message:
        'Wir konnten ihn noch nicht bestätigen und versuchen es beim nächsten Öffnen erneut. Du musst nicht noch einmal kaufen.',
    },
    failed: {
      title: 'Kauf nicht abgeschlossen',
      message:
        'Der Store konnte die Zahlung nicht abschließen. Prüfe dein Store-Konto und versuche es erneut.',
    },
    otherStore: {
      title: 'Du hast schon ein Abo',
      message: 'Es läuft in einem anderen Store und lässt sich nur dort ändern.',
    },
    restored: {
      title: 'Käufe wiederhergestellt',
      message: 'Dein Tarif und deine Credits sind auf dem neuesten Stand.',
    },
    nothingToRestore: {
      title: 'Keine Käufe gefunden',
      message: 'Dieses Store-Konto hat kein laufendes Abo und keinen offenen Kauf.',
    },
  },
};
