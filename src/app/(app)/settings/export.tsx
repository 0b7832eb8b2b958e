import Share from 'lucide-react-native/icons/share';

import { ExportContents } from '@/components/settings/export-contents';
import { ExportNotices } from '@/components/settings/export-notices';
import { ExportSizeCard } from '@/components/settings/export-size-card';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { useDataExport, useExportSummary } from '@/lib/settings/use-data-export';

export default function DataExportScreen() {
  const { t } = useLocale();
  const { data: summary, error, refetch } = useExportSummary();
  const dataExport = useDataExport();
  const title = t('settings.export.title');

  if (!summary) {
    return (
      <Screen title={title}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[160, 340]} />}
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={dataExport.error} />
      {dataExport.isPending && (
        <Text variant="small" tone="muted" align="center">
          {t('settings.export.pending')}
        </Text>
      )}
      <Button
        label={t('settings.export.action')}
        icon={Share}
        loading={dataExport.isPending}
        onPress={dataExport.mutate}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ExportSizeCard photoByteCount={summary.photoByteCount} />
      <ExportNotices />
      <ExportContents summary={summary} />
    </Screen>
  );
}
