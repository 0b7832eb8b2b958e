import { Breakdown } from '@/components/tools/breakdown';
import { BreakdownRow } from '@/components/tools/breakdown-row';
import { SplitBar } from '@/components/tools/charts/split-bar';
import { FieldPair } from '@/components/tools/field-pair';
import { NumberField } from '@/components/tools/number-field';
import { ToolScreen } from '@/components/tools/tool-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { calculateFinancing, FINANCING_SOURCE } from '@/lib/tools/costs/financing';
import { createFinancingSchema } from '@/lib/tools/costs/forms';
import { useToolForm } from '@/lib/tools/use-tool-form';

export default function FinancingScreen() {
  const locale = useLocale();
  const { t, formatMoney, formatRoundedMoney, formatNumber } = locale;
  const { control, input, isValid } = useToolForm(createFinancingSchema(locale), {
    priceCents: formatNumber(25_000),
    downPaymentCents: formatNumber(5000),
    monthCount: '48',
    effectiveRatePercent: formatNumber(5.99, 2),
    balloonCents: '',
  });
  const loan = calculateFinancing(input);
  const downPaymentLabel = t('tools.financing.downPayment');
  const balloonLabel = t('tools.financing.balloon');
  const interestLabel = t('tools.financing.interest');

  return (
    <ToolScreen
      toolId="financing"
      isValid={isValid}
      result={{ label: t('tools.financing.result'), value: formatMoney(loan.instalmentCents) }}
      figures={[{ label: interestLabel, value: formatRoundedMoney(loan.interestCents) }]}
      drawing={
        <SplitBar
          parts={[
            { label: t('tools.financing.loan'), value: loan.loanCents },
            { label: interestLabel, value: loan.interestCents },
            { label: downPaymentLabel, value: input.downPaymentCents },
          ]}
        />
      }
      details={
        <Breakdown notes={[t('tools.financing.roundingNote')]}>
          <BreakdownRow label={downPaymentLabel} value={formatMoney(input.downPaymentCents)} />
          <BreakdownRow
            label={t('tools.financing.instalments', { count: input.monthCount })}
            value={formatMoney(loan.instalmentSumCents)}
          />
          {input.balloonCents > 0 && (
            <BreakdownRow label={balloonLabel} value={formatMoney(input.balloonCents)} />
          )}
          <BreakdownRow
            label={t('tools.total')}
            detail={t('tools.financing.interestShare', { amount: formatMoney(loan.interestCents) })}
            value={formatMoney(loan.totalCents)}
            isTotal
          />
        </Breakdown>
      }
      sources={[FINANCING_SOURCE]}
    >
      <FieldPair>
        <NumberField control={control} name="priceCents" label={t('tools.price')} unit="€" />
        <NumberField control={control} name="downPaymentCents" label={downPaymentLabel} unit="€" />
      </FieldPair>
      <FieldPair>
        <NumberField control={control} name="monthCount" label={t('tools.financing.monthCount')} />
        <NumberField
          control={control}
          name="effectiveRatePercent"
          label={t('tools.financing.rate')}
          unit="%"
        />
      </FieldPair>
      <NumberField control={control} name="balloonCents" label={balloonLabel} unit="€" optional />
    </ToolScreen>
  );
}
