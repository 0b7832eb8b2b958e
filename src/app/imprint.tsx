import { OperatorDetails } from '@/components/legal/operator-details';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';

export default function ImprintScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('legal.imprint')}>
      <OperatorDetails fields={['representative', 'registerEntry', 'vatId', 'phone', 'email']} />
      <Text variant="caption" tone="muted">
        {t('legal.imprintBasis')}
      </Text>
    </Screen>
  );
}
