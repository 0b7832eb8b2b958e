import { FormChoiceField } from '@/components/forms/form-choice-field';
import { BreakdownRow } from '@/components/tools/breakdown-row';
import { AlcoholFields } from '@/components/tools/fines/alcohol-fields';
import { DrivingOffenceFields } from '@/components/tools/fines/driving-offence-fields';
import { OverdueInspectionFields } from '@/components/tools/fines/overdue-inspection-fields';
import { ParkingFields } from '@/components/tools/fines/parking-fields';
import { PenaltyBreakdown } from '@/components/tools/fines/penalty-breakdown';
import { PenaltyMeter } from '@/components/tools/fines/penalty-meter';
import { GaragePrefill } from '@/components/tools/garage-prefill';
import { ToolScreen } from '@/components/tools/tool-screen';
import { Notice } from '@/components/ui/notice';
import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildOffenceDefaults, createOffenceSchema } from '@/lib/tools/fines/forms';
import {
  assessOffence,
  getProbationClass,
  isCrime,
  OFFENCE_KINDS,
} from '@/lib/tools/fines/offences';
import { FINES_SOURCE } from '@/lib/tools/fines/penalty';
import { describeOffenceExtent, summarizeOffence } from '@/lib/tools/fines/summary';
import { prefillInspectionDue } from '@/lib/tools/prefill';
import { useToolForm } from '@/lib/tools/use-tool-form';

const FIELDS_BY_KIND = {
  redLight: DrivingOffenceFields,
  distance: DrivingOffenceFields,
  phone: DrivingOffenceFields,
  alcohol: AlcoholFields,
  parking: ParkingFields,
  inspection: OverdueInspectionFields,
};

export default function OffencesScreen() {
  const locale = useLocale();
  const { t } = locale;
  const today = getToday();
  const { control, values, input, isValid, updateValues } = useToolForm(
    createOffenceSchema(locale),
    buildOffenceDefaults(locale, today),
  );
  const penalty = assessOffence(input, today);
  const extent = describeOffenceExtent(input, today, locale);
  const OffenceFields = FIELDS_BY_KIND[values.kind];

  return (
    <ToolScreen
      toolId="offences"
      isValid={isValid}
      {...summarizeOffence(input, penalty, locale)}
      drawing={<PenaltyMeter penalty={penalty} />}
      details={
        isCrime(input) ? (
          <Notice
            status="danger"
            title={t('tools.offences.crimeTitle')}
            message={t('tools.offences.crimeNote')}
          />
        ) : (
          <PenaltyBreakdown
            penalty={penalty}
            probationClass={getProbationClass(input)}
            note={t(`tools.offences.notes.${input.kind}`)}
          >
            {extent && <BreakdownRow {...extent} />}
          </PenaltyBreakdown>
        )
      }
      sources={[FINES_SOURCE]}
    >
      <FormChoiceField
        control={control}
        name="kind"
        label={t('tools.offences.kind')}
        variant="chips"
        options={OFFENCE_KINDS.map((value) => ({
          value,
          label: t(`tools.offences.kinds.${value}`),
        }))}
      />
      {values.kind === 'inspection' && (
        <GaragePrefill buildPrefill={prefillInspectionDue} onPrefill={updateValues} />
      )}
      <OffenceFields control={control} values={values} />
    </ToolScreen>
  );
}
