import type { Billing } from '@/services/billing';

import {
  createFakeBilling,
  PAYMENT_OUTCOMES,
  PAYMENT_SHEET_TITLE,
  type PaymentOutcome,
} from './fake-billing';

const DIALOG_STYLE = 'border: 0; border-radius: 12px; font: 16px sans-serif; text-align: center';
const BUTTON_STYLE = 'min-height: 44px; margin: 2px; padding: 0 12px';

function showPaymentDialog(productId: string): Promise<PaymentOutcome> {
  const buttons = PAYMENT_OUTCOMES.map(
    (outcome) => `<button value="${outcome}" style="${BUTTON_STYLE}">${outcome}</button>`,
  );
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.style.cssText = DIALOG_STYLE;
  dialog.innerHTML = `
    <strong>${PAYMENT_SHEET_TITLE}</strong>
    <p>${productId}</p>
    <form method="dialog">${buttons.join('')}</form>`;
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(PAYMENT_OUTCOMES.find((outcome) => outcome === dialog.returnValue) ?? 'Cancel');
    });
  });
}

export function createBrowserBilling(apiUrl: string): Billing {
  return createFakeBilling({
    store: navigator.userAgent.includes('Android') ? 'google_play' : 'app_store',
    apiUrl,
    storage: localStorage,
    showPaymentSheet: showPaymentDialog,
  });
}
