import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  imprint: 'Impressum',
  imprintHeadline: 'Wer Radstand betreibt',
  imprintBasis: 'Angaben gemäß § 5 Digitale-Dienste-Gesetz (DDG).',
  notConfigured: 'Der Betreiber dieses Servers hat seine Angaben noch nicht hinterlegt.',
  writeEmail: 'Schreib uns',
  fields: {
    email: 'E-Mail',
    phone: 'Telefon',
    representative: 'Vertreten durch',
    registerEntry: 'Handelsregister',
    vatId: 'USt-IdNr.',
    dataProtectionOfficer: 'Datenschutzbeauftragte/r',
    supervisoryAuthority: 'Aufsichtsbehörde',
    hostingProvider: 'Hosting',
    mailProvider: 'E-Mail-Dienst',
    aiProvider: 'KI-Dienst',
  },
  sourcesTitle: 'Datenquellen',
  recallSources: 'Amtliche Rückrufdaten',
  otherSources: 'Weitere Quellen',
  sources: {
    kbaRecalls: {
      title: 'Deutschland',
      credit:
        'Kraftfahrt-Bundesamt, Rückrufdatenbank, Abruf bei jedem Check; Datenlizenz by-2-0; eigene Darstellung.',
    },
    nhtsaRecalls: {
      title: 'USA',
      credit:
        'National Highway Traffic Safety Administration, US-Verkehrsministerium, Abruf bei jedem Check.',
    },
    typeCodes: {
      title: 'HSN und TSN',
      credit:
        'Kraftfahrt-Bundesamt, FZ Hersteller Handelsnamen Kfz; Datenlizenz by-2-0; Daten geändert: Namen vereinheitlicht.',
    },
    offers: {
      title: 'Vergleichsangebote',
      credit:
        'Öffentliche Inserate zum Zeitpunkt des Preis-Checks. Radstand gehört zu keinem Portal.',
    },
    map: { title: 'Parkplatzkarte', credit: '©\u00a0Mapbox, ©\u00a0OpenStreetMap-Mitwirkende.' },
    tools: {
      title: 'Steuern, Bußgelder, Maut',
      credit:
        'Gesetze und Preise der Mautbetreiber; jedes Tool nennt Grundlage und Stand. Tempolimits im Ausland: ©\u00a0Mitwirkende des OpenStreetMap-Wikis, CC BY-SA.',
    },
    design: {
      title: 'Schriften und Symbole',
      credit:
        'Inter und Barlow Condensed unter der SIL Open Font License. Lucide-Symbole unter der ISC-Lizenz.',
    },
  },
};
