import Coins from 'lucide-react-native/icons/coins';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { useCreditBalance } from '@/lib/credits/use-credits';
import { useLocale } from '@/lib/i18n/use-locale';
import type { AnalysisState } from '@/lib/research/use-analysis';

export function CreditConfirmation({ analysis }: { analysis: AnalysisState }) {
  const { t } = useLocale();
  const balance = useCreditBalance();
  if (!analysis.isConfirming) return null;
  return (
    <ConfirmDialog
      title={t(`research.kinds.${analysis.kind}`)}
      description={analysis.confirmationText}
      confirmLabel={t(`research.confirmation.${analysis.isFree ? 'confirmFree' : 'confirm'}`)}
      onConfirm={analysis.confirm}
      onClose={analysis.cancel}
    >
      {!analysis.isFree && balance !== undefined && (
        <Notice icon={Coins} message={t('research.confirmation.balance', { count: balance })} />
      )}
    </ConfirmDialog>
  );
}
