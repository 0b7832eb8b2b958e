import { useLocalSearchParams } from 'expo-router';
import { Keyboard } from 'react-native';

import { ComponentBanner } from '@/components/recalls/component-banner';
import { GarageRecallLinks } from '@/components/recalls/garage-recall-links';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MakeModelYearFields } from '@/components/vehicle-names/make-model-year-fields';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { openRecallCheck } from '@/lib/recalls/navigation';
import {
  createMakeModelYearSchema,
  EMPTY_MAKE_MODEL_YEAR,
  type MakeModelYearInput,
} from '@/lib/vehicle-names/make-model-year';

export default function RecallFormScreen() {
  const locale = useLocale();
  const { t } = locale;
  const params = useLocalSearchParams<Partial<MakeModelYearInput>>();
  const form = useSchemaForm(createMakeModelYearSchema(locale), {
    ...EMPTY_MAKE_MODEL_YEAR,
    ...params,
  });
  const submitForm = form.handleSubmit((car) => {
    Keyboard.dismiss();
    openRecallCheck(car);
  });
  return (
    <Screen
      title={t('recalls.title')}
      footer={<Button label={t('recalls.form.submit')} onPress={submitForm} />}
    >
      <ComponentBanner categories={['fuel_system', 'airbags', 'brakes']}>
        <Text role="heading" variant="title" tone="onArtwork">
          {t('recalls.form.heading')}
        </Text>
        <Text variant="small" tone="onArtwork">
          {t('recalls.form.description')}
        </Text>
      </ComponentBanner>
      <MakeModelYearFields form={form} onSubmitEditing={submitForm} />
      <GarageRecallLinks />
    </Screen>
  );
}
