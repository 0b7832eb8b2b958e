import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { useCurrentTime } from '@/lib/dates/use-current-time';
import { showErrorToast, showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ onResend }: { onResend(): Promise<unknown> }) {
  const { t } = useLocale();
  const currentTime = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(currentTime);
  const remainingSeconds = RESEND_DELAY_SECONDS - differenceInSeconds(currentTime, sentAt);
  const resendRequest = useMutation({
    mutationFn: onResend,
    onSuccess: () => {
      setSentAt(currentTime);
      showToast(t('auth.code.resent'));
    },
    onError: showErrorToast,
  });

  return (
    <Button
      label={
        remainingSeconds > 0
          ? t('auth.code.resendCountdown', { seconds: remainingSeconds })
          : t('auth.code.resend')
      }
      variant="plain"
      disabled={remainingSeconds > 0}
      loading={resendRequest.isPending}
      onPress={resendRequest.mutate}
    />
  );
}
