import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  admin_required: 'Das können nur Admins des Fuhrparks.',
  ai_refused:
    'Die KI hat die Analyse abgelehnt. Lass Personen und persönliche Angaben weg und versuche es erneut.',
  ai_reply_invalid: 'Die Antwort der KI war nicht verwertbar. Bitte versuche es erneut.',
  ai_reply_truncated: 'Die Antwort der KI war unvollständig. Bitte versuche es erneut.',
  ai_unavailable:
    'Der KI-Dienst ist gerade nicht erreichbar. Bitte versuche es gleich noch einmal.',
  already_in_fleet: 'Du gehörst schon zu einem Fuhrpark. Verlasse ihn zuerst, um zu wechseln.',
  already_invited: 'Diese Person ist schon eingeladen oder gehört zu deinem Fuhrpark.',
  already_subscribed: 'Du hast schon ein Abo. Google Play erstattet das zweite nach drei Tagen.',
  analysis_interrupted: 'Die Analyse wurde bei uns unterbrochen. Bitte versuche es erneut.',
  analysis_timeout: 'Nach 30 Sekunden kam noch keine Antwort. Bitte versuche es erneut.',
  business_pro_required: 'Dafür ist Business Pro nötig.',
  business_required: 'Dafür ist ein aktives Business-Abo nötig.',
  checklist_changed: 'Jemand hat die Checkliste gerade geändert. Bitte öffne sie noch einmal.',
  database_unavailable: 'Radstand ist kurz nicht verfügbar. Bitte versuche es gleich noch einmal.',
  download_interrupted:
    'Der Download wurde unterbrochen. Prüfe Verbindung und freien Speicher und versuche es erneut.',
  download_limit_reached:
    'Du hast gerade sehr oft exportiert. Bitte versuche es in einer Stunde erneut.',
  email_in_use:
    'Diese Adresse gehört zu einem anderen Radstand-Konto. Geh zurück und gib eine andere ein.',
  email_unchanged: 'Das ist bereits deine Adresse.',
  image_too_large: 'Dieses Bild ist zu groß. Wähle ein kleineres.',
  image_unreadable:
    'Dieses Bild ist beschädigt oder hat ein unbekanntes Format. Wähle ein anderes Foto.',
  import_file_too_large:
    'Die Datei ist zu groß. Möglich sind 10 MB und 200.000 Zeilen. Teile sie auf, zum Beispiel nach Jahren.',
  import_file_unreadable:
    'Das ist keine CSV-Datei. Speichere deine Tabelle in Excel oder Numbers zuerst als CSV.',
  import_header_not_found:
    'Wir finden keine Spalten für Datum und Betrag. Gib ihnen Überschriften wie „Datum“ und „Betrag“ und speichere die Tabelle als CSV.',
  insufficient_credits: 'Du hast keine Credits mehr.',
  invalid_code: 'Dieser Code ist falsch oder abgelaufen.',
  invalid_receipt:
    'Der Store hat diesen Kauf nicht bestätigt. Falls du bezahlt hast, fordere dort eine Erstattung an.',
  invalid_request: 'Einige Angaben sind ungültig. Bitte prüfe sie.',
  invalid_token: 'Deine Anmeldung ist abgelaufen. Bitte melde dich erneut an.',
  invoice_incomplete:
    'Die Seite mit der Gesamtsumme fehlt. Füge ein Foto davon hinzu und versuche es erneut.',
  invoice_not_recognized:
    'Wir konnten keine Rechnung und keinen Beleg lesen. Fotografiere jede Seite flach und scharf.',
  listing_unreadable: 'Das Inserat konnte nicht gelesen werden. Versuche es mit einem Foto.',
  mail_not_sent: 'Wir konnten die E-Mail nicht senden. Prüfe die Adresse und versuche es erneut.',
  market_price_unavailable:
    'Wir haben für dieses Auto weder Vergleichsangebote noch eine Schätzung. Versuche es später noch einmal.',
  model_not_recognized: 'Die KI kennt dieses Modell nicht. Prüfe Marke, Modell und Baujahr.',
  network: 'Radstand ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
  not_found: 'Diesen Eintrag gibt es nicht mehr.',
  owner_is_permanent: 'Der Inhaber eines Fuhrparks bleibt immer Admin.',
  owner_required: 'Das kann nur der Inhaber des Fuhrparks.',
  payload_too_large: 'Das ist zu groß zum Senden. Wähle eine kleinere Datei.',
  photo_limit_reached: 'Für dieses Fahrzeug ist kein Platz für weitere Fotos. Lösche zuerst eins.',
  purchase_of_other_account:
    'Dieser Kauf gehört zu einem anderen Radstand-Konto. Melde dich damit an, um ihn zu nutzen.',
  purchase_pending: 'Die Zahlung ist noch nicht bestätigt.',
  purchase_refunded: 'Dieser Kauf wurde erstattet.',
  rate_limited: 'Zu viele Versuche. Bitte versuche es später erneut.',
  recall_sources_unavailable: 'Keine Verbindung zu den Rückrufdaten.',
  server_unavailable:
    'Unser Server hat gerade ein Problem. Bitte versuche es in ein paar Minuten erneut.',
  store_unavailable: 'Der Store ist gerade nicht erreichbar. Bitte versuche es später erneut.',
  type_codes_unavailable: 'Die HSN/TSN-Liste ist gerade nicht verfügbar.',
  unexpected: 'Da ist etwas schiefgelaufen. Bitte versuche es erneut.',
  vehicle_limit_reached:
    'Der kostenlose Tarif umfasst 3 Fahrzeuge. Wechsle den Tarif, um ein weiteres hinzuzufügen.',
  vehicle_not_recognized:
    'Wir haben weder ein Auto noch einen Fahrzeugschein erkannt. Nimm alles vollständig und bei gutem Licht auf.',
  warning_light_not_recognized:
    'Wir haben keine leuchtende Warnleuchte erkannt. Fotografiere sie aus der Nähe.',
};
