import type { research as english } from '../en/research';

export const research: typeof english = {
  kinds: {
    scan: 'Fahrzeug-Scan',
    price: 'Preis-Check',
    invoice: 'Rechnungs-Check',
    warning_light: 'Warnleuchte',
    common_issues: 'Typische Mängel',
    holiday: 'Urlaubs-Check',
  },
  paidAction: '{{action}} · 1 Credit',
  confirmation: {
    description: 'Diese KI-Analyse kostet 1 Credit. Schlägt sie fehl, bekommst du ihn zurück.',
    balance_one: 'Du hast noch {{count}} Credit.',
    balance_other: 'Du hast {{count}} Credits.',
    confirmFree: 'Kostenlos starten',
    confirm: '1 Credit einlösen',
  },
  progress: {
    scan: 'Fahrzeug wird erkannt',
    price: 'Marktvergleich läuft',
    invoice: 'Positionen werden geprüft',
    warning_light: 'Leuchte wird erkannt',
    common_issues: 'Bekannte Mängel werden gesammelt',
    holiday: 'Dein Auto wird geprüft',
  },
  progressHint:
    'Das dauert bis zu 30 Sekunden. Du musst nicht warten: Das Ergebnis erscheint danach unter „Zuletzt“.',
  leave: 'Im Hintergrund fortsetzen',
  running: 'Läuft',
  refunded: 'Erstattet',
  finished: 'Dein Ergebnis steht unter „Zuletzt“.',
  creditRefunded: 'Dein Credit wurde erstattet',
  offline: 'Du bist offline. Für eine Analyse brauchst du eine Verbindung.',
  photosDiscarded:
    'Deine Fotos werden nach der Analyse verworfen. Gespeichert wird nur das Ergebnis.',
  ai: {
    text: 'KI-Text',
    estimate: 'KI-Schätzung',
  },
  costRange: '{{min}}–{{max}}\u00a0€',
  pdf: 'PDF',
  recent: 'Zuletzt',
  today: 'heute',
  noResults: 'Hier landen deine Ergebnisse. Du kannst sie auch offline öffnen.',
  deletion: {
    action: 'Ergebnis löschen',
    title: 'Dieses Ergebnis löschen?',
    description: 'Es wird von all deinen Geräten entfernt. Das lässt sich nicht rückgängig machen.',
  },
  noVehicleResults: 'Noch keine Ergebnisse zu diesem Auto',
  otherVehicle: 'Anderes Auto',
  chooseVehicle: 'Für welches Auto?',
};
