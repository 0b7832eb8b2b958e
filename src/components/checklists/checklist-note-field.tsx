import { useState } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import type { Checklist } from '@/lib/checklists/use-checklist';

interface ChecklistNoteFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  checklist: Checklist;
  itemId: string;
}

/** Stores every keystroke. While typing it shows a draft, as a delayed value moves the cursor. */
export function ChecklistNoteField({ checklist, itemId, ...props }: ChecklistNoteFieldProps) {
  const [draft, setDraft] = useState<string | null>(null);

  function changeNote(note: string) {
    setDraft(note);
    checklist.updateEntry(itemId, { note });
  }

  return (
    <TextField
      {...props}
      value={draft ?? checklist.entries[itemId]?.note ?? ''}
      onChangeText={changeNote}
      onBlur={() => setDraft(null)}
    />
  );
}
