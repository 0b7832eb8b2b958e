export const typeCodes = {
  pair: 'HSN / TSN',
  hsnPlaceholder: '4 digits',
  tsnPlaceholder: '3 characters',
  hsnHint: 'Field 2.1',
  tsnHint: 'Start of field 2.2',
  invalidHsn: 'The HSN has 4 digits.',
  invalidTsn: 'The TSN has 3 letters or digits.',
  chooseModel: 'These codes cover several models. Which is yours?',
  source: 'Source: Kraftfahrt-Bundesamt',
  unknown: 'These codes aren’t in the KBA’s list. We’ll keep them; enter make and model below.',
  unreachable:
    'The codes can’t be looked up right now. We’ll keep them; enter make and model below.',
};
