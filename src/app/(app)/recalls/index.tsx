import { useLocalSearchParams } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Keyboard } from 'react-native';

import { GarageRecallLinks } from '@/components/recalls/garage-recall-links';
import { Button } from '@/components/ui/button';
import { ResultHeadline } from '@/components/ui/result-headline';
import { Screen } from '@/components/ui/screen';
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
      <ResultHeadline
        icon={ShieldAlert}
        status="neutral"
        title={t('recalls.form.heading')}
        subtitle={t('recalls.form.description')}
      />
      <MakeModelYearFields form={form} onSubmitEditing={submitForm} />
      <GarageRecallLinks />
    </Screen>
  );
}
