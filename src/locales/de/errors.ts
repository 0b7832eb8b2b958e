import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  network: 'Radstand ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
  unexpected: 'Da ist etwas schiefgelaufen. Bitte versuche es erneut.',
  payload_too_large: 'Das ist zu groß zum Senden. Wähle eine kleinere Datei.',
  invalid_request: 'Einige Angaben sind ungültig. Bitte prüfe sie.',
  not_found: 'Diesen Eintrag gibt es nicht mehr.',
  rate_limited: 'Zu viele Versuche. Bitte versuche es später erneut.',
  database_unavailable: 'Radstand ist kurz nicht verfügbar. Bitte versuche es gleich noch einmal.',
  invalid_token: 'Deine Sitzung ist abgelaufen. Bitte melde dich erneut an.',
  invalid_code: 'Dieser Code ist falsch oder abgelaufen.',
  mail_not_sent: 'Wir konnten die E-Mail nicht senden. Prüfe die Adresse und versuche es erneut.',
};
