import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';

import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Column } from '@/components/ui/column';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { ChecklistEntry, ChecklistItem } from '@/lib/checklists/checklist';
import type { Checklist } from '@/lib/checklists/use-checklist';
import { MAX_LONG_TEXT_LENGTH } from '@/lib/forms/field-schemas';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { ChecklistNoteField } from './checklist-note-field';

interface ChecklistRowProps {
  item: ChecklistItem;
  entry: ChecklistEntry | undefined;
  onChange: Checklist['updateEntry'];
}

export function ChecklistRow({ item, entry, onChange }: ChecklistRowProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const note = entry?.note.trim() ?? '';
  const editIcon = note === '' ? MessageSquarePlus : Pencil;

  return (
    <View>
      <Row gap="none" style={styles.row}>
        <Column grow>
          <CheckboxRow
            label={item.label}
            description={item.description}
            checked={entry?.isChecked ?? false}
            onChange={(isChecked) => onChange(item.id, { isChecked })}
          />
        </Column>
        <IconButton
          icon={isEditing ? ChevronUp : editIcon}
          label={t(isEditing ? 'checklist.closeNote' : 'checklist.editNote', { label: item.label })}
          variant="plain"
          onPress={() => setIsEditing(!isEditing)}
        />
      </Row>
      {isEditing && (
        <View style={styles.editor}>
          <ChecklistNoteField
            note={note}
            onSave={(newNote) => onChange(item.id, { note: newNote })}
            label={t('checklist.note')}
            maxLength={MAX_LONG_TEXT_LENGTH}
            multiline
            autoFocus
          />
        </View>
      )}
      {!isEditing && note !== '' && (
        <View style={styles.note}>
          <Text variant="small">{note}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Aligns the icon, rather than its touch target, with the edge of the list.
  row: { marginRight: -spacing.md },
  editor: { marginBottom: spacing.md },
  note: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.fill,
  },
}));
