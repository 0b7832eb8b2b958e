import { openURL } from 'expo-linking';

import type { Store } from '@/lib/api/generated';
import { showErrorToast } from '@/lib/feedback/toast-store';

const STORE_URLS = {
  app_store: {
    subscriptions: 'https://apps.apple.com/account/subscriptions',
    terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  google_play: {
    subscriptions: 'https://play.google.com/store/account/subscriptions',
    terms: 'https://play.google.com/about/play-terms/',
  },
};

export function openStorePage(store: Store, page: 'subscriptions' | 'terms'): void {
  openURL(STORE_URLS[store][page]).catch(showErrorToast);
}
