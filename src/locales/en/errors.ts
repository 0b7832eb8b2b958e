import type { AppErrorCode } from '@/lib/api/error-code';

export const errors: Record<AppErrorCode, string> = {
  admin_required: 'Only a fleet admin can do this.',
  ai_refused:
    'The AI declined to analyse this. Leave out people and personal details, then try again.',
  ai_reply_invalid: 'The AI’s answer couldn’t be used. Please try again.',
  ai_reply_truncated: 'The AI’s answer was cut off. Please try again.',
  ai_unavailable: 'The AI service isn’t available right now. Please try again in a moment.',
  already_in_fleet: 'You already belong to a fleet. Leave it first to join another.',
  already_invited: 'This person is already invited or part of your fleet.',
  already_subscribed:
    'You already have a subscription. Google Play refunds the second one after three days.',
  analysis_interrupted: 'The analysis was interrupted on our side. Please try again.',
  analysis_timeout: 'There was no answer within 30 seconds. Please try again.',
  business_pro_required: 'This needs the Business Pro plan.',
  business_required: 'This needs an active Business plan.',
  checklist_changed: 'Someone has just changed this checklist. Please open it again.',
  database_unavailable: 'Radstand is briefly unavailable. Please try again in a moment.',
  download_interrupted:
    'The download was interrupted. Check your connection and free storage, then try again.',
  download_limit_reached: 'That’s too many exports for now. Please try again in an hour.',
  email_in_use: 'Another Radstand account uses this address. Go back and enter a different one.',
  email_unchanged: 'This is already your address.',
  image_too_large: 'This image is too large. Choose a smaller one.',
  image_unreadable: 'This image is damaged or in a format we can’t read. Choose another photo.',
  import_file_too_large:
    'The file is too large. The limit is 10 MB and 200,000 lines, so split it, for example by year.',
  import_file_unreadable:
    'This isn’t a CSV file. In Excel or Numbers, save your table as CSV first.',
  import_header_not_found:
    'We found no columns for the date and the amount. Give them headings such as “Date” and “Amount”, and save the table as CSV.',
  insufficient_credits: 'You have no credits left.',
  invalid_code: 'This code is wrong or has expired.',
  invalid_receipt:
    'The store didn’t confirm this purchase. If you were charged, request a refund there.',
  invalid_request: 'Some of the details aren’t valid. Please check them.',
  invalid_token: 'Your session has ended. Please sign in again.',
  invoice_incomplete: 'The page with the total is missing. Add a photo of it and try again.',
  invoice_not_recognized:
    'We couldn’t read an invoice or a receipt. Photograph each page flat and in focus.',
  listing_unreadable: 'Listing could not be read — try a photo',
  mail_not_sent: 'We couldn’t send the e-mail. Check the address and try again.',
  market_price_unavailable:
    'We found no comparable offers and got no estimate for this car. Please try again later.',
  model_not_recognized: 'The AI doesn’t know this model. Check the make, model and year.',
  network: 'Radstand can’t be reached. Check your connection and try again.',
  not_found: 'This item no longer exists.',
  owner_is_permanent: 'The owner of a fleet always stays one of its admins.',
  owner_required: 'Only the owner of the fleet can do this.',
  payload_too_large: 'That is too large to send. Choose a smaller file.',
  photo_limit_reached: 'This vehicle has no room for more photos. Delete one first.',
  purchase_of_other_account:
    'This purchase belongs to another Radstand account. Sign in with that account to use it.',
  purchase_pending: 'The payment hasn’t been approved yet.',
  purchase_refunded: 'This purchase was refunded.',
  rate_limited: 'Too many attempts. Please try again later.',
  recall_sources_unavailable: 'Recall data needs a connection.',
  server_unavailable: 'Our server has a problem right now. Please try again in a few minutes.',
  store_unavailable: 'The store can’t be reached right now. Please try again later.',
  type_codes_unavailable: 'The HSN/TSN list is unavailable right now.',
  unexpected: 'Something went wrong. Please try again.',
  vehicle_limit_reached: 'The free plan includes 3 vehicles. Upgrade your plan to add another.',
  vehicle_not_recognized:
    'We couldn’t identify a car or a registration document. Show all of it, in good light.',
  warning_light_not_recognized: 'We couldn’t find a lit warning light. Take a closer photo of it.',
};
