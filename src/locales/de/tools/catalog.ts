import type { catalog as english } from '../../en/tools/catalog';

export const catalog: typeof english = {
  'vehicle-tax': {
    title: 'Kfz-Steuer',
    description: 'Pro Jahr, laut Fahrzeugschein',
    keywords:
      'Kraftfahrzeugsteuer Autosteuer CO2 Hubraum Motorrad Wohnmobil Anhänger Saisonkennzeichen Oldtimer',
  },
  'fuel-costs': {
    title: 'Spritkosten',
    description: 'Pro Fahrt und pro Person',
    keywords:
      'Benzinkosten Diesel Strom tanken laden Fahrtkosten Kraftstoffkosten Fahrgemeinschaft',
  },
  commuting: {
    title: 'Pendler\u00adpauschale',
    description: 'Für deine Steuererklärung',
    keywords: 'Entfernungspauschale Kilometerpauschale Arbeitsweg pendeln Werbungskosten',
  },
  'company-car': {
    title: 'Firmenwagen',
    description: 'Geldwerter Vorteil',
    keywords: 'Dienstwagen 1%-Regelung Listenpreis Steuer',
  },
  consumption: {
    title: 'Verbrauch',
    description: 'Auf 100 km, mit CO₂',
    keywords: 'CO2-Ausstoß Emissionen Spritverbrauch Liter Benzin Diesel kWh',
  },
  'ownership-costs': {
    title: 'Gesamtkosten',
    description: 'Was ein Auto wirklich kostet',
    keywords: 'Autokosten Unterhaltskosten TCO Wertverlust Versicherung Monat',
  },
  financing: {
    title: 'Finanzierung',
    description: 'Rate und Zinsen',
    keywords: 'Autokredit Darlehen Ballon Schlussrate Anzahlung Raten',
  },
  'electric-comparison': {
    title: 'Elektro oder Verbrenner',
    description: 'Ab wann es sich lohnt',
    keywords: 'E-Auto Elektroauto Kostenvergleich Benziner Diesel Strom',
  },
  speeding: {
    title: 'Geblitzt',
    description: 'Bußgeld, Punkte und Fahrverbot',
    keywords:
      'Bußgeldrechner Bußgeldkatalog Blitzer Geschwindigkeit zu schnell Tempo Flensburg Strafe',
  },
  offences: {
    title: 'Andere Verstöße',
    description: 'Ampel, Handy, Parken und mehr',
    keywords:
      'Bußgeldrechner Bußgeldkatalog rote Rotlicht Abstand Alkohol Promille Falschparken Strafzettel HU TÜV überzogen Punkte Fahrverbot',
  },
  'austria-tolls': {
    title: 'Maut Österreich',
    description: 'Vignette und Streckenmaut',
    keywords: 'Pickerl ASFINAG Brenner Tauern Arlberg Autobahn',
  },
  'swiss-tolls': {
    title: 'Maut Schweiz',
    description: 'Vignette und Tunnel',
    keywords: 'St. Bernhard Autobahn',
  },
  'italy-tolls': {
    title: 'Maut Italien',
    description: 'Nach Kilometern oder Strecke',
    keywords: 'Autostrada Brenner Gardasee Südtirol Autobahn',
  },
  'travel-check': {
    title: 'Reise-Check',
    description: 'Regeln je Land',
    keywords: 'Reisecheck Ausland Urlaub Tempolimit Promille Winterreifen Umweltzone Vignette',
  },
  'test-drive': {
    title: 'Probefahrt',
    description: 'Vor dem Kauf',
    keywords: 'Gebrauchtwagen Autokauf kaufen Besichtigung',
  },
  'inspection-preparation': {
    title: 'HU-Vorbereitung',
    description: 'Fit für die Haupt\u00aduntersuchung',
    keywords: 'TÜV Dekra Plakette Check',
  },
  'tyre-size': {
    title: 'Reifengrößen',
    description: 'Zwei Größen im Vergleich',
    keywords: 'Reifenrechner Felgen Räder Abrollumfang Tachoabweichung',
  },
  'tyre-codes': {
    title: 'Reifenalter',
    description: 'DOT, Traglast und Tempo-Index',
    keywords: 'DOT-Nummer Lastindex Geschwindigkeitsindex Profiltiefe',
  },
  'trailer-licence': {
    title: 'Anhänger-Führerschein',
    description: 'B, B96 oder BE?',
    keywords: 'Wohnwagen Gespann Gewicht Führerscheinklasse',
  },
  'stopping-distance': {
    title: 'Anhalteweg',
    description: 'Je nach Tempo',
    keywords: 'Bremsweg Reaktionsweg Gefahrenbremsung Faustformel',
  },
};
