import type { price as english } from '../en/price';

export const price: typeof english = {
  card: {
    title: 'Ist der Preis fair?',
    description: 'Per Link oder Foto · 1 Credit',
  },
  input: {
    source: 'Quelle des Inserats',
    sources: { link: 'Link', photo: 'Foto', text: 'Text' },
    link: 'Link zum Inserat',
    linkPlaceholder: 'https://…',
    text: 'Text des Inserats',
    textPlaceholder: 'VW Golf 1.4 TSI, EZ 2017, 84.200 km, 12.000 €',
    textHint:
      'Wir brauchen Marke, Modell und Preis. Mit Erstzulassung und Kilometerstand wird es genauer.',
    paste: 'Einfügen',
    emptyClipboard: 'Es gibt keinen Text zum Einfügen. Kopiere ihn zuerst.',
    submit: 'Preis prüfen',
    usePhoto: 'Foto verwenden',
    linkStatus: {
      no_link: 'Tippe in der App des Portals auf Teilen und kopiere den Link.',
      readable: 'Inserat bei {{portal}}',
      not_a_listing:
        'Dieser Link von {{portal}} führt nicht zu einem Auto. Öffne das Inserat und kopiere seinen Link.',
      unknown_portal:
        'Diese Seite kennen wir nicht. Ein Foto oder der Text des Inserats geht immer.',
    },
    refused: {
      title: '{{portal}} geht per Screenshot',
      message: 'Dieses Portal lässt uns seine Seiten nicht öffnen.',
    },
    portals: {
      title: 'Über 30 Portale',
      description: 'AutoScout24, Kleinanzeigen, willhaben u. a.; mobile.de per Screenshot',
    },
    guide: {
      title: 'Fotos oder Screenshots',
      description:
        'Bis zu vier Bilder eines Inserats mit Preis, Modell, Erstzulassung und Kilometerstand.',
    },
  },
  verdicts: {
    offers: { bargain: 'Schnäppchen', fair: 'Fairer Preis', too_expensive: 'Zu teuer' },
    ai_estimate: {
      bargain: 'Wohl ein Schnäppchen',
      fair: 'Vermutlich fair',
      too_expensive: 'Vermutlich zu teuer',
    },
  },
  difference: {
    offers: {
      above: '{{amount}} über dem Median von {{offerCount}} ähnlichen Angeboten',
      below: '{{amount}} unter dem Median von {{offerCount}} ähnlichen Angeboten',
      equal: 'Genau der Median von {{offerCount}} ähnlichen Angeboten',
    },
    ai_estimate: {
      above: '{{amount}} über dem geschätzten Wert',
      below: '{{amount}} unter dem geschätzten Wert',
      equal: 'Genau der geschätzte Wert',
    },
  },
  marketPrice: { offers: 'Median', ai_estimate: 'Geschätzter Wert' },
  fairRange: 'Fair {{min}}–{{max}}',
  estimateNotice: 'KI-Schätzung, keine vergleichbaren Angebote gefunden',
  warnings: {
    suspicious: {
      title: 'Vorsicht: weit unter Marktpreis',
      message:
        'Hinter so einem Preis stecken oft Betrug oder versteckte Schäden. Zahle nichts im Voraus, sieh dir Auto und Papiere selbst an und lass es prüfen.',
    },
    lowConfidence: {
      title: 'Geringe Aussagekraft',
      message:
        'Die Angebote weichen stark voneinander oder von diesem Auto ab. Sieh sie dir selbst an.',
    },
    missingFacts: {
      title: 'Geringe Aussagekraft',
      message:
        'Erstzulassung oder Kilometerstand fehlen. Ergänze sie, und wir rechnen kostenlos neu.',
    },
  },
  comparison: {
    title: 'Marktvergleich',
    offerCount: '{{offerCount}} Angebote',
    thisCar: 'Dieses Auto',
    offers: 'Angebote',
    fairRange: 'Fair für dieses Auto',
    chartLabel: 'Preis nach Kilometerstand: {{offerCount}} Angebote von {{min}} bis {{max}}',
    hint: 'Angebotspreise vom {{date}}. Tippe auf einen Punkt, um das Angebot zu sehen.',
    listTitle: 'Ähnliche Angebote',
    adjusted: 'Umgerechnet',
    priceOnPortal: '{{price}} bei {{portal}}',
    cheaper_one: '{{count}} ist günstiger',
    cheaper_other: '{{count}} sind günstiger',
    notCheaper_one: '{{count}} kostet mindestens so viel',
    notCheaper_other: '{{count}} kosten mindestens so viel',
    adjustedHint:
      'Umgerechnet heißt: So viel würde das Angebot mit Alter, Laufleistung und Motor dieses Autos kosten.',
    offer: 'Angebot',
  },
  negotiation: {
    title: 'Verhandlung',
    openingOfferCents: 'Einstieg',
    targetCents: 'Ziel',
    limitCents: 'Limit',
    message: 'Nachricht an den Verkäufer',
    copy: 'Nachricht kopieren',
    copied: 'Nachricht kopiert',
  },
  reasoning: 'So haben wir bewertet',
  questions: 'Fragen an den Verkäufer',
  facts: {
    title: 'Laut Inserat',
    car: 'Auto',
    price: 'Preis',
    negotiablePrice: '{{price}} VB',
    year: 'Erstzulassung',
    mileage: 'Kilometerstand',
    power: 'Leistung',
    fuelType: 'Kraftstoff',
    gearbox: 'Getriebe',
    gearboxes: { manual: 'Schaltgetriebe', automatic: 'Automatik' },
    condition: 'Zustand',
    damaged: 'Schaden angegeben',
  },
  correction: {
    open: 'Korrigieren',
    add: 'Angaben ergänzen',
    title: 'Angaben korrigieren',
    description: 'Wir berechnen die Bewertung kostenlos neu.',
    year: 'Jahr der Erstzulassung',
    submit: 'Neu berechnen',
    done: 'Neu berechnet: {{verdict}}',
  },
  nextSteps: {
    title: 'Nächste Schritte',
    addToGarage: 'Zur Garage hinzufügen',
    openListing: 'Inserat öffnen',
  },
};
