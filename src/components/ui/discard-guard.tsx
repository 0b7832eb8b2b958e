import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useLocale } from '@/lib/i18n/use-locale';

import { ConfirmDialog } from './confirm-dialog';

interface DiscardGuardProps {
  /** Must be false from the moment a save starts, so that its own navigation is not blocked. */
  hasUnsavedChanges: boolean;
}

/** Asks before the back button, a swipe or Android back drops what was typed. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={t('forms.discard.title')}
      description={t('forms.discard.description')}
      confirmLabel={t('forms.discard.confirm')}
      destructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
