import CheckCheck from 'lucide-react-native/icons/check-check';
import FileSearch from 'lucide-react-native/icons/file-search';

import { EmptyState } from '@/components/ui/empty-state';
import { SplitLayout } from '@/components/ui/split-layout';
import { summarizeEntries } from '@/lib/diary-import/summary';
import { useLocale } from '@/lib/i18n/use-locale';

import { ImportSettings, type ImportSettingsProps } from './import-settings';
import { NewestEntries } from './newest-entries';
import { PreviewFigures } from './preview-figures';
import { PreviewNotice } from './preview-notice';
import { RowErrorList } from './row-error-list';

export function PreviewDetails(props: ImportSettingsProps) {
  const { t } = useLocale();
  const { preview } = props;
  const summary = summarizeEntries(preview.newEntries);

  if (!summary) {
    return (
      <>
        {preview.entries.length > 0 ? (
          <EmptyState
            icon={CheckCheck}
            status="success"
            title={t('diaryImport.preview.nothingNew')}
            description={t('diaryImport.preview.duplicates', { count: preview.entries.length })}
          />
        ) : (
          <EmptyState
            icon={FileSearch}
            title={t('diaryImport.preview.noEntries')}
            description={t('diaryImport.preview.noEntriesDescription')}
          />
        )}
        <RowErrorList errors={preview.errors} />
      </>
    );
  }
  return (
    <SplitLayout
      primary={
        <>
          <PreviewFigures summary={summary} />
          <PreviewNotice preview={preview} />
        </>
      }
      secondary={
        <>
          <RowErrorList errors={preview.errors} />
          <NewestEntries entries={summary.newestEntries} />
          <ImportSettings {...props} />
        </>
      }
    />
  );
}
