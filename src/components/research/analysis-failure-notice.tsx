import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n/use-locale';
import type { AnalysisFailure } from '@/lib/research/analysis-failure';

interface AnalysisFailureNoticeProps {
  failure: AnalysisFailure | null;
  /** Actions below the text. */
  children?: ReactNode;
}

export function AnalysisFailureNotice({ failure, children }: AnalysisFailureNoticeProps) {
  const { t } = useLocale();
  if (!failure) return null;
  return (
    <Notice
      status="danger"
      title={failure.wasRefunded ? t('research.creditRefunded') : undefined}
      message={t(`errors.${failure.code}`)}
    >
      {children}
    </Notice>
  );
}
