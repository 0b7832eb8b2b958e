import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormDateField } from '@/components/forms/form-date-field';
import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { FormTextField } from '@/components/forms/form-text-field';
import { RecordFormScreen } from '@/components/forms/record-form-screen';
import { PhotoInput } from '@/components/photo-input/photo-input';
import { Column } from '@/components/ui/column';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import {
  buildDamageInput,
  createDamageSchema,
  DAMAGE_AREAS,
  MAX_PHOTOS_PER_DAMAGE,
} from '@/lib/damages/damage-form';
import { useDamagePhotos } from '@/lib/damages/use-damages';
import { useSaveDamage } from '@/lib/damages/use-save-damage';
import type { Damage } from '@/lib/database/schema/fleet';
import { showToast } from '@/lib/feedback/toast-store';
import { formatModelAndPlate } from '@/lib/fleet/fleet-vehicles';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { getIds } from '@/lib/ids';
import { usePickedPhotos } from '@/lib/photo-input/use-picked-photos';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { DamageDiagram } from './damage-diagram';
import { DamagePhotos } from './damage-photos';

export function DamageFormScreen({ vehicle, damage }: { vehicle: Vehicle; damage?: Damage }) {
  const locale = useLocale();
  const { t } = locale;
  const [original] = useState(damage);
  const [newFiles, setNewFiles] = usePickedPhotos();
  const keptPhotos = useDamagePhotos(vehicle.id, damage?.photoIds ?? []);
  const write = useSaveDamage(vehicle.id, original);
  const { control, handleSubmit } = useSchemaForm(
    createDamageSchema(locale),
    buildDamageInput(original ?? {}, locale),
  );
  const { isDirty } = useFormState({ control });
  const [area, isRepaired] = useWatch({ control, name: ['area', 'isRepaired'] });
  const saveDamage = handleSubmit((values) =>
    write.mutate(
      { values, keptPhotoIds: getIds(keptPhotos), newFiles },
      { onSuccess: () => showToast(t('damages.saved')) },
    ),
  );

  return (
    <RecordFormScreen
      title={t(original ? 'damages.edit' : 'damages.report')}
      isDirty={isDirty || newFiles.length > 0}
      write={write}
      onSave={saveDamage}
    >
      <Column gap="sm" align="center">
        <DamageDiagram area={area} isRepaired={isRepaired} width={200} />
        <Text variant="small" tone="muted">
          {formatModelAndPlate(vehicle)}
        </Text>
      </Column>
      <FormChoiceField
        control={control}
        name="area"
        label={t('damages.fields.area')}
        variant="chips"
        options={DAMAGE_AREAS.map((value) => ({ value, label: t(`damages.areas.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('damages.fields.description')}
        multiline
      />
      <Field label={t('damages.fields.photos')} optional>
        <DamagePhotos photos={keptPhotos} />
        <PhotoInput
          photos={newFiles}
          onChange={setNewFiles}
          maxCount={MAX_PHOTOS_PER_DAMAGE - keptPhotos.length}
        />
      </Field>
      <FormDateField control={control} name="date" label={t('damages.fields.date')} />
      <FormTextField
        control={control}
        name="costCents"
        label={t('damages.fields.cost')}
        unit="€"
        inputMode="decimal"
        optional
      />
      {original && (
        <FormSwitchRow control={control} name="isRepaired" label={t('damages.statuses.repaired')} />
      )}
    </RecordFormScreen>
  );
}
