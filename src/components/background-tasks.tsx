import { useEffect, useState } from 'react';

import { useSessionRenewal } from '@/lib/auth/use-account';
import { useUnfinishedPurchaseDelivery } from '@/lib/billing/use-billing';
import { useAutomaticFleetRefresh } from '@/lib/fleet/use-fleet-query';
import { usePushNotifications } from '@/lib/notifications/use-push-notifications';
import { useSupersededSpotDeletion } from '@/lib/parking/use-spots';
import { usePhotoFileSync } from '@/lib/photos/use-photo-file-sync';
import { usePendingResearchSync } from '@/lib/research/use-pending-research-sync';
import { useAutomaticSync } from '@/lib/sync/use-automatic-sync';

function RunningTasks() {
  useAutomaticFleetRefresh();
  useAutomaticSync();
  usePendingResearchSync();
  usePhotoFileSync();
  usePushNotifications();
  useSessionRenewal();
  useSupersededSpotDeletion();
  useUnfinishedPurchaseDelivery();
  return null;
}

/** Work that starts after the first screen has rendered, and runs until the account signs out. */
export function BackgroundTasks() {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true));
    return () => clearTimeout(timer);
  }, []);
  return isStarted && <RunningTasks />;
}
