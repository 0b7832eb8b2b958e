import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';

import { Button, type ButtonProps } from '@/components/ui/button';
import { showErrorToast, showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { MAX_LISTING_TEXT_LENGTH } from '@/lib/price/use-listing-input';

interface PasteButtonProps {
  variant: ButtonProps['variant'];
  onPaste(text: string): void;
}

export function PasteButton({ variant, onPaste }: PasteButtonProps) {
  const { t } = useLocale();
  const paste = useMutation({
    mutationFn: () => getStringAsync(),
    onSuccess: (text) => {
      if (text.trim()) onPaste(text.trim().slice(0, MAX_LISTING_TEXT_LENGTH));
      else showToast(t('price.input.emptyClipboard'), 'danger');
    },
    onError: showErrorToast,
  });
  return (
    <Button
      label={t('price.input.paste')}
      icon={ClipboardPaste}
      variant={variant}
      compact
      onPress={paste.mutate}
    />
  );
}
