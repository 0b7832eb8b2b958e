import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useIsOnline } from '@/lib/connectivity';
import { useLocale } from '@/lib/i18n/use-locale';
import type { AnalysisState } from '@/lib/research/use-analysis';

import { AnalysisFailureNotice } from './analysis-failure-notice';
import { AnalysisProgressScreen } from './analysis-progress-screen';
import { CreditConfirmation } from './credit-confirmation';

interface AnalysisScreenProps {
  analysis: AnalysisState;
  /** The cost is appended. */
  submitLabel: string;
  canSubmit?: boolean;
  onSubmit(): void;
  /** Buttons inside the failure notice. */
  failureActions?: ReactNode;
  /** The inputs. They unmount while the analysis runs, so the caller holds their state. */
  children: ReactNode;
}

/** The input screen of a paid analysis, with its confirmation, progress and failure. */
export function AnalysisScreen({
  analysis,
  submitLabel,
  canSubmit = true,
  onSubmit,
  failureActions,
  children,
}: AnalysisScreenProps) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  // The progress stays visible during the transition to the result.
  if (analysis.isRunning || analysis.hasSucceeded) {
    return <AnalysisProgressScreen kind={analysis.kind} />;
  }

  return (
    <Screen
      title={t(`research.kinds.${analysis.kind}`)}
      footer={
        <Button
          label={analysis.isFree ? submitLabel : t('research.paidAction', { action: submitLabel })}
          disabled={!canSubmit || !isOnline}
          onPress={onSubmit}
        />
      }
    >
      {isOnline ? (
        <AnalysisFailureNotice failure={analysis.failure}>{failureActions}</AnalysisFailureNotice>
      ) : (
        <Notice icon={WifiOff} message={t('research.offline')} />
      )}
      {children}
      <CreditConfirmation analysis={analysis} />
    </Screen>
  );
}
