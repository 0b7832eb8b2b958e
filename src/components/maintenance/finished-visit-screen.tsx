import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { buildNewEntryHref } from '@/lib/diary/entry-draft';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatDueLimits } from '@/lib/maintenance/format-due';
import { getItemIcon } from '@/lib/maintenance/templates';
import type { FinishedVisit } from '@/lib/maintenance/visit-actions';
import { navigateBack } from '@/lib/navigation';

export function FinishedVisitScreen({
  vehicleId,
  nextItems,
  diaryDraft,
}: FinishedVisit & { vehicleId: string }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Screen
      title={t('maintenance.title')}
      footer={
        <>
          <Button
            label={t('maintenance.finish.addToDiary')}
            onPress={() => router.replace(buildNewEntryHref(vehicleId, diaryDraft))}
          />
          <Button label={t('maintenance.finish.skip')} variant="plain" onPress={navigateBack} />
        </>
      }
    >
      <EmptyState
        icon={Check}
        status="success"
        title={t('maintenance.finish.doneTitle')}
        description={t('maintenance.finish.diaryOffer')}
      />
      {nextItems.length > 0 && (
        <Section title={t('maintenance.finish.nextItems')}>
          <List bordered>
            {nextItems.map((item) => (
              <ListRow
                key={item.id}
                icon={getItemIcon(item.template)}
                title={item.title}
                subtitle={formatDueLimits(item, locale)}
              />
            ))}
          </List>
        </Section>
      )}
    </Screen>
  );
}
