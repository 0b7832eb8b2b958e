import type { checklist as english } from '../en/checklist';

export const checklist: typeof english = {
  progress: '{{checkedCount}} von {{itemCount}} abgehakt',
  complete: 'Fertig',
  item: 'Prüfpunkt',
  status: 'Status',
  checked: '✓ Abgehakt',
  open: 'Offen',
  note: 'Notiz',
  notes_one: '1\u00a0Notiz',
  notes_other: '{{count}}\u00a0Notizen',
  editNote: 'Notiz zu: {{label}}',
  closeNote: 'Notiz schließen: {{label}}',
  exportPdf: 'PDF exportieren',
  reset: 'Neu beginnen',
  resetTitle: 'Neu beginnen?',
  resetDescription:
    'Alle Haken und Notizen dieser Liste werden entfernt. Exportiere vorher ein PDF, wenn du sie behalten willst.',
  resetConfirm: 'Haken und Notizen entfernen',
};
