import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Mitteilungen',
  summary: 'HU, Versicherung, Rückrufe',
  kinds: { inspection: 'HU', insurance: 'Versicherung', recall: 'Neue Rückrufe' },
  reminderTimes: '14 Tage und 1\u00a0Tag vorher',
  recallTimes: 'Täglich geprüft',
  footnote:
    'Die Einstellungen gelten für alle deine Geräte. Wir senden zwischen 9 und 20 Uhr deutscher Zeit, immer ohne Kennzeichen und FIN.',
  next: {
    label: 'Nächste Erinnerung',
    inspection: 'HU für {{name}}',
    insurance: 'Versicherung für {{name}}',
    none: 'Keine Erinnerung geplant',
    addDate: 'Trag bei einem Fahrzeug ein, wann HU oder Versicherung fällig sind.',
    enable: 'Die Erinnerungen an HU und Versicherung sind ausgeschaltet.',
  },
  denied: {
    title: 'Mitteilungen sind aus',
    message:
      'Erlaube Mitteilungen in den Einstellungen deines Handys, damit dich Erinnerungen und Rückrufe erreichen.',
    action: 'Einstellungen öffnen',
  },
  undetermined: {
    title: 'Verpass keine Frist',
    message:
      'Erlaube Mitteilungen, damit dich Erinnerungen und Rückrufe auf diesem Gerät erreichen.',
    action: 'Mitteilungen erlauben',
  },
};
