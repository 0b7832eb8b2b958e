import { useController } from 'react-hook-form';

import { useFieldWarning } from '@/components/forms/field-warnings';
import { Field } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { TileGrid } from '@/components/ui/tile-grid';
import type { BodyType, PaintColor } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import type { VehicleFormApi } from '@/lib/vehicles/vehicle-schema';
import { paintColors } from '@/theme/paint-colors';

import { PaintSwatch } from './paint-swatch';
import { PictureOption } from '../picture-option';
import { VehicleThumbnail } from '../vehicle-thumbnail';

const BODY_TYPES: BodyType[] = ['hatchback', 'sedan', 'estate', 'suv', 'coupe', 'van'];
const PAINT_COLORS = Object.keys(paintColors) as PaintColor[];

/** Pressing the selected option clears it. */
export function AppearanceFields({ form: { control } }: { form: VehicleFormApi }) {
  const { t } = useLocale();
  const body = useController({ control, name: 'bodyType' });
  const paint = useController({ control, name: 'paintColor' });
  const bodyWarning = useFieldWarning('bodyType', body.fieldState.isDirty);
  const paintWarning = useFieldWarning('paintColor', paint.fieldState.isDirty);
  return (
    <Section title={t('vehicleForm.appearance')} gap="lg">
      <Field label={t('vehicles.fields.bodyType')} warning={bodyWarning} optional>
        <TileGrid phoneColumnCount={3} tabletColumnCount={6}>
          {BODY_TYPES.map((bodyType) => (
            <PictureOption
              key={bodyType}
              label={t(`vehicles.bodyTypes.${bodyType}`)}
              isSelected={bodyType === body.field.value}
              onPress={() => body.field.onChange(bodyType === body.field.value ? null : bodyType)}
            >
              <VehicleThumbnail vehicle={{ bodyType, paintColor: paint.field.value }} />
            </PictureOption>
          ))}
        </TileGrid>
      </Field>
      <Field label={t('vehicles.fields.paintColor')} warning={paintWarning} optional>
        <TileGrid phoneColumnCount={6} tabletColumnCount={12} rowGap="xs">
          {PAINT_COLORS.map((color) => (
            <PaintSwatch
              key={color}
              color={color}
              isSelected={color === paint.field.value}
              onPress={() => paint.field.onChange(color === paint.field.value ? null : color)}
            />
          ))}
        </TileGrid>
      </Field>
    </Section>
  );
}
