import { useMutation } from '@tanstack/react-query';

import { EXPORT_FILES, type ExportFile, useExportForm } from '@/lib/fleet-reports/export-form';
import { ExportPeriodFields } from '~/components/exports/export-period-fields';
import { PAGE_ICONS } from '~/components/shell/page-icons';
import { Button } from '~/components/ui/button';
import { ErrorNotice } from '~/components/ui/error-notice';
import { IconPlate } from '~/components/ui/icon-plate';
import { Page } from '~/components/ui/page';
import { Panel } from '~/components/ui/panel';
import { TextPair } from '~/components/ui/text-pair';
import { downloadExport } from '~/lib/download-export';
import { useLocale } from '~/lib/preferences';

export function ExportsPage() {
  const locale = useLocale();
  const { t } = locale;
  const form = useExportForm(locale);
  const download = useMutation({
    mutationFn: (kind: ExportFile) =>
      form.handleSubmit((range) => downloadExport(kind, range, t))(),
  });

  return (
    <Page name="exports">
      <Panel title={t('diary.history.period')}>
        <ExportPeriodFields control={form.control} />
      </Panel>
      <ErrorNotice error={download.error} />
      <Panel
        title={t('fleetReports.export.files')}
        accessory={<small>{t('fleetReports.export.format')}</small>}
      >
        <ul className="list export-list">
          {EXPORT_FILES.map((kind) => (
            <li key={kind}>
              <IconPlate icon={kind === 'photos' ? 'image' : PAGE_ICONS[kind]} />
              <TextPair
                title={t(`fleetReports.export.kinds.${kind}`)}
                subtitle={t(`fleetReports.export.contents.${kind}`)}
              />
              <Button
                icon="download"
                aria-label={`${t('dashboard.exports.download')}: ${t(`fleetReports.export.kinds.${kind}`)}`}
                isLoading={download.isPending && download.variables === kind}
                onClick={() => download.mutate(kind)}
              >
                {t('dashboard.exports.download')}
              </Button>
            </li>
          ))}
        </ul>
      </Panel>
    </Page>
  );
}
