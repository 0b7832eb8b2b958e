import type { checklists as english } from '../../en/tools/checklists';

export const checklists: typeof english = {
  car: 'Welches Auto?',
  carPlaceholder: 'Modell, Verkäufer, Preis',
  otherCar: 'Anderes Auto',
  inspectionTitle: 'HU-Vorbereitung',
  inspectionBasis:
    'Prüfbereiche der Hauptuntersuchung (StVZO §\u00a029, Anlage VIIIa). Die Liste enthält, was du selbst prüfen kannst.',
  inspection: {
    unknown: {
      title: 'Im ersten Anlauf zur Plakette',
      description: 'Behebe kleine Mängel, bevor der Prüfer sie findet.',
    },
    due: { title: 'Fällig im {{month}}', description: 'Die Plakette gilt bis zum Monatsende.' },
    overdue: {
      title: 'War fällig im {{month}}',
      description: 'Die Plakette ist abgelaufen. Mach bald einen Termin.',
    },
  },
  testDrive: { title: 'Nimm dir Zeit', description: 'Bei Tageslicht und mit kaltem Motor.' },
  sections: {
    papers: 'Papiere',
    exterior: 'Außen',
    engine: 'Motor',
    interior: 'Innenraum',
    drive: 'Während der Fahrt',
    purchase: 'Vor der Unterschrift',
    identification: 'Papiere und Kennzeichen',
    lighting: 'Licht und Elektrik',
    visibility: 'Sicht',
    equipment: 'Ausrüstung',
    controls: 'Bremsen und Lenkung',
    wheels: 'Räder und Fahrwerk',
    body: 'Rahmen und Karosserie',
    emissions: 'Abgas und Geräusche',
  },
  items: {
    registration: {
      label: 'Schein und Brief liegen vor',
      hint: 'Der Verkäufer ist Halter oder hat eine Vollmacht',
    },
    vin: { label: 'Die FIN stimmt', hint: 'Am Auto mit Feld\u00a0E vergleichen' },
    inspectionReport: { label: 'Letzter HU-Bericht', hint: 'Mängel und Kilometerstand lesen' },
    serviceHistory: {
      label: 'Lückenloses Serviceheft',
      hint: 'Rechnungen passen zum Kilometerstand; nach dem Zahnriemen fragen',
    },
    keys: { label: 'Alle Schlüssel', hint: 'Jeden ausprobieren' },
    paint: {
      label: 'Lack und Spaltmaße gleichmäßig',
      hint: 'Unterschiede können auf einen Unfall deuten',
    },
    rust: { label: 'Kein Rost', hint: 'Schweller, Radläufe und Unterboden' },
    glass: {
      label: 'Scheiben und Leuchten intakt',
      hint: 'Keine Risse, kein Steinschlag im Sichtfeld',
    },
    tyres: {
      label: 'Reifen in gutem Zustand',
      hint: 'Mindestens 1,6\u00a0mm Profil, gleichmäßig abgefahren, keine Risse',
    },
    leaks: { label: 'Nichts ist undicht', hint: 'Am Motor und unter dem Auto nachsehen' },
    fluids: { label: 'Flüssigkeiten stimmen', hint: 'Öl, Kühlmittel und Bremsflüssigkeit' },
    coldStart: { label: 'Springt kalt gut an', hint: 'Kein Rasseln, kein blauer Rauch' },
    warningLights: {
      label: 'Warnleuchten gehen aus',
      hint: 'Mit der Zündung an, nach dem Start aus',
    },
    wear: { label: 'Abnutzung passt zur Laufleistung', hint: 'Lenkrad, Pedale und Fahrersitz' },
    damp: { label: 'Innen ist es trocken', hint: 'Fußmatten und Kofferraumboden anheben' },
    electrics: { label: 'Ausstattung funktioniert', hint: 'Klimaanlage, Fenster, Licht und Radio' },
    insurance: {
      label: 'Versicherung ist geklärt',
      hint: 'Vor dem Losfahren klären, wer bei Schäden zahlt',
    },
    steering: { label: 'Fährt sauber geradeaus', hint: 'Kein Spiel, kein Ziehen, kein Vibrieren' },
    brakes: { label: 'Bremst gleichmäßig', hint: 'Festes Pedal, kein Schleifen oder Rubbeln' },
    gears: {
      label: 'Schaltet sauber',
      hint: 'Alle Gänge, auch rückwärts; die Kupplung rutscht nicht',
    },
    noise: {
      label: 'Keine auffälligen Geräusche',
      hint: 'Ohne Radio, über Bodenwellen und bei höherem Tempo',
    },
    recalls: {
      label: 'Keine offenen Rückrufe',
      hint: 'Der Rückruf-Check in der App ist kostenlos',
    },
    price: {
      label: 'Der Preis ist fair',
      hint: 'Mit ähnlichen Angeboten vergleichen, Mängel einrechnen',
    },
    contract: { label: 'Zusagen stehen im Vertrag', hint: 'Laufleistung, Unfälle und Vorbesitzer' },
    documents: { label: 'Fahrzeugschein liegt bereit', hint: 'Teil I im Original' },
    plates: { label: 'Kennzeichen und FIN lesbar', hint: 'Schilder sauber und fest montiert' },
    approvals: {
      label: 'Nachweise für Umbauten',
      hint: 'ABE oder Gutachten für Felgen und Anbauteile',
    },
    lights: {
      label: 'Alle Lichter funktionieren',
      hint: 'Auch Blinker, Brems-, Nebel- und Kennzeichenlicht',
    },
    horn: { label: 'Die Hupe funktioniert', hint: 'Kurz ausprobieren' },
    wipers: {
      label: 'Wischer und Waschanlage gehen',
      hint: 'Keine Schlieren; Wischwasser auffüllen',
    },
    mirrors: { label: 'Spiegel sind intakt', hint: 'Fest, klar und verstellbar' },
    emergencyKit: {
      label: 'Notfallausrüstung an Bord',
      hint: 'Warndreieck, Warnweste und haltbarer Verbandkasten',
    },
    belts: {
      label: 'Gurte und Sitze rasten ein',
      hint: 'Gurte sind unbeschädigt und rollen sich auf',
    },
    parkingBrake: { label: 'Die Handbremse hält', hint: 'An einer Steigung testen' },
    suspension: { label: 'Das Fahrwerk ist ruhig', hint: 'Kein Poltern und kein Nachschwingen' },
    exhaust: {
      label: 'Auspuff ist dicht und fest',
      hint: 'Zur Abgasuntersuchung mit warmem Motor kommen',
    },
  },
};
