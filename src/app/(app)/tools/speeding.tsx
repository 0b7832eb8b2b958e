import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { FieldPair } from '@/components/tools/field-pair';
import { PenaltyBreakdown } from '@/components/tools/fines/penalty-breakdown';
import { PenaltyMeter } from '@/components/tools/fines/penalty-meter';
import { SpeedingVerdict } from '@/components/tools/fines/speeding-verdict';
import { NumberField } from '@/components/tools/number-field';
import { ToolScreen } from '@/components/tools/tool-screen';
import { List } from '@/components/ui/list';
import { useLocale } from '@/lib/i18n/use-locale';
import { createSpeedingSchema } from '@/lib/tools/fines/forms';
import { FINES_SOURCE } from '@/lib/tools/fines/penalty';
import { assessSpeeding, MEASUREMENT_METHODS, SPEEDING_AREAS } from '@/lib/tools/fines/speeding';
import { summarizePenalty } from '@/lib/tools/fines/summary';
import { useToolForm } from '@/lib/tools/use-tool-form';

const CIRCUMSTANCES = ['hasTrailer', 'isSustained', 'isRepeated', 'isIntentional'] as const;

export default function SpeedingScreen() {
  const locale = useLocale();
  const { t } = locale;
  const { control, values, input, isValid } = useToolForm(createSpeedingSchema(locale), {
    area: 'inside',
    limitKmh: '50',
    measuredKmh: '75',
    method: 'stationary',
    hasTrailer: false,
    isSustained: false,
    isRepeated: false,
    isIntentional: false,
  });
  const { penalty, ...speeds } = assessSpeeding(input);
  const circumstances = CIRCUMSTANCES.filter((name) => name !== 'isSustained' || values.hasTrailer);

  return (
    <ToolScreen
      toolId="speeding"
      isValid={isValid}
      {...summarizePenalty(penalty, locale)}
      drawing={
        <>
          <SpeedingVerdict limitKmh={input.limitKmh} {...speeds} />
          <PenaltyMeter penalty={penalty} />
        </>
      }
      details={
        <PenaltyBreakdown penalty={penalty} probationClass="A" note={t('tools.speeding.note')} />
      }
      sources={[FINES_SOURCE]}
    >
      <FieldPair>
        <NumberField
          control={control}
          name="limitKmh"
          label={t('tools.speeding.limit')}
          unit="km/h"
        />
        <NumberField
          control={control}
          name="measuredKmh"
          label={t('tools.speeding.measured')}
          unit="km/h"
        />
      </FieldPair>
      <FormChoiceField
        control={control}
        name="area"
        label={t('tools.speeding.area')}
        variant="segments"
        options={SPEEDING_AREAS.map((value) => ({
          value,
          label: t(`tools.speeding.areas.${value}`),
        }))}
      />
      <FormChoiceField
        control={control}
        name="method"
        label={t('tools.speeding.method')}
        variant="select"
        options={MEASUREMENT_METHODS.map((value) => ({
          value,
          label: t(`tools.speeding.methods.${value}`),
        }))}
      />
      <List>
        {circumstances.map((name) => (
          <FormSwitchRow
            key={name}
            control={control}
            name={name}
            label={t(`tools.speeding.${name}.label`)}
            description={t(`tools.speeding.${name}.description`)}
          />
        ))}
      </List>
    </ToolScreen>
  );
}
