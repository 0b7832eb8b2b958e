import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCurrentTime } from '@/lib/dates/use-current-time';
import { showErrorToast, showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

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

  if (remainingSeconds > 0) {
    return (
      <Text tone="muted" align="center" style={styles.countdown}>
        {t('auth.code.resendCountdown', { seconds: remainingSeconds })}
      </Text>
    );
  }

  return (
    <Button
      label={t('auth.code.resend')}
      variant="plain"
      loading={resendRequest.isPending}
      onPress={resendRequest.mutate}
    />
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: spacing.lg } });
