import { type Path, type UseFormReturn, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/forms/form-text-field';
import { Column } from '@/components/ui/column';
import { useLocale } from '@/lib/i18n/use-locale';
import type { MakeModelYearInput } from '@/lib/vehicle-names/make-model-year';
import { suggestMakes, suggestModels } from '@/lib/vehicle-names/suggestions';

import { SuggestionField } from './suggestion-field';

interface MakeModelYearFieldsProps<Values extends MakeModelYearInput, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmitEditing?(): void;
}

export function MakeModelYearFields<Values extends MakeModelYearInput, Output>({
  form: { control, setFocus },
  onSubmitEditing,
}: MakeModelYearFieldsProps<Values, Output>) {
  const { t } = useLocale();
  // TypeScript cannot derive the paths of a generic form from its constraint.
  const makePath = 'make' as Path<Values>;
  const modelPath = 'model' as Path<Values>;
  const yearPath = 'year' as Path<Values>;
  const make: string = useWatch({ control, name: makePath });
  const model: string = useWatch({ control, name: modelPath });
  return (
    <Column gap="lg">
      <SuggestionField
        control={control}
        name={makePath}
        label={t('vehicleNames.make')}
        placeholder={t('vehicleNames.example', { value: 'VW' })}
        suggestions={suggestMakes(make)}
        onComplete={() => setFocus(modelPath)}
      />
      <SuggestionField
        control={control}
        name={modelPath}
        label={t('vehicleNames.model')}
        placeholder={t('vehicleNames.example', { value: suggestModels(make, '')[0] ?? 'Golf' })}
        suggestions={suggestModels(make, model)}
        onComplete={() => setFocus(yearPath)}
      />
      <FormTextField
        control={control}
        name={yearPath}
        label={t('vehicleNames.year')}
        placeholder={t('vehicleNames.example', { value: '2017' })}
        hint={t('vehicleNames.yearHint')}
        inputMode="numeric"
        maxLength={4}
        onSubmitEditing={onSubmitEditing}
      />
    </Column>
  );
}
