import { useRef, useState } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

/** Each save starts a sync, so consecutive keystrokes are saved together. */
const SAVE_DEBOUNCE_MS = 300;

interface ChecklistNoteFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  note: string;
  onSave(note: string): void;
}

/** While focused it shows a draft, as a delayed value moves the cursor. */
export function ChecklistNoteField({ note, onSave, ...props }: ChecklistNoteFieldProps) {
  const [draft, setDraft] = useState<string | null>(null);
  // Not cleared on unmount, which can happen without a blur event.
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function changeDraft(text: string) {
    setDraft(text);
    clearTimeout(saveTimer.current);
    saveTimer.current = setTimeout(() => onSave(text), SAVE_DEBOUNCE_MS);
  }

  function flushDraft() {
    clearTimeout(saveTimer.current);
    if (draft !== null) onSave(draft);
    setDraft(null);
  }

  return (
    <TextField {...props} value={draft ?? note} onChangeText={changeDraft} onBlur={flushDraft} />
  );
}
