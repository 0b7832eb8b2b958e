export const checklist = {
  progress: '{{checkedCount}} of {{itemCount}} checked',
  complete: 'Complete',
  item: 'Check',
  status: 'Status',
  checked: '✓ Checked',
  open: 'Open',
  note: 'Note',
  notes_one: '1\u00a0note',
  notes_other: '{{count}}\u00a0notes',
  editNote: 'Note on: {{label}}',
  closeNote: 'Close the note on: {{label}}',
  exportPdf: 'Export PDF',
  reset: 'Start over',
  resetTitle: 'Start over?',
  resetDescription:
    'This removes all ticks and notes from this list. Export a PDF first if you want to keep them.',
  resetConfirm: 'Remove ticks and notes',
};
