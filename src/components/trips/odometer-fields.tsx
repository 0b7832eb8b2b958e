import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/forms/form-text-field';
import { Column } from '@/components/ui/column';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { parseDecimal } from '@/lib/forms/parse-decimal';
import { useLocale } from '@/lib/i18n/use-locale';
import type { TripForm } from '@/lib/trips/trip-form';

const LONG_TRIP_KM = 1500;

interface OdometerFieldsProps {
  control: TripForm['control'];
  /** Null if the start is not expected to continue from a reading. */
  lastMileageKm: number | null;
}

export function OdometerFields({ control, lastMileageKm }: OdometerFieldsProps) {
  const { t, language, formatMileage } = useLocale();
  const [startText, endText] = useWatch({ control, name: ['startKm', 'endKm'] });
  const startKm = parseDecimal(startText, 0, language);
  const endKm = parseDecimal(endText, 0, language);
  const distanceKm = startKm === null || endKm === null ? 0 : Math.max(endKm - startKm, 0);
  return (
    <Column gap="md">
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormTextField
            control={control}
            name="startKm"
            dependentField={endText ? 'endKm' : undefined}
            label={t('trips.fields.startKm')}
            unit="km"
            inputMode="numeric"
          />
        </Column>
        <Column grow>
          <FormTextField
            control={control}
            name="endKm"
            label={t('trips.fields.endKm')}
            unit="km"
            inputMode="numeric"
          />
        </Column>
      </Row>
      <Row justify="space-between" accessible>
        <Text variant="label" tone="muted">
          {t('trips.fields.distance')}
        </Text>
        <Text variant="figure" tone={distanceKm > 0 ? 'default' : 'muted'}>
          {formatMileage(distanceKm)}
        </Text>
      </Row>
      {startKm !== null && lastMileageKm !== null && startKm !== lastMileageKm && (
        <Notice
          status="warning"
          message={t(startKm > lastMileageKm ? 'trips.form.gap' : 'trips.form.overlap', {
            reading: formatMileage(lastMileageKm),
            distance: formatMileage(startKm - lastMileageKm),
          })}
        />
      )}
      {distanceKm > LONG_TRIP_KM && (
        <Notice status="warning" message={t('trips.form.longDistance')} />
      )}
    </Column>
  );
}
