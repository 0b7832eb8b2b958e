import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { MileageWarningDialog } from '@/components/diary/mileage-warning-dialog';
import { FormDateField } from '@/components/forms/form-date-field';
import { FormMileageField } from '@/components/forms/form-mileage-field';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Screen } from '@/components/ui/screen';
import { useDatabase } from '@/lib/database/database';
import { useLocalWrite } from '@/lib/database/use-local-write';
import { checkMileage } from '@/lib/diary/entry-actions';
import type { MileageWarning } from '@/lib/diary/mileage-plausibility';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { findWorkToFinish, type WorkSelection } from '@/lib/maintenance/plan';
import { useMaintenancePlan } from '@/lib/maintenance/use-maintenance';
import { type Completion, type FinishedVisit, finishVisit } from '@/lib/maintenance/visit-actions';
import { createCompletionSchema, isMileageRequired } from '@/lib/maintenance/visit-forms';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { FinishedVisitScreen } from './finished-visit-screen';
import { ItemChecklist } from './item-checklist';

interface CompletionFormScreenProps {
  vehicle: Vehicle;
  selection: WorkSelection;
}

export function CompletionFormScreen({ vehicle, selection }: CompletionFormScreenProps) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const database = useDatabase();
  const write = useLocalWrite<FinishedVisit>();
  const [initialPlan] = useState(useMaintenancePlan(vehicle));
  const { booked, items, date } = findWorkToFinish(initialPlan, selection);
  const { control, handleSubmit } = useSchemaForm(createCompletionSchema(locale, items), {
    date,
    mileageKm: vehicle.highestMileageKm ? formatNumber(vehicle.highestMileageKm) : '',
    items: items.map((item) => item.id),
  });
  const { isDirty } = useFormState({ control });
  const [mileageWarning, setMileageWarning] = useState<MileageWarning | null>(null);

  function saveCompletion(completion: Completion) {
    setMileageWarning(null);
    write.mutate(() => finishVisit(database, completion, booked));
  }

  function saveCompletionIfPlausible(completion: Completion) {
    const warning = checkMileage(database, vehicle, completion);
    if (warning) setMileageWarning(warning);
    else saveCompletion(completion);
  }

  if (items.length === 0) return <NotFoundScreen />;
  if (write.isSuccess) return <FinishedVisitScreen vehicle={vehicle} {...write.data} />;
  return (
    <Screen
      title={t('maintenance.finish.title')}
      footer={
        <>
          <ErrorNotice error={write.error} />
          <Button
            label={t('maintenance.finish.confirm')}
            icon={Check}
            disabled={write.isPending}
            onPress={handleSubmit(saveCompletionIfPlausible)}
          />
        </>
      }
    >
      <ItemChecklist
        control={control}
        name="items"
        label={t('maintenance.finish.items')}
        items={items}
      />
      <FormDateField control={control} name="date" label={t('diary.form.date')} />
      <FormMileageField
        control={control}
        name="mileageKm"
        label={t('diary.form.mileage')}
        lastMileageKm={vehicle.highestMileageKm}
        optional={!isMileageRequired(items)}
      />
      {mileageWarning && (
        <MileageWarningDialog
          warning={mileageWarning}
          onConfirm={handleSubmit(saveCompletion)}
          onClose={() => setMileageWarning(null)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={isDirty} />
    </Screen>
  );
}
