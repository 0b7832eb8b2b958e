import { ChecklistNoteField } from '@/components/checklists/checklist-note-field';
import { ChecklistScreen } from '@/components/checklists/checklist-screen';
import { JourneyCard } from '@/components/tools/journey-card';
import { buildChecklistSections } from '@/lib/checklists/sections';
import { useChecklist } from '@/lib/checklists/use-checklist';
import { MAX_SHORT_TEXT_LENGTH } from '@/lib/forms/field-schemas';
import { useLocale } from '@/lib/i18n/use-locale';

/** The entry whose note names the car. */
const CAR_ITEM_ID = 'car';

export default function TestDriveScreen() {
  const locale = useLocale();
  const { t } = locale;
  const checklist = useChecklist('test_drive');
  const carName = checklist.entries[CAR_ITEM_ID]?.note.trim() ?? '';

  return (
    <ChecklistScreen
      title={t('tools.catalog.test-drive.title')}
      subject={carName}
      sections={buildChecklistSections('test_drive', locale)}
      checklist={checklist}
    >
      <JourneyCard
        caption={t('tools.catalog.test-drive.description')}
        items={[
          {
            title: t('tools.checklists.testDrive.title'),
            description: t('tools.checklists.testDrive.description'),
          },
        ]}
      />
      <ChecklistNoteField
        note={carName}
        onSave={(note) => checklist.updateEntry(CAR_ITEM_ID, { note })}
        label={t('tools.checklists.car')}
        placeholder={t('tools.checklists.carPlaceholder')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        optional
      />
    </ChecklistScreen>
  );
}
