import type { Billing } from '@/services/billing';
import { deviceSecureStorage } from '@/services/secure-storage';
import { Alert, Platform } from 'react-native';

import {
  createFakeBilling,
  PAYMENT_OUTCOMES,
  PAYMENT_SHEET_TITLE,
  type PaymentOutcome,
} from './fake-billing';

function showPaymentAlert(productId: string): Promise<PaymentOutcome> {
  return new Promise((resolve) => {
    const buttons = PAYMENT_OUTCOMES.map((text) => ({ text, onPress: () => resolve(text) }));
    Alert.alert(PAYMENT_SHEET_TITLE, productId, buttons);
  });
}

export function createExpoGoBilling(apiUrl: string): Billing {
  return createFakeBilling({
    store: Platform.OS === 'android' ? 'google_play' : 'app_store',
    apiUrl,
    storage: deviceSecureStorage,
    showPaymentSheet: showPaymentAlert,
  });
}
