import type { warningLight as english } from '../en/warning-light';

export const warningLight: typeof english = {
  submit: 'Leuchte erkennen',
  guide: {
    title: 'Fotografiere die Leuchte',
    description: 'Halte zuerst sicher an. Geh nah heran und nimm Meldungen im Display mit auf.',
  },
  urgency: {
    stop_now: 'Sofort anhalten',
    workshop_soon: 'Bald zur Werkstatt',
    information: 'Zur Information',
  },
  urgencyAdvice: {
    stop_now: 'Halte sicher an und stelle den Motor ab.',
    workshop_soon: 'Fahre vorsichtig und lass es in den nächsten Tagen prüfen.',
    information: 'Diese Leuchte meldet meist keinen Defekt.',
  },
  nextSteps: 'Nächste Schritte',
  causes: 'Mögliche Ursachen',
  disclaimer:
    'Von einer KI erkannt und formuliert, Fehler sind möglich. Verbindlich ist deine Betriebsanleitung. Halte bei Rot im Zweifel an.',
  addMaintenance: 'Wartung planen',
  maintenanceAdded: 'Wartung eingeplant',
};
