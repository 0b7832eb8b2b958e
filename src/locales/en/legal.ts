export const legal = {
  imprint: 'Imprint',
  imprintHeadline: 'Who runs Radstand',
  imprintBasis: 'As required by § 5 of the German Digital Services Act (DDG).',
  notConfigured: 'The operator of this server hasn’t published their details yet.',
  writeEmail: 'Write to us',
  fields: {
    email: 'E-mail',
    phone: 'Phone',
    representative: 'Represented by',
    registerEntry: 'Commercial register',
    vatId: 'VAT ID',
    dataProtectionOfficer: 'Data protection officer',
    supervisoryAuthority: 'Supervisory authority',
    hostingProvider: 'Hosting',
    mailProvider: 'E-mail service',
    aiProvider: 'AI service',
  },
  sourcesTitle: 'Data sources',
  recallSources: 'Official recall data',
  otherSources: 'More sources',
  sources: {
    kbaRecalls: {
      title: 'Germany',
      credit:
        'Kraftfahrt-Bundesamt, Rückrufdatenbank, retrieved with every check; data licence by-2-0; own presentation.',
    },
    nhtsaRecalls: {
      title: 'USA',
      credit:
        'National Highway Traffic Safety Administration, U.S. Department of Transportation, retrieved with every check.',
    },
    typeCodes: {
      title: 'HSN and TSN',
      credit:
        'Kraftfahrt-Bundesamt, FZ Hersteller Handelsnamen Kfz; data licence by-2-0; data changed: names are standardised.',
    },
    offers: {
      title: 'Comparable offers',
      credit:
        'Public listings, read at the time of a price check. Radstand isn’t affiliated with any portal.',
    },
    map: { title: 'Parking map', credit: '©\u00a0Mapbox, ©\u00a0OpenStreetMap contributors.' },
    tools: {
      title: 'Taxes, fines and tolls',
      credit:
        'Statutes and toll operators’ prices; each tool names its basis and date. Speed limits abroad: ©\u00a0OpenStreetMap wiki contributors, CC BY-SA.',
    },
    design: {
      title: 'Typefaces and icons',
      credit:
        'Inter and Barlow Condensed, under the SIL Open Font License. Lucide icons, under the ISC licence.',
    },
  },
};
