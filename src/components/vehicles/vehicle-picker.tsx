import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { ScrollView, StyleSheet } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { SelectField } from '@/components/ui/select-field';
import { useLocale } from '@/lib/i18n/use-locale';
import { getVehicleName } from '@/lib/vehicles/names';
import { useVehicles, type Vehicle } from '@/lib/vehicles/use-vehicles';
import { spacing } from '@/theme/spacing';

import { PictureOption } from './picture-option';
import { VehicleThumbnail } from './vehicle-thumbnail';

const MAX_PICTURE_COUNT = 8;

interface VehiclePickerProps {
  vehicleId: string | null;
  onChange(vehicle: Vehicle | null): void;
  label?: string;
  /** Adds an option with this label that selects no vehicle. */
  noneLabel?: string;
}

/** Selects one of the unsold vehicles. It renders nothing if there is none. */
export function VehiclePicker({ vehicleId, onChange, label, noneLabel }: VehiclePickerProps) {
  const { t } = useLocale();
  const vehicles = useVehicles().filter(({ id, isSold }) => !isSold || id === vehicleId);
  const fieldLabel = label ?? t('garage.vehicle');
  if (vehicles.length === 0) return null;

  if (vehicles.length > MAX_PICTURE_COUNT) {
    const options = vehicles.map((vehicle) => ({
      value: vehicle.id,
      label: getVehicleName(vehicle),
      description: vehicle.plate ?? undefined,
    }));
    return (
      <SelectField<string | null>
        label={fieldLabel}
        options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
        value={vehicleId}
        onChange={(selectedId) => onChange(vehicles.find(({ id }) => id === selectedId) ?? null)}
      />
    );
  }

  return (
    <Field label={fieldLabel}>
      <ScrollView
        role="radiogroup"
        aria-label={fieldLabel}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      >
        {vehicles.map((vehicle) => (
          <PictureOption
            key={vehicle.id}
            label={getVehicleName(vehicle)}
            isSelected={vehicle.id === vehicleId}
            onPress={() => onChange(vehicle)}
          >
            <VehicleThumbnail vehicle={vehicle} width={70} />
          </PictureOption>
        ))}
        {noneLabel !== undefined && (
          <PictureOption label={noneLabel} isSelected={!vehicleId} onPress={() => onChange(null)}>
            <Icon icon={CircleDashed} tone="muted" size="huge" />
          </PictureOption>
        )}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
