import CarFront from 'lucide-react-native/icons/car-front';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { ActivityIndicator } from 'react-native';

import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { ExportPeriodFields } from '@/components/fleet-reports/export-period-fields';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAdminFleet } from '@/lib/fleet/use-fleet';
import { EXPORT_FILES, type ExportFile, useExportForm } from '@/lib/fleet-reports/export-form';
import { useShareExport } from '@/lib/fleet-reports/use-share-export';
import { useLocale } from '@/lib/i18n/use-locale';

const ICONS = {
  trips: Route,
  costs: Wallet,
  damages: TriangleAlert,
  vehicles: CarFront,
  drivers: Users,
  audits: ClipboardCheck,
  photos: Images,
};

export default function FleetExportScreen() {
  const locale = useLocale();
  const { t } = locale;
  const fleet = useAdminFleet();
  const { control, handleSubmit } = useExportForm(locale);
  const share = useShareExport();
  const pendingKind = share.isPending ? share.variables.kind : null;
  if (!fleet) return <MissingFleetScreen />;

  const shareFile = (kind: ExportFile) => {
    if (!pendingKind) void handleSubmit((range) => share.mutate({ kind, range }))();
  };

  return (
    <Screen
      title={t('fleetReports.export.title')}
      footer={share.isError && <ErrorNotice error={share.error} />}
    >
      <ExportPeriodFields control={control} />
      <Section title={t('fleetReports.export.files')}>
        <List bordered>
          {EXPORT_FILES.map((kind) => (
            <ListRow
              key={kind}
              icon={ICONS[kind]}
              title={t(`fleetReports.export.kinds.${kind}`)}
              subtitle={t(`fleetReports.export.contents.${kind}`)}
              trailing={
                kind === pendingKind ? (
                  <ActivityIndicator aria-label={t('common.loading')} />
                ) : (
                  <Icon icon={Share} tone="muted" />
                )
              }
              onPress={() => shareFile(kind)}
            />
          ))}
        </List>
        <Text variant="caption" tone="muted">
          {t('fleetReports.export.format')}
        </Text>
      </Section>
    </Screen>
  );
}
