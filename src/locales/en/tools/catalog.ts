export const catalog = {
  'vehicle-tax': {
    title: 'Vehicle tax',
    description: 'Per year, from your papers',
    keywords:
      'road tax Kfz-Steuer CO2 displacement car motorcycle motorhome trailer seasonal plate',
  },
  'fuel-costs': {
    title: 'Fuel costs',
    description: 'Per trip and per person',
    keywords: 'petrol diesel gas electricity charging journey share',
  },
  commuting: {
    title: 'Commuting',
    description: 'Your tax allowance',
    keywords: 'commute work tax return Pendlerpauschale',
  },
  'company-car': {
    title: 'Company car',
    description: 'Taxable benefit',
    keywords: '1% rule list price benefit in kind Dienstwagen',
  },
  consumption: {
    title: 'Consumption',
    description: 'Per 100 km, with CO₂',
    keywords: 'CO2 emissions fuel economy litres petrol diesel kWh',
  },
  'ownership-costs': {
    title: 'Cost of ownership',
    description: 'What a car really costs',
    keywords: 'total TCO depreciation running insurance monthly',
  },
  financing: {
    title: 'Financing',
    description: 'Instalment and interest',
    keywords: 'finance loan credit APR balloon payment',
  },
  'electric-comparison': {
    title: 'Electric or combustion',
    description: 'When it pays off',
    keywords: 'EV versus vs compare comparison petrol diesel break-even',
  },
  speeding: {
    title: 'Speeding fine',
    description: 'Fine, points and ban',
    keywords: 'traffic ticket speed camera too fast Flensburg',
  },
  offences: {
    title: 'Other offences',
    description: 'Red light, phone, parking and more',
    keywords: 'traffic ticket distance tailgating alcohol drink overdue inspection points ban',
  },
  'austria-tolls': {
    title: 'Austria tolls',
    description: 'Vignette and sections',
    keywords: 'Austrian ASFINAG Brenner Tauern Arlberg motorway',
  },
  'swiss-tolls': {
    title: 'Swiss tolls',
    description: 'Vignette and tunnel',
    keywords: 'Switzerland St Bernard motorway',
  },
  'italy-tolls': {
    title: 'Italy tolls',
    description: 'By distance or route',
    keywords: 'Italian autostrada Brenner Garda motorway',
  },
  'travel-check': {
    title: 'Travel check',
    description: 'Rules by country',
    keywords: 'abroad holiday speed limit alcohol winter tyres low-emission zone vignette',
  },
  'test-drive': {
    title: 'Test drive',
    description: 'Before you buy',
    keywords: 'used car buying viewing',
  },
  'inspection-preparation': {
    title: 'Inspection',
    description: 'Prepare for the HU',
    keywords: 'preparation TÜV MOT roadworthiness sticker',
  },
  'tyre-size': {
    title: 'Tyre sizes',
    description: 'Compare two sizes',
    keywords: 'tyres tires comparison wheel rim circumference speedometer',
  },
  'tyre-codes': {
    title: 'Tyre age',
    description: 'DOT, load and speed codes',
    keywords: 'tyres tires index sidewall tread',
  },
  'trailer-licence': {
    title: 'Trailer licence',
    description: 'B, B96 or BE?',
    keywords: 'license caravan towing weight',
  },
  'stopping-distance': {
    title: 'Stopping distance',
    description: 'By speed',
    keywords: 'braking brake reaction emergency',
  },
};
