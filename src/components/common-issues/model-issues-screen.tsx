import { FormTextField } from '@/components/forms/form-text-field';
import { AnalysisScreen } from '@/components/research/analysis-screen';
import { OutlineSection } from '@/components/research/outline-section';
import { ResultHeadline } from '@/components/ui/result-headline';
import { MakeModelYearFields } from '@/components/vehicle-names/make-model-year-fields';
import { useCommonIssuesAnalysis } from '@/lib/common-issues/use-common-issues';
import { createTextSchema, makeOptional } from '@/lib/forms/field-schemas';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import {
  createMakeModelYearSchema,
  EMPTY_MAKE_MODEL_YEAR,
} from '@/lib/vehicle-names/make-model-year';

export type ModelParams = Partial<Record<'make' | 'model' | 'year' | 'engine', string>>;

export function ModelIssuesScreen({ initialValues }: { initialValues: ModelParams }) {
  const locale = useLocale();
  const { t } = locale;
  const analysis = useCommonIssuesAnalysis();
  const form = useSchemaForm(
    createMakeModelYearSchema(locale).extend({ engine: makeOptional(createTextSchema(locale)) }),
    { ...EMPTY_MAKE_MODEL_YEAR, engine: '', ...initialValues },
  );
  return (
    <AnalysisScreen
      analysis={analysis}
      submitLabel={t('commonIssues.submit')}
      onSubmit={form.handleSubmit((values) => analysis.start(values))}
    >
      <ResultHeadline
        icon={KIND_ICONS.common_issues}
        status="neutral"
        title={t('commonIssues.heading')}
        subtitle={t('commonIssues.description')}
      />
      <MakeModelYearFields form={form} />
      <FormTextField
        control={form.control}
        name="engine"
        label={t('vehicles.fields.engine')}
        hint={t('commonIssues.engineHint')}
        autoCorrect={false}
        optional
      />
      <OutlineSection kind="common_issues" />
    </AnalysisScreen>
  );
}
