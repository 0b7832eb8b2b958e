import type { technical as english } from '../../en/tools/technical';

export const technical: typeof english = {
  tyreSize: {
    result: 'Abweichung',
    basis: 'Nennmaße: Durchmesser = Felge + 2 × Flanke',
    speed: 'Aus 100 km/h werden',
    original: 'Bisherige Größe',
    replacement: 'Neue Größe',
    invalidSize: 'Gib eine Größe wie 205/55 R16 ein.',
    dimensions: {
      diameterMm: 'Durchmesser',
      circumferenceMm: 'Umfang',
      sidewallMm: 'Flankenhöhe',
      widthMm: 'Breite',
    },
    rideHeight: 'Bodenfreiheit',
    speedNote: 'Bei gleicher Tachoanzeige fährst du mit einem größeren Reifen schneller.',
    approvalNote:
      'Eine kleine Abweichung macht eine Größe noch nicht zulässig. Es zählen die Fahrzeugpapiere.',
  },
  tyreCodes: {
    indexBasis: 'Last- und Tempo-Index: ETRTO-Norm. Alter: Empfehlung von ADAC und TÜV Süd',
    legalBasis: 'Profil und Winterreifen: StVZO §\u00a036, StVO §\u00a02 Abs.\u00a03a',
    age: 'Alter des Reifens',
    minimumAge: 'Alter, mindestens',
    advice: 'Empfehlung',
    dot: 'DOT-Nummer',
    dotHint: 'Die letzten vier Ziffern',
    invalidDot: 'Gib Woche (01 bis 53) und Jahr ein, etwa 2319.',
    futureDot: 'Diese Woche liegt in der Zukunft.',
    indices: 'Last- und Tempo-Index',
    indicesHint: 'Direkt hinter der Größe',
    invalidIndices: 'Gib eine Zahl von 70 bis 129 und den Buchstaben ein, etwa 91V.',
    fine: {
      label: 'Behalten',
      message: 'Das Alter ist kein Grund zum Wechseln. Achte weiter auf Profil und Risse.',
    },
    check: {
      label: 'Prüfen',
      message:
        'Gummi härtet mit der Zeit aus. Lass den Reifen ab sechs Jahren in der Werkstatt prüfen.',
    },
    replace: {
      label: 'Ersetzen',
      message:
        'Ersetze Winterreifen nach acht Jahren und Sommerreifen nach acht bis zehn, auch bei gutem Profil.',
    },
    produced: 'Hergestellt',
    week: 'KW {{week}}/{{year}}',
    before2000: 'Vor 2000',
    maxLoad: 'Traglast pro Reifen',
    loadIndex: 'Lastindex {{loadIndex}}',
    maxSpeed: 'Höchsttempo',
    speedIndex: 'Geschwindigkeitsindex {{speedIndex}}',
    legalNote:
      'Vorgeschrieben sind mindestens 1,6\u00a0mm Profil. Bei Schnee und Eis brauchen Reifen das Alpine-Symbol, M+S allein reicht nicht mehr.',
  },
  trailerLicence: {
    result: 'Nötiger Führerschein',
    basis: 'Fahrerlaubnis-Verordnung §§\u00a06 und 6a',
    car: 'Zugfahrzeug',
    trailer: 'Anhänger',
    weightHint: 'Zulässige Masse, Feld F.2',
    combination: 'Zusammen',
    combinationTooHeavy: 'Zusammen dürfen es höchstens 12.000\u00a0kg sein.',
    licenceClass: 'Führerscheinklasse',
    rules: {
      B: 'Anhänger bis 750\u00a0kg oder zusammen bis 3.500\u00a0kg',
      B96: 'Zusammen über 3.500\u00a0kg bis 4.250\u00a0kg',
      BE: 'Zusammen über 4.250\u00a0kg, Anhänger bis 3.500\u00a0kg',
      C1E: 'Anhänger über 3.500\u00a0kg, zusammen bis 12.000\u00a0kg',
    },
    capacityNote:
      'Die Anhängelast deines Autos (Felder O.1 und O.2) gilt zusätzlich. Für sie zählt das tatsächliche Gewicht des Anhängers.',
  },
  stopping: {
    result: 'Anhalteweg',
    basis: 'Faustformeln der Fahrschulen, keine Vorschrift',
    speed: 'Geschwindigkeit',
    normal: 'Normale Bremsung',
    emergency: 'Gefahrenbremsung',
    reaction: 'Reaktionsweg',
    braking: 'Bremsweg',
    note: 'Eine Gefahrenbremsung halbiert den Bremsweg. Doppeltes Tempo vervierfacht ihn, und Nässe, Schnee oder abgefahrene Reifen verlängern ihn weiter.',
  },
};
