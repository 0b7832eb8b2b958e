import type { typeCodes as english } from '../en/type-codes';

export const typeCodes: typeof english = {
  pair: 'HSN / TSN',
  hsnPlaceholder: '4 Ziffern',
  tsnPlaceholder: '3 Zeichen',
  hsnHint: 'Feld 2.1',
  tsnHint: 'Anfang von Feld 2.2',
  invalidHsn: 'Die HSN hat 4 Ziffern.',
  invalidTsn: 'Die TSN hat 3 Buchstaben oder Ziffern.',
  chooseModel: 'Dazu gibt es mehrere Modelle. Welches ist deins?',
  source: 'Quelle: Kraftfahrt-Bundesamt',
  unknown:
    'Diese Schlüsselnummern stehen nicht in der Liste des KBA. Wir merken sie uns; trag Marke und Modell unten ein.',
  unreachable:
    'Die Schlüsselnummern lassen sich gerade nicht abfragen. Wir merken sie uns; trag Marke und Modell unten ein.',
};
