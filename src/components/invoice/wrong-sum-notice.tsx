import Calculator from 'lucide-react-native/icons/calculator';

import { Notice } from '@/components/ui/notice';
import type { InvoiceResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatSumCheck } from '@/lib/invoice/presentation';

export function WrongSumNotice({ result: { sumChecks, currency } }: { result: InvoiceResult }) {
  const locale = useLocale();
  const failedChecks = sumChecks.filter((check) => !check.isCorrect);
  if (failedChecks.length === 0) return null;
  return (
    <Notice
      status="warning"
      icon={Calculator}
      message={failedChecks.map((check) => formatSumCheck(check, currency, locale)).join('\n')}
    />
  );
}
