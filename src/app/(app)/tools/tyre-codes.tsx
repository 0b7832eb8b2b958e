import { FormTextField } from '@/components/forms/form-text-field';
import { Breakdown } from '@/components/tools/breakdown';
import { BreakdownRow } from '@/components/tools/breakdown-row';
import { FieldPair } from '@/components/tools/field-pair';
import { SidewallDrawing } from '@/components/tools/technical/sidewall-drawing';
import { ToolScreen } from '@/components/tools/tool-screen';
import { Notice } from '@/components/ui/notice';
import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatQuantity } from '@/lib/tools/format';
import { createTyreCodesSchema } from '@/lib/tools/technical/forms';
import { assessTyreAge, formatTyreAge, TYRE_CODE_SOURCES } from '@/lib/tools/technical/tyre-codes';
import { useToolForm } from '@/lib/tools/use-tool-form';

const VERDICT_STATUS = { fine: 'success', check: 'warning', replace: 'danger' } as const;

export default function TyreCodesScreen() {
  const locale = useLocale();
  const { t } = locale;
  const today = getToday();
  const { control, input, isValid } = useToolForm(createTyreCodesSchema(locale, today), {
    dot: '2322',
    indices: '91V',
  });
  const { dot } = input;
  const { loadIndex, speedIndex, maxLoadKg, maxSpeedKmh } = input.indices;
  const { monthCount, verdict } = assessTyreAge(dot, today);

  return (
    <ToolScreen
      toolId="tyre-codes"
      isValid={isValid}
      result={{
        label: t(`tools.tyreCodes.${dot.year === null ? 'minimumAge' : 'age'}`),
        value: formatTyreAge(monthCount, locale),
        tone: VERDICT_STATUS[verdict],
      }}
      figures={[
        { label: t('tools.tyreCodes.advice'), value: t(`tools.tyreCodes.${verdict}.label`) },
      ]}
      drawing={<SidewallDrawing dotDigits={dot.digits} indices={`${loadIndex}${speedIndex}`} />}
      details={
        <>
          <Notice
            status={VERDICT_STATUS[verdict]}
            message={t(`tools.tyreCodes.${verdict}.message`)}
          />
          <Breakdown notes={[t('tools.tyreCodes.legalNote')]}>
            <BreakdownRow
              label={t('tools.tyreCodes.produced')}
              value={
                dot.year === null
                  ? t('tools.tyreCodes.before2000')
                  : t('tools.tyreCodes.week', { week: dot.week, year: dot.year })
              }
            />
            <BreakdownRow
              label={t('tools.tyreCodes.maxLoad')}
              detail={t('tools.tyreCodes.loadIndex', { loadIndex })}
              value={formatQuantity(locale, maxLoadKg, 'kg')}
            />
            <BreakdownRow
              label={t('tools.tyreCodes.maxSpeed')}
              detail={t('tools.tyreCodes.speedIndex', { speedIndex })}
              value={formatQuantity(locale, maxSpeedKmh, 'km/h')}
            />
          </Breakdown>
        </>
      }
      sources={TYRE_CODE_SOURCES}
    >
      <FieldPair>
        <FormTextField
          control={control}
          name="dot"
          label={t('tools.tyreCodes.dot')}
          hint={t('tools.tyreCodes.dotHint')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="indices"
          label={t('tools.tyreCodes.indices')}
          hint={t('tools.tyreCodes.indicesHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
        />
      </FieldPair>
    </ToolScreen>
  );
}
