import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/chip-group';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import type { TypeCandidate } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { getModelName } from '@/lib/vehicles/names';
import type { VehicleFormApi } from '@/lib/vehicles/vehicle-schema';

function applyCandidate(setValue: VehicleFormApi['setValue'], { make, model }: TypeCandidate) {
  setValue('make', make, { shouldDirty: true, shouldValidate: true });
  setValue('model', model ?? '', { shouldDirty: true, shouldValidate: model !== null });
}

function isFilledFrom(candidate: TypeCandidate, { make, model }: TypeCandidate): boolean {
  return make === candidate.make && (model === '' || model === candidate.model);
}

interface TypeCandidatesProps {
  form: VehicleFormApi;
  candidates: TypeCandidate[];
}

/**
 * Fills in make and model, and clears them when the codes change unless the user has edited them.
 * Among several candidates, the model stays empty until one is chosen.
 */
export function TypeCandidates({ form, candidates }: TypeCandidatesProps) {
  const { control, getValues, setValue } = form;
  const { t } = useLocale();
  const [make, model] = useWatch({ control, name: ['make', 'model'] });
  const names = candidates.map((candidate) =>
    getModelName({ make: candidate.make, model: candidate.model ?? '', engine: null }),
  );

  useEffect(() => {
    const [firstCandidate, secondCandidate] = candidates;
    if (!firstCandidate) return;
    applyCandidate(setValue, secondCandidate ? { ...firstCandidate, model: null } : firstCandidate);
    return () => {
      if (!candidates.some((candidate) => isFilledFrom(candidate, getValues()))) return;
      setValue('make', '', { shouldDirty: true });
      setValue('model', '', { shouldDirty: true });
    };
  }, [candidates, getValues, setValue]);

  if (candidates.length === 1) {
    return <Notice status="success" title={names[0]} message={t('typeCodes.source')} />;
  }
  return (
    <Panel>
      <Field label={t('typeCodes.chooseModel')} hint={t('typeCodes.source')}>
        <ChipGroup
          label={t('typeCodes.chooseModel')}
          options={names.map((label, index) => ({ value: index, label }))}
          value={candidates.findIndex((item) => item.make === make && item.model === model)}
          onChange={(index) => applyCandidate(setValue, candidates[index]!)}
        />
      </Field>
    </Panel>
  );
}
