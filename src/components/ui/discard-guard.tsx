import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { DiscardDialog } from './discard-dialog';

interface DiscardGuardProps {
  /** Must be false from the moment a save starts, so that its own navigation is not blocked. */
  hasUnsavedChanges: boolean;
}

/** Asks before the back button, a swipe or Android back drops what was typed. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
