import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  edit: 'Bearbeiten',
  save: 'Speichern',
  share: 'Teilen',
  undo: 'Rückgängig',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen',
  loadFailed: 'Laden fehlgeschlagen',
  moreActions: 'Weitere Aktionen',
  showMore: 'Mehr anzeigen',
  done: 'Fertig',
  search: 'Suche',
  noMatches: 'Nichts gefunden.',
  selectAll: 'Alle auswählen',
  tabs: {
    garage: 'Garage',
    research: 'Checks',
    parking: 'Parken',
    tools: 'Tools',
    account: 'Konto',
  },
  notFound: {
    title: 'Seite nicht gefunden',
    description: 'Diese Seite gibt es nicht, oder sie wurde gelöscht.',
    action: 'Zur Garage',
  },
  crash: {
    title: 'Da ist etwas schiefgelaufen',
    description: 'Alles, was du gespeichert hast, ist noch da.',
  },
  documentFooter: 'Erstellt mit Radstand am {{date}}',
};
