import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useFormState } from 'react-hook-form';

import { FormDateField } from '@/components/forms/form-date-field';
import { FormMileageField } from '@/components/forms/form-mileage-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { RecordFormScreen } from '@/components/forms/record-form-screen';
import { Button } from '@/components/ui/button';
import type { MaintenanceItem } from '@/lib/database/schema/maintenance';
import { useLocalWrite } from '@/lib/database/use-local-write';
import { showToast } from '@/lib/feedback/toast-store';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildItemInput, createItemSchema, type ItemValues } from '@/lib/maintenance/item-form';
import { reopenItem } from '@/lib/maintenance/visit-actions';
import { createRecord, deleteRecords, updateRecord } from '@/lib/sync/records';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { DoneItemDetails } from './done-item-details';
import { RecurrenceFields } from './recurrence-fields';
import { TemplateField } from './template-field';

interface ItemFormScreenProps {
  vehicle: Vehicle;
  /** The item to edit, as it was when the screen opened. */
  original?: MaintenanceItem;
  draft?: Partial<ItemValues>;
}

export function ItemFormScreen({ vehicle, original, draft = {} }: ItemFormScreenProps) {
  const locale = useLocale();
  const { t } = locale;
  const write = useLocalWrite();
  const form = useSchemaForm(createItemSchema(locale), buildItemInput(original ?? draft, locale));
  const { control } = form;
  const { isDirty } = useFormState({ control });

  function saveValues(values: ItemValues) {
    write.mutate(
      (database) =>
        original
          ? updateRecord(database, 'maintenanceItem', original, values)
          : createRecord(database, 'maintenanceItem', {
              ...values,
              vehicleId: vehicle.id,
              status: 'open',
            }),
      // A draft comes from a screen that does not show the new item.
      { onSuccess: () => draft.title && showToast(t('warningLight.maintenanceAdded')) },
    );
  }

  function openCompletion(itemId: string) {
    router.replace({
      pathname: '/maintenance/completion',
      params: { vehicleId: vehicle.id, itemId },
    });
  }

  return (
    <RecordFormScreen
      title={t(original ? 'maintenance.form.editTitle' : 'maintenance.form.newTitle')}
      isDirty={isDirty}
      write={write}
      onSave={form.handleSubmit(saveValues)}
      deletion={
        original && {
          label: t('maintenance.delete.action'),
          question: t('maintenance.delete.title'),
          description: t('maintenance.delete.description'),
          deleteRecord: (database) => deleteRecords(database, 'maintenanceItem', [original.id]),
        }
      }
    >
      {!original && <TemplateField form={form} mileageKm={vehicle.highestMileageKm} />}
      <FormTextField control={control} name="title" label={t('maintenance.form.title')} />
      {original?.status === 'done' ? (
        <DoneItemDetails
          item={original}
          isReopening={write.isPending || write.isSuccess}
          onReopen={form.handleSubmit(({ title }) =>
            write.mutate((database) => reopenItem(database, { ...original, title })),
          )}
        />
      ) : (
        <>
          <FormDateField
            control={control}
            name="dueDate"
            dependentField="dueKm"
            label={t('maintenance.form.dueDate')}
            hint={t('maintenance.form.dueHint')}
            optional
          />
          <FormMileageField
            control={control}
            name="dueKm"
            label={t('maintenance.form.dueKm')}
            lastMileageKm={vehicle.highestMileageKm}
            optional
          />
          <RecurrenceFields control={control} />
          {original && (
            <Button
              label={t('maintenance.proposed.finish')}
              icon={Check}
              variant="secondary"
              onPress={() => openCompletion(original.id)}
            />
          )}
        </>
      )}
    </RecordFormScreen>
  );
}
