import type { countries as english } from '../../en/tools/countries';

export const countries: typeof english = {
  at: {
    name: 'Österreich',
    speed: 'Schilder gehen vor.',
    toll: 'Vignette, dazu Streckenmaut auf einigen Alpenrouten',
    zones: 'Eine Plakette brauchen nur Nutzfahrzeuge (Klasse N)',
    winterTyres: 'Bei Winterwetter vom 1. November bis 15. April, mit 4\u00a0mm Profil',
  },
  be: {
    name: 'Belgien',
    speed: 'In Brüssel innerorts 30, in Wallonien auf Landstraßen 90.',
    toll: 'Liefkenshoek-Tunnel. Ab Mai 2027 ist eine Vignette geplant.',
    zones: 'Für Antwerpen, Brüssel und Gent vorher registrieren',
    winterTyres: 'Keine Pflicht',
  },
  ch: {
    name: 'Schweiz',
    speed: 'Schilder gehen vor.',
    toll: 'Jahresvignette, für den Anhänger eine zweite',
    zones: 'Für Genf vorher prüfen, dort gilt auch die Crit’Air-Plakette',
    winterTyres: 'Keine allgemeine Pflicht, aber Mithaftung nach einem Unfall möglich',
  },
  cz: {
    name: 'Tschechien',
    speed: 'Auf Autobahnen innerorts 80.',
    toll: 'E-Vignette, Stand 2026: 10 Tage 300\u00a0CZK, 30 Tage 480\u00a0CZK, ein Jahr 2.570\u00a0CZK',
    zones: 'Für dein Ziel vorher prüfen',
    winterTyres: 'Bei Winterwetter vom 1. November bis 31. März, mit 4\u00a0mm Profil',
  },
  dk: {
    name: 'Dänemark',
    speed: 'Schilder gehen vor.',
    toll: 'Brücken, Stand 2026: Storebælt 235\u00a0DKK, Øresund 470\u00a0DKK',
    zones: 'Keine Diesel bis Euro 4 in Kopenhagen, Aarhus, Aalborg und Odense',
    winterTyres: 'Keine Pflicht',
  },
  es: {
    name: 'Spanien',
    speed: 'Innerorts 50 ab zwei Spuren je Richtung und 20 ohne abgesetzten Gehweg.',
    toll: 'Auf einigen Autobahnen',
    zones: 'Madrid, Barcelona und weitere, teils mit Registrierung',
    winterTyres: 'Für deine Route vorher prüfen',
  },
  fr: {
    name: 'Frankreich',
    speed: 'Bei Nässe 100 auf Schnellstraßen und 110 auf Autobahnen.',
    toll: 'Nach Strecke',
    zones: 'Du brauchst die Crit’Air-Plakette',
    winterTyres: 'In Bergregionen vom 1. November bis 31. März: Alpine-Symbol oder Ketten',
  },
  hr: {
    name: 'Kroatien',
    speed: 'Schilder gehen vor.',
    toll: 'Nach Strecke',
    zones: 'Für dein Ziel vorher prüfen',
    winterTyres: 'Pflicht auf ausgewiesenen Straßen',
  },
  hu: {
    name: 'Ungarn',
    speed: 'Schilder gehen vor.',
    toll: 'E-Vignette, Stand 2026: 10 Tage 6.900\u00a0HUF, ein Monat 11.170\u00a0HUF, ein Jahr 61.760\u00a0HUF',
    zones: 'Für dein Ziel vorher prüfen',
    winterTyres: 'Für deine Route vorher prüfen',
  },
  it: {
    name: 'Italien',
    speed: 'Bei Nässe 90 auf Schnellstraßen und 110 auf Autobahnen.',
    toll: 'Nach Strecke',
    zones: 'Innenstädte mit dem Schild ZTL sind ohne Genehmigung gesperrt',
    winterTyres:
      'Je nach Region: auf der A22 vom 15. November bis 15. April, im Aostatal ab 15. Oktober',
  },
  lu: {
    name: 'Luxemburg',
    speed: 'Bei Nässe 110 auf Autobahnen.',
    toll: 'Keine',
    zones: 'Für dein Ziel vorher prüfen',
    winterTyres: 'Für deine Route vorher prüfen',
  },
  nl: {
    name: 'Niederlande',
    speed: 'Auf den meisten Autobahnen gilt von 6 bis 19 Uhr Tempo 100, nachts bis zu 130.',
    toll: 'Für deine Route vorher prüfen',
    zones: 'Keine älteren Diesel in Amsterdam, Utrecht und weiteren Städten',
    winterTyres: 'Keine Pflicht',
  },
  pl: {
    name: 'Polen',
    speed: 'Auf Schnellstraßen mit getrennten Fahrbahnen 120.',
    toll: 'Für deine Route vorher prüfen',
    zones: 'Für dein Ziel vorher prüfen',
    winterTyres: 'Keine Pflicht',
  },
  si: {
    name: 'Slowenien',
    speed: 'Schilder gehen vor.',
    toll: 'E-Vignette, Stand 2026: 7 Tage 16\u00a0€, ein Monat 32\u00a0€, ein Jahr 117,50\u00a0€',
    zones: 'Für dein Ziel vorher prüfen',
    winterTyres:
      'Vom 15. November bis 15. März und bei Winterwetter, mit 3\u00a0mm Profil, oder Ketten',
  },
};
