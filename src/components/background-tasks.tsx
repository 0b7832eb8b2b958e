import { useSessionRenewal } from '@/lib/auth/use-account';
import { useUnfinishedPurchaseDelivery } from '@/lib/billing/use-billing';
import { useAutomaticFleetRefresh } from '@/lib/fleet/use-fleet-query';
import { usePushNotifications } from '@/lib/notifications/use-push-notifications';
import { useSupersededSpotDeletion } from '@/lib/parking/use-spots';
import { usePhotoFileSync } from '@/lib/photos/use-photo-file-sync';
import { usePendingResearchSync } from '@/lib/research/use-pending-research-sync';
import { useAutomaticSync } from '@/lib/sync/use-automatic-sync';

/** Work that runs for as long as an account is signed in, whichever screen is open. */
export function BackgroundTasks() {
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
