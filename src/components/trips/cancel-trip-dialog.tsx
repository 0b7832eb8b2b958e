import { z } from 'zod';

import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Text } from '@/components/ui/text';
import { useLocalWrite } from '@/lib/database/use-local-write';
import { createTextSchema, makeOptional } from '@/lib/forms/field-schemas';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { reviseTrip } from '@/lib/trips/trip-actions';
import type { LogEntry } from '@/lib/trips/trip-log';

export function CancelTripDialog({ entry, onClose }: { entry: LogEntry; onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const write = useLocalWrite();
  const form = useSchemaForm(z.object({ revisionReason: makeOptional(createTextSchema(locale)) }), {
    revisionReason: '',
  });
  const cancelTrip = form.handleSubmit((values) =>
    write.mutate((database) => reviseTrip(database, entry, { ...values, isCancellation: true }), {
      onSuccess: onClose,
    }),
  );
  return (
    <Dialog title={t('trips.cancel.title')} onClose={onClose}>
      <Text tone="muted">{t('trips.cancel.description')}</Text>
      <FormTextField
        control={form.control}
        name="revisionReason"
        label={t('trips.fields.revisionReason')}
        optional
      />
      <ErrorNotice error={write.error} />
      <Column gap="sm">
        <Button
          label={t('trips.cancel.action')}
          variant="destructive"
          disabled={write.isPending}
          onPress={cancelTrip}
        />
        <Button label={t('trips.cancel.keep')} variant="secondary" onPress={onClose} />
      </Column>
    </Dialog>
  );
}
