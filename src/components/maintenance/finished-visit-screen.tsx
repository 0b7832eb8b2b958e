import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { ArtworkCard } from '@/components/artwork/artwork-card';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { buildNewEntryHref } from '@/lib/diary/entry-draft';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatDueLimits } from '@/lib/maintenance/format-due';
import { getItemIcon } from '@/lib/maintenance/templates';
import type { FinishedVisit } from '@/lib/maintenance/visit-actions';
import { navigateBack } from '@/lib/navigation';
import { getVehicleArtwork } from '@/lib/vehicles/appearance';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function FinishedVisitScreen({
  vehicle,
  doneItems,
  nextItems,
  diaryDraft,
}: FinishedVisit & { vehicle: Vehicle }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Screen
      title={t('maintenance.title')}
      footer={
        <>
          <Button
            label={t('maintenance.finish.addToDiary')}
            onPress={() => router.replace(buildNewEntryHref(vehicle.id, diaryDraft))}
          />
          <Button label={t('maintenance.finish.skip')} variant="plain" onPress={navigateBack} />
        </>
      }
    >
      <ArtworkCard artwork={getVehicleArtwork(vehicle)}>
        <Text role="heading" variant="title" tone="onArtwork">
          {t('maintenance.finish.doneTitle')}
        </Text>
        <Text variant="label" tone="onArtwork" numberOfLines={2}>
          {doneItems.map((item) => item.title).join(', ')}
        </Text>
      </ArtworkCard>
      <Notice icon={ReceiptText} message={t('maintenance.finish.diaryOffer')} />
      {nextItems.length > 0 && (
        <Section title={t('maintenance.finish.nextItems')} gap="none">
          <List>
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
