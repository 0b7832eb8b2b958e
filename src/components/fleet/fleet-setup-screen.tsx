import { z } from 'zod';

import { VehicleGroupBanner } from '@/components/artwork/vehicle-group-banner';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { createOrganization, type OrganizationValues } from '@/lib/api/generated';
import { useFleetMutation } from '@/lib/fleet/use-fleet-query';
import { createRequiredTextSchema } from '@/lib/forms/field-schemas';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';

import { FleetFeatureList } from './fleet-feature-list';
import { InvitationCards } from './invitation-cards';

export function FleetSetupScreen() {
  const locale = useLocale();
  const { t } = locale;
  const form = useSchemaForm(z.object({ name: createRequiredTextSchema(locale) }), { name: '' });
  const creation = useFleetMutation((body: OrganizationValues) => createOrganization({ body }));
  const submitForm = form.handleSubmit((values) => creation.mutate(values));
  return (
    <Screen
      title={t('fleet.title')}
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <Button
            label={t('fleet.setup.action')}
            loading={creation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <InvitationCards />
      <VehicleGroupBanner title={t('fleet.setup.title')}>
        <Text variant="small" tone="onArtwork">
          {t('fleet.setup.description')}
        </Text>
      </VehicleGroupBanner>
      <FormTextField
        control={form.control}
        name="name"
        label={t('fleet.setup.name')}
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      <FleetFeatureList />
    </Screen>
  );
}
