import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { RecordFormScreen } from '@/components/forms/record-form-screen';
import { ReceiptScan } from '@/components/invoice/receipt-scan';
import { useDatabase } from '@/lib/database/database';
import type { DiaryEntry } from '@/lib/database/schema/diary';
import { useLocalWrite } from '@/lib/database/use-local-write';
import { checkMileage, saveEntry } from '@/lib/diary/entry-actions';
import type { EntryDraft } from '@/lib/diary/entry-draft';
import {
  buildEmptyInput,
  createEntrySchema,
  type EntryValues,
  fillEntryInput,
} from '@/lib/diary/entry-form';
import type { MileageWarning } from '@/lib/diary/mileage-plausibility';
import { showToast } from '@/lib/feedback/toast-store';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { deleteRecords } from '@/lib/sync/records';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { EntryFields } from './entry-fields';
import { MileageWarningDialog } from './mileage-warning-dialog';

interface EntryFormScreenProps {
  vehicle: Vehicle;
  /** The entry to edit, as it was when the screen opened. */
  original?: DiaryEntry;
  draft?: EntryDraft;
}

export function EntryFormScreen({ vehicle, original, draft = {} }: EntryFormScreenProps) {
  const locale = useLocale();
  const { t } = locale;
  const database = useDatabase();
  const write = useLocalWrite();
  const form = useSchemaForm(
    createEntrySchema(locale, original && original.amountCents < 0),
    fillEntryInput(buildEmptyInput(vehicle), original ?? draft, locale),
  );
  const { isDirty } = useFormState({ control: form.control });
  const [mileageWarning, setMileageWarning] = useState<MileageWarning | null>(null);

  function saveValues(values: EntryValues) {
    setMileageWarning(null);
    write.mutate(() => saveEntry(database, { vehicle, original, values }), {
      // A draft comes from a screen that does not show the new entry.
      onSuccess: () => draft.category && showToast(t('invoice.addedToDiary')),
    });
  }

  function saveValuesIfPlausible(values: EntryValues) {
    const warning = checkMileage(database, vehicle, values, original);
    if (warning) setMileageWarning(warning);
    else saveValues(values);
  }

  return (
    <RecordFormScreen
      title={t(original ? 'diary.form.editTitle' : 'diary.form.newTitle')}
      isDirty={isDirty}
      write={write}
      onSave={form.handleSubmit(saveValuesIfPlausible)}
      deletion={
        original && {
          label: t('diary.delete.action'),
          question: t('diary.delete.title'),
          description: t('diary.delete.description'),
          deleteRecord: () => deleteRecords(database, 'diaryEntry', [original.id]),
        }
      }
    >
      {!original && <ReceiptScan vehicle={vehicle} form={form} />}
      <EntryFields form={form} lastMileageKm={vehicle.highestMileageKm} />
      {mileageWarning && (
        <MileageWarningDialog
          warning={mileageWarning}
          onConfirm={form.handleSubmit(saveValues)}
          onClose={() => setMileageWarning(null)}
        />
      )}
    </RecordFormScreen>
  );
}
