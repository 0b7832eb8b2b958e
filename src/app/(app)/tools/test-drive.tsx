import { ChecklistNoteField } from '@/components/checklists/checklist-note-field';
import { ChecklistScreen } from '@/components/tools/checklist-screen';
import { useChecklist } from '@/lib/checklists/use-checklist';
import { MAX_SHORT_TEXT_LENGTH } from '@/lib/forms/field-schemas';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildChecklistSections } from '@/lib/tools/checklist-sections';

/** The entry whose note names the car. */
const CAR_ITEM_ID = 'car';

export default function TestDriveScreen() {
  const locale = useLocale();
  const { t } = locale;
  const checklist = useChecklist('test-drive');

  return (
    <ChecklistScreen
      title={t('tools.catalog.test-drive.title')}
      subject={checklist.entries[CAR_ITEM_ID]?.note.trim()}
      sections={buildChecklistSections('testDrive', locale)}
      checklist={checklist}
    >
      <ChecklistNoteField
        checklist={checklist}
        itemId={CAR_ITEM_ID}
        label={t('tools.checklists.car')}
        placeholder={t('tools.checklists.carPlaceholder')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        optional
      />
    </ChecklistScreen>
  );
}
