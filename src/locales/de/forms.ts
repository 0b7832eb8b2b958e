import type { forms as english } from '../en/forms';

export const forms: typeof english = {
  optional: 'optional',
  required: 'Bitte fülle dieses Feld aus.',
  tooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
  invalidCharacters: 'Der Text enthält Zeichen, die sich nicht speichern lassen.',
  invalidEmail: 'Gib eine gültige E-Mail-Adresse ein.',
  invalidInteger: 'Gib eine ganze Zahl ein.',
  invalidDecimal_one: 'Gib eine Zahl mit höchstens einer Nachkommastelle ein.',
  invalidDecimal_other: 'Gib eine Zahl mit höchstens {{count}} Nachkommastellen ein.',
  outOfRange: 'Gib einen Wert von {{min}} bis {{max}} ein.',
  dateOutOfRange: 'Wähle ein Datum zwischen {{min}} und {{max}}.',
  futureDate: 'Das Datum darf nicht in der Zukunft liegen.',
  select: 'Auswählen',
  selectDate: 'Datum wählen',
  clear: '{{label}} entfernen',
  discard: {
    title: 'Änderungen verwerfen?',
    description: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
  },
};
