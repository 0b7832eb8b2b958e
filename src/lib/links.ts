import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { showErrorToast } from '@/lib/feedback/toast-store';

export function openWebPage(url: string): void {
  openBrowserAsync(url).catch(showErrorToast);
}

export function callPhoneNumber(phoneNumber: string): void {
  openURL(`tel:${phoneNumber}`).catch(showErrorToast);
}

export function composeEmail(address: string): void {
  openURL(`mailto:${address}`).catch(showErrorToast);
}
