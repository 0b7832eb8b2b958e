import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { ChecklistProgress } from '@/components/checklists/checklist-progress';
import { ChecklistSections } from '@/components/checklists/checklist-sections';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { countProgress } from '@/lib/checklists/checklist';
import { useTripChecklist } from '@/lib/holiday-check/use-trip-checklist';
import { useLocale } from '@/lib/i18n/use-locale';

export function TripChecklist({ vehicleId }: { vehicleId: string | null }) {
  const { t } = useLocale();
  const { sections, checklist } = useTripChecklist(vehicleId);
  const progress = countProgress(sections, checklist.entries);

  function clearTicks() {
    for (const itemId of Object.keys(checklist.entries)) {
      checklist.updateEntry(itemId, { isChecked: false });
    }
  }

  return (
    <Column gap="lg">
      <Column>
        <Text role="heading" variant="label" tone="muted">
          {t('holidayCheck.parts.checklist')}
        </Text>
        <ChecklistProgress {...progress} />
      </Column>
      <ChecklistSections sections={sections} checklist={checklist} />
      <Column gap="xs">
        <Button
          label={t('holidayCheck.checklist.countryRules')}
          icon={Globe}
          variant="secondary"
          compact
          onPress={() => router.navigate('/tools/travel-check')}
        />
        {progress.checkedCount > 0 && (
          <Button
            label={t('holidayCheck.checklist.clearTicks')}
            icon={RotateCcw}
            variant="plain"
            compact
            onPress={clearTicks}
          />
        )}
      </Column>
    </Column>
  );
}
