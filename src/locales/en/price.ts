export const price = {
  card: {
    title: 'Is the price fair?',
    description: 'Paste a link or take a photo · 1 credit',
  },
  input: {
    source: 'Source of the listing',
    sources: { link: 'Link', photo: 'Photo', text: 'Text' },
    link: 'Listing link',
    linkPlaceholder: 'https://…',
    text: 'Listing text',
    textPlaceholder: 'VW Golf 1.4 TSI, 2017, 84,200 km, €12,000',
    textHint: 'We need the make, model and price. Year and mileage make the verdict more exact.',
    paste: 'Paste',
    emptyClipboard: 'There is no text to paste. Copy it first.',
    submit: 'Check price',
    usePhoto: 'Use a photo',
    linkStatus: {
      no_link: 'In the portal’s app, tap Share and copy the link.',
      readable: 'Listing on {{portal}}',
      not_a_listing:
        'This {{portal}} link doesn’t lead to one car. Open the car and copy its link.',
      unknown_portal: 'We don’t know this site. A photo or the listing’s text works for any site.',
    },
    refused: {
      title: 'Use screenshots for {{portal}}',
      message:
        'This portal doesn’t let us open its pages. Add up to four screenshots that show the price, model, year and mileage.',
    },
    portals: {
      title: 'More than 30 portals',
      description: 'AutoScout24, Kleinanzeigen, willhaben and more; mobile.de by screenshot',
    },
    guide: {
      title: 'Photos or screenshots',
      description: 'Up to four pictures of one listing, with its price, model, year and mileage.',
    },
  },
  verdicts: {
    offers: { bargain: 'Bargain', fair: 'Fair price', too_expensive: 'Too expensive' },
    ai_estimate: {
      bargain: 'Probably a bargain',
      fair: 'Probably fair',
      too_expensive: 'Probably too expensive',
    },
  },
  difference: {
    offers: {
      above: '{{amount}} above the median of {{offerCount}} similar offers',
      below: '{{amount}} below the median of {{offerCount}} similar offers',
      equal: 'Exactly the median of {{offerCount}} similar offers',
    },
    ai_estimate: {
      above: '{{amount}} above the estimated value',
      below: '{{amount}} below the estimated value',
      equal: 'Exactly the estimated value',
    },
  },
  marketPrice: { offers: 'Median', ai_estimate: 'Estimated value' },
  fairRange: 'Fair {{min}}–{{max}}',
  estimateNotice: 'AI estimate, no comparable offers found',
  warnings: {
    suspicious: {
      title: 'Careful: far below the market',
      message:
        'A price this low often means fraud or hidden damage. Pay nothing in advance, see the car and its papers in person, and have it inspected.',
    },
    lowConfidence: {
      title: 'Low confidence',
      message:
        'The offers differ a lot from each other or from this car. Look through them yourself.',
    },
    missingFacts: {
      title: 'Low confidence',
      message: 'The year or mileage is missing. Add it, and we recompute the verdict for free.',
    },
  },
  comparison: {
    title: 'Market comparison',
    offerCount: '{{offerCount}} offers',
    thisCar: 'This car',
    chartLabel: 'Price over mileage: {{offerCount}} offers from {{min}} to {{max}}',
    hint: 'Asking prices on {{date}}. Tap a dot to see its offer.',
    listTitle: 'Similar offers',
    adjusted: 'Adjusted',
    adjustedPrice: 'adjusted {{price}}',
    adjustedHint: 'Adjusted is what the offer would cost with this car’s age, mileage and engine.',
    offer: 'Offer',
  },
  negotiation: {
    title: 'Negotiation',
    openingOfferCents: 'Open with',
    targetCents: 'Aim for',
    limitCents: 'Walk away at',
    message: 'Message to the seller',
    copy: 'Copy message to seller',
    copied: 'Message copied',
  },
  reasoning: 'Why this verdict',
  questions: 'Questions for the seller',
  facts: {
    title: 'What we read',
    car: 'Car',
    price: 'Asking price',
    negotiablePrice: '{{price}}, negotiable',
    year: 'First registration',
    mileage: 'Mileage',
    power: 'Power',
    fuelType: 'Fuel',
    gearbox: 'Gearbox',
    gearboxes: { manual: 'Manual', automatic: 'Automatic' },
    condition: 'Condition',
    damaged: 'Damage mentioned',
  },
  correction: {
    open: 'Correct',
    add: 'Add details',
    title: 'Correct the details',
    description: 'We recompute the verdict for free.',
    year: 'Year of first registration',
    submit: 'Recompute',
    done: 'Recomputed: {{verdict}}',
  },
  nextSteps: {
    title: 'Next steps',
    addToGarage: 'Add to garage',
    openListing: 'Open listing',
  },
};
