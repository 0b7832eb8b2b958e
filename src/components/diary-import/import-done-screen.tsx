import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { ArtworkCard } from '@/components/artwork/artwork-card';
import { CategorySplit } from '@/components/diary/category-split';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { KeyFigure } from '@/components/ui/key-figure';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { sumByCategory } from '@/lib/diary/cost-summary';
import type { ImportResult } from '@/lib/diary-import/import-actions';
import { formatImportPeriod, summarizeEntries } from '@/lib/diary-import/summary';
import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';
import { getVehicleArtwork, type VehicleAppearance } from '@/lib/vehicles/appearance';

import { UndoImportDialog } from './undo-import-dialog';

interface ImportDoneScreenProps {
  vehicle: VehicleAppearance;
  result: ImportResult;
  onUndone(): void;
}

export function ImportDoneScreen({ vehicle, result, onUndone }: ImportDoneScreenProps) {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  const { id, fileName, entries } = result;
  const summary = summarizeEntries(entries);
  return (
    <Screen
      title={t('diaryImport.title')}
      footer={<Button label={t('diaryImport.done.openDiary')} onPress={navigateBack} />}
    >
      <ArtworkCard artwork={getVehicleArtwork(vehicle)}>
        <Text role="heading" variant="title" tone="onArtwork">
          {t('diaryImport.done.title', { count: entries.length })}
        </Text>
        {summary && (
          <Text variant="label" tone="onArtwork">
            {formatImportPeriod(summary, locale)}
          </Text>
        )}
      </ArtworkCard>
      {summary && (
        <Column gap="xs">
          <KeyFigure
            size="large"
            label={t('diary.history.total')}
            value={formatMoney(summary.totalCents)}
          />
          <CategorySplit categoryCosts={sumByCategory(summary.costs)} />
        </Column>
      )}
      <Column gap="sm">
        <Button
          label={t('diaryImport.undo.action')}
          icon={Undo2}
          variant="secondary"
          compact
          onPress={() => setIsUndoOpen(true)}
        />
        <Text variant="caption" tone="muted" align="center">
          {t('diaryImport.done.undoHint')}
        </Text>
      </Column>
      {isUndoOpen && (
        <UndoImportDialog
          diaryImport={{ id, fileName, entryCount: entries.length }}
          onUndone={onUndone}
          onCancel={() => setIsUndoOpen(false)}
        />
      )}
    </Screen>
  );
}
