import { CreditLedger } from '@/components/credits/credit-ledger';
import { KeyFigure } from '@/components/ui/key-figure';
import { Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCreditBalance } from '@/lib/credits/use-credits';
import { useLocale } from '@/lib/i18n/use-locale';

export default function CreditsScreen() {
  const { t } = useLocale();
  const balance = useCreditBalance();
  return (
    <Screen title={t('credits.title')}>
      {balance !== undefined && (
        <Panel>
          <KeyFigure
            label={t('credits.balance')}
            value={t('credits.count', { count: balance })}
            size="large"
          />
          <Text variant="small" tone="muted">
            {t('credits.explanation')}
          </Text>
        </Panel>
      )}
      <CreditLedger />
    </Screen>
  );
}
