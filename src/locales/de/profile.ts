import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  tabs: {
    profile: 'Profil',
    diary: 'Tagebuch',
    maintenance: 'Wartung',
    photos: 'Fotos',
    research: 'Checks',
  },
  edit: 'Fahrzeug bearbeiten',
  inspection: {
    title: 'Nächste HU',
    missing: 'Termin eintragen und erinnern lassen',
    soon: 'Diesen Monat',
    overdue: 'Überfällig',
  },
  mileage: {
    update: 'Kilometerstand eintragen',
    missing: 'km eintragen',
    current: 'Letzter Stand: {{mileage}}',
    lower: 'Das ist weniger als der letzte Stand von {{mileage}}.',
    muchHigher: 'Das ist viel mehr als der letzte Stand von {{mileage}}. Vertippt?',
    belowEntry:
      'Im Tagebuch, bei einer Wartung oder einer Fahrt stehen schon {{mileage}}. Korrigiere den Stand zuerst dort.',
    saveAnyway: 'Trotzdem speichern',
  },
  sold: {
    action: 'Als verkauft markieren',
    question: '{{name}} als verkauft markieren?',
    description: 'Die Historie bleibt und lässt sich weiter exportieren. Erinnerungen enden.',
    undo: 'Als nicht verkauft markieren',
  },
  delete: {
    action: 'Fahrzeug löschen',
    question: '{{name}} löschen?',
    description:
      'Tagebuch, Wartung und Fotos werden auf allen deinen Geräten endgültig gelöscht. Wenn du die Historie behalten willst, markiere das Fahrzeug als verkauft.',
  },
  customField: {
    title: 'Eigenes Feld',
    add: 'Neues Feld',
    label: 'Name',
    type: 'Art',
    value: 'Wert',
    types: { text: 'Text', number: 'Zahl', date: 'Datum' },
    examples: {
      text: 'z. B. Reifengröße',
      number: 'z. B. Reifendruck',
      date: 'z. B. Garantie bis',
    },
    delete: 'Feld löschen',
    deleteDescription: 'Das Feld und sein Wert werden von diesem Fahrzeug entfernt.',
  },
};
