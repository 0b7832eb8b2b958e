import type { ReactNode } from 'react';

import { useLocale } from '@/lib/i18n/use-locale';

import { Button } from './button';
import { Column } from './column';
import { Dialog } from './dialog';
import { Text } from './text';

interface ConfirmDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
  destructive?: boolean;
  loading?: boolean;
  /** Shown between the description and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  onConfirm,
  onClose,
  destructive,
  loading,
  children,
}: ConfirmDialogProps) {
  const { t } = useLocale();
  return (
    <Dialog title={title} onClose={onClose}>
      <Text tone="muted">{description}</Text>
      {children}
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={destructive ? 'destructive' : 'primary'}
          loading={loading}
          onPress={onConfirm}
        />
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </Column>
    </Dialog>
  );
}
