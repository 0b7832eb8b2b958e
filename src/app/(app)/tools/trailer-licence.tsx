import { Breakdown } from '@/components/tools/breakdown';
import { BreakdownRow } from '@/components/tools/breakdown-row';
import { StepScale } from '@/components/tools/charts/step-scale';
import { FieldPair } from '@/components/tools/field-pair';
import { NumberField } from '@/components/tools/number-field';
import { CombinationDrawing } from '@/components/tools/technical/combination-drawing';
import { ToolScreen } from '@/components/tools/tool-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatQuantity } from '@/lib/tools/format';
import { createTrailerLicenceSchema } from '@/lib/tools/technical/forms';
import {
  findLicenceClass,
  LICENCE_CLASSES,
  TRAILER_LICENCE_SOURCE,
} from '@/lib/tools/technical/trailer-licence';
import { useToolForm } from '@/lib/tools/use-tool-form';

export default function TrailerLicenceScreen() {
  const locale = useLocale();
  const { t } = locale;
  const { control, input, isValid } = useToolForm(createTrailerLicenceSchema(locale), {
    carKg: '2200',
    trailerKg: '1500',
  });
  const licenceClass = findLicenceClass(input.carKg, input.trailerKg);
  const formatWeight = (kilograms: number) => formatQuantity(locale, kilograms, 'kg');
  const combination = {
    label: t('tools.trailerLicence.combination'),
    value: formatWeight(input.carKg + input.trailerKg),
  };
  const weightProps = { control, unit: 'kg', hint: t('tools.trailerLicence.weightHint') };

  return (
    <ToolScreen
      toolId="trailer-licence"
      isValid={isValid}
      result={{ label: t('tools.trailerLicence.result'), value: licenceClass }}
      figures={[combination]}
      drawing={
        <>
          <CombinationDrawing />
          <StepScale
            labels={LICENCE_CLASSES}
            reachedCount={LICENCE_CLASSES.indexOf(licenceClass) + 1}
            status="info"
          />
        </>
      }
      details={
        <Breakdown notes={[t('tools.trailerLicence.capacityNote')]}>
          <BreakdownRow
            {...combination}
            detail={`${formatWeight(input.carKg)} + ${formatWeight(input.trailerKg)}`}
          />
          <BreakdownRow
            label={t('tools.trailerLicence.licenceClass')}
            detail={t(`tools.trailerLicence.rules.${licenceClass}`)}
            value={licenceClass}
            isTotal
          />
        </Breakdown>
      }
      sources={[TRAILER_LICENCE_SOURCE]}
    >
      <FieldPair>
        <NumberField {...weightProps} name="carKg" label={t('tools.trailerLicence.car')} />
        <NumberField {...weightProps} name="trailerKg" label={t('tools.trailerLicence.trailer')} />
      </FieldPair>
    </ToolScreen>
  );
}
