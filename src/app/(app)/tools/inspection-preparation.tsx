import { ChecklistScreen } from '@/components/tools/checklist-screen';
import { Text } from '@/components/ui/text';
import { useChecklist } from '@/lib/checklists/use-checklist';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildChecklistSections } from '@/lib/tools/checklist-sections';

export default function InspectionPreparationScreen() {
  const locale = useLocale();
  const { t } = locale;
  const checklist = useChecklist('inspection');

  return (
    <ChecklistScreen
      title={t('tools.checklists.inspectionTitle')}
      subject={undefined}
      sections={buildChecklistSections('inspection', locale)}
      checklist={checklist}
    >
      <Text variant="small" tone="muted">
        {t('tools.checklists.inspectionBasis')}
      </Text>
    </ChecklistScreen>
  );
}
