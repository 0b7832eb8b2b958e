import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Datenschutz',
  link: 'Datenschutz',
  headline: 'Dein Auto, deine\u00a0Daten',
  highlights: {
    servers: 'Auf Servern in Deutschland',
    tracking: 'Kein Tracking, keine Werbung',
    photos: 'Scan-Fotos werden verworfen',
  },
  storedTitle: 'Was wir speichern',
  categories: {
    account: {
      title: 'Konto',
      summary: 'E-Mail-Adresse und Geräte',
      details:
        'Deine E-Mail-Adresse brauchen wir für die Anmeldung; ohne sie gibt es kein Konto. Zu jedem Gerät speichern wir, wann es angemeldet und zuletzt genutzt wurde, und, wenn du Mitteilungen erlaubst, Push-Token, Plattform und Sprache. Wir merken uns 30 Tage lang, welche Mitteilung an welchen Token ging, damit keine doppelt kommt. Eine Anmeldung löschen wir beim Abmelden oder nach drei Jahren ohne Nutzung, alles andere mit deinem Konto.',
    },
    garage: {
      title: 'Garage',
      summary: 'Fahrzeuge, Tagebuch und Fotos',
      details:
        'Was du zu einem Fahrzeug einträgst, auch Kennzeichen, FIN, Kosten, Wartung und Checklisten, speichern wir, damit es auf allen deinen Geräten ankommt. Fotos speichern wir ohne Orts- und Kameradaten, den Fahrzeugschein nur, wenn du das einschaltest. Alles bleibt, bis du es löschst. Eine Importdatei liest unser Server, ohne sie zu speichern.',
    },
    analyses: {
      title: 'Analysen',
      summary: 'Das Ergebnis, nicht das Foto',
      details:
        'Ein Foto für eine Analyse liegt nur im Arbeitsspeicher des Servers und wird danach verworfen. Wir behalten das Ergebnis, das Angaben aus dem Foto wie Kennzeichen oder FIN enthalten kann, und deinen Link oder Text, bis du die Analyse löschst. Ergebnisse sind Hinweise: Über dich wird nichts automatisiert entschieden.',
    },
    location: {
      title: 'Standort',
      summary: 'Nur gespeicherte Parkplätze',
      details:
        'Die App liest deinen Standort nur, während du „Parken“ nutzt, nie im Hintergrund. Unser Server erhält nur einen Parkplatz, den du speicherst, mit Uhrzeit und Notiz, und behält ihn, bis du das Auto gefunden oder einen neuen Parkplatz gespeichert hast. Es gibt keinen Standortverlauf. Entfernung und Richtung berechnet dein Handy.',
    },
    purchases: {
      title: 'Käufe',
      summary: 'Credits, Tarif und Belege',
      details:
        'Wir speichern deinen Credit-Verlauf und zu jedem Kauf Produkt, Zeitpunkte und die Transaktionsnummer des Stores. Zahlungsdaten sehen wir nie. Löschst du dein Konto, bleibt die Transaktion ohne Verbindung dazu erhalten, damit kein Beleg doppelt zählt und sich ein laufendes Abo wiederherstellen lässt.',
    },
    fleet: {
      title: 'Fuhrpark',
      summary: 'Nur wenn dich eine Firma einlädt',
      details:
        'Die Firma nennt uns deine E-Mail-Adresse und kann deinen Namen ergänzen. Ihre Admins sehen beides, dazu die Fahrten, Kosten und Schäden, die du für Firmenwagen erfasst; wer dasselbe Fahrzeug fährt, sieht Kilometerstand und Schäden. Deine eigenen Fahrzeuge, Analysen und Parkplätze sieht dort niemand. Löschst du dein Konto, bleiben deine Einträge ohne deinen Namen bei der Firma.',
    },
    connection: {
      title: 'Verbindung',
      summary: 'IP-Adresse, gegen Missbrauch',
      details:
        'Unser Server sieht bei jeder Anfrage deine IP-Adresse und kann sie mit Uhrzeit und aufgerufenem Pfad protokollieren, um Fehler zu finden und Angriffe abzuwehren. Um Anmeldeversuche zu begrenzen, zählt er Anfragen höchstens etwa einen Tag lang unter einem Hashwert deiner IP- oder E-Mail-Adresse.',
    },
    device: {
      title: 'Auf diesem Handy',
      summary: 'Eine Kopie für unterwegs',
      details:
        'Deine Anmeldung, deine Sprache und eine Kopie deiner Einträge und Fotos liegen auf diesem Handy. Was du in die Rechner eingibst, geht nicht an uns. Die Kopie bleibt beim Abmelden erhalten; sie verschwindet, wenn du dein Konto auf diesem Handy löschst oder die App deinstallierst. Die App liest keine Werbe-ID.',
    },
  },
  legalBases: {
    contract: 'Rechtsgrundlage: Bereitstellung der App, Art. 6 Abs. 1 lit. b DSGVO.',
    security:
      'Rechtsgrundlage: unser berechtigtes Interesse an einem sicheren Dienst, Art. 6 Abs. 1 lit. f DSGVO.',
    contractAndSecurity:
      'Rechtsgrundlage: dein Kauf und unser berechtigtes Interesse, Betrug zu verhindern, Art. 6 Abs. 1 lit. b und f DSGVO.',
    fleet:
      'Für die Fuhrparkdaten ist die Firma verantwortlich; wir verarbeiten sie in ihrem Auftrag, Art. 28 DSGVO.',
    deviceStorage:
      'Rechtsgrundlage: für die App unbedingt erforderliche Speicherung, § 25 Abs. 2 Nr. 2 TDDDG.',
  },
  recipientsTitle: 'Wer was erhält',
  regions: { germany: 'In Deutschland', europe: 'In Europa', usa: 'In den USA' },
  recipients: {
    hosting: {
      title: 'Hosting',
      summary: 'Alles, was wir speichern',
      details:
        'Betreibt Server, Datenbank, Fotospeicher und Backups in unserem Auftrag. Gelöschte Daten bleiben in einem Backup, bis es abläuft.',
    },
    ai: {
      title: 'KI-Dienst',
      summary: 'Was du analysieren lässt',
      details:
        'Erhält in unserem Auftrag die Fotos oder den Inseratstext einer Analyse und Angaben zum Auto wie Marke, Modell, Baujahr und Motor. Er bekommt weder deine E-Mail- noch deine IP-Adresse, sieht aber alles, was ein Foto zeigt: Decke Namen und Anschriften ab, wenn du magst.',
    },
    mail: {
      title: 'E-Mail-Dienst',
      summary: 'Deine Adresse und unsere Mails',
      details:
        'Stellt in unserem Auftrag Codes, den Hinweis auf eine geänderte Adresse und Fuhrpark-Einladungen zu. Wir verschicken keinen Newsletter, und unsere E-Mails enthalten kein Tracking.',
    },
    kba: {
      title: 'KBA',
      summary: 'Nichts über dich oder dein Auto',
      details:
        'Unser Server lädt die vollständigen Listen der Rückrufe und Schlüsselnummern vom Kraftfahrt-Bundesamt und durchsucht sie selbst.',
    },
    portals: {
      title: 'Inseratsportale',
      summary: 'Den Link und eine Suche',
      details:
        'Für einen Preis-Check öffnet unser Server das Inserat auf seinem Portal und sucht bei AutoScout24 und Kleinanzeigen nach Autos mit ähnlichen Daten wie Modell, Alter und Kilometerstand. Die Portale sehen unseren Server, nicht dich.',
    },
    nhtsa: {
      title: 'NHTSA',
      summary: 'Marke, Modell und Baujahr',
      details:
        'Unser Server fragt die US-Behörde für Verkehrssicherheit nach Marke, Modell und Baujahr: bei jedem Rückruf-Check und täglich für die Fahrzeuge in deiner Garage. Er sendet keine FIN, kein Kennzeichen und nichts über dich.',
    },
    push: {
      title: 'Expo, Apple, Google',
      summary: 'Mitteilungen, wenn du sie erlaubst',
      details:
        'Dein Handy registriert sich bei Expo und bei Apple oder Google, die dabei seine IP-Adresse und eine Installations-ID sehen. Jede Mitteilung läuft über sie, mit Push-Token, der zufälligen ID des Fahrzeugs und ihrem Text: Spitzname oder Marke und Modell, dazu ein Termin oder eine Rückrufnummer. Kennzeichen und FIN stehen nie darin. Diese Einwilligung (Art. 6 Abs. 1 lit. a DSGVO) kannst du jederzeit in den Einstellungen deines Handys widerrufen.',
    },
    stores: {
      title: 'App Store, Google Play',
      summary: 'Eine Konto-ID, wenn du kaufst',
      details:
        'Apple oder Google wickelt die Zahlung nach eigenen Datenschutzregeln ab. Der Kauf trägt deine zufällige Radstand-Konto-ID, und unser Server gleicht Beleg und Abo-Status mit dem Store ab. Die App fragt den Store außerdem nach Preisen und offenen Käufen.',
    },
    mapbox: {
      title: 'Mapbox',
      summary: 'IP-Adresse und Kartenausschnitt',
      details:
        'Öffnest du die Parkplatzkarte, lädt dein Handy sie direkt von Mapbox. Mapbox sieht dabei deine IP-Adresse, den Ausschnitt, technische Gerätedaten und eine zufällige ID zum Zählen der Kartennutzung. Die Standort-Telemetrie von Mapbox ist abgeschaltet.',
    },
  },
  transfers:
    'Übermittlungen an Anbieter in den USA stützen sich auf das EU-US Data Privacy Framework oder die EU-Standardvertragsklauseln; eine Kopie bekommst du von uns. Für Websites, die du aus der App öffnest, und Apps, mit denen du teilst, gelten deren Regeln.',
  rightsTitle: 'Deine Rechte',
  rights: {
    access: {
      title: 'Auskunft und Mitnahme',
      details: 'Exportiere alle Daten in den Einstellungen oder frag uns (Art. 15 und 20 DSGVO).',
    },
    erasure: {
      title: 'Berichtigung und Löschung',
      details:
        'Bearbeite deine Einträge in der App. In den Einstellungen änderst du deine Adresse oder löschst dein Konto (Art. 16 und 17 DSGVO).',
    },
    objection: {
      title: 'Widerspruch und Einschränkung',
      details:
        'Schreib uns, um einer Verarbeitung aus berechtigtem Interesse zu widersprechen oder die Verarbeitung einschränken zu lassen (Art. 18 und 21 DSGVO).',
    },
    complaint: {
      title: 'Beschwerde',
      details: 'Du kannst dich an jede Datenschutzbehörde wenden (Art. 77 DSGVO).',
    },
  },
  controllerTitle: 'Wer verantwortlich ist',
  revision: 'Stand: {{date}}',
};
