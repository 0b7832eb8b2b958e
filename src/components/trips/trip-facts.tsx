import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { KeyFigure } from '@/components/ui/key-figure';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import type { Trip } from '@/lib/database/schema/fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { PURPOSE_ICONS } from './purpose-appearance';

export function TripFacts({ trip, driverName }: { trip: Trip; driverName: string }) {
  const { t, formatNumber } = useLocale();
  const styles = useStyles();
  const purposeName = t(`trips.purposes.${trip.purpose}`);
  const facts = [
    {
      icon: MapPin,
      label: t('trips.fields.destination'),
      value: trip.destination,
      detail: trip.partner,
    },
    {
      icon: PURPOSE_ICONS[trip.purpose],
      label: t('trips.fields.purpose'),
      value: purposeName,
      detail: trip.reason,
    },
    { icon: UserRound, label: t('trips.fields.driver'), value: driverName },
    { icon: Signpost, label: t('trips.fields.note'), value: trip.note },
  ].filter(({ value }) => value);
  return (
    <Panel gap="md">
      <Row gap="md" align="flex-end">
        <KeyFigure label={t('trips.fields.startKm')} value={formatNumber(trip.startKm)} />
        <Row aria-hidden gap="none" style={styles.route}>
          <View style={styles.marker} />
          <View style={[styles.line, styles.filled]} />
          <View style={[styles.marker, styles.filled]} />
        </Row>
        <KeyFigure label={t('trips.fields.endKm')} value={formatNumber(trip.endKm)} />
      </Row>
      <Separator />
      {facts.map(({ icon, label, value, detail }) => (
        <Row key={label} gap="md" align="flex-start" accessible>
          <IconPlate icon={icon} />
          <Column grow>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text variant="bodyMedium">{value}</Text>
            {!!detail && <Text variant="small">{detail}</Text>}
          </Column>
        </Row>
      ))}
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  route: { flex: 1, marginBottom: spacing.sm },
  line: { flex: 1, height: 2 },
  marker: {
    width: spacing.md,
    height: spacing.md,
    borderWidth: 2,
    borderColor: colors.info.solid,
    borderRadius: radius.full,
  },
  filled: { backgroundColor: colors.info.solid },
}));
