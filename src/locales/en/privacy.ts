export const privacy = {
  title: 'Privacy notice',
  link: 'Privacy',
  headline: 'Your car, your data',
  highlights: {
    servers: 'Stored on servers in Germany',
    tracking: 'No tracking, no ads',
    photos: 'Scan photos are discarded',
  },
  storedTitle: 'What we store',
  categories: {
    account: {
      title: 'Account',
      summary: 'E-mail address and devices',
      details:
        'We need your e-mail address to sign you in; without it there is no account. For each device we keep the times of sign-in and last use and, if you allow notifications, its push token, platform and language. For 30 days we note which notification went to which token, so none arrives twice. A sign-in is removed when you sign out or after three years without use, the rest when you delete your account.',
    },
    garage: {
      title: 'Garage',
      summary: 'Vehicles, diary and photos',
      details:
        'What you enter about a vehicle, including plate, VIN, costs, maintenance and checklists, is stored so that it reaches all your devices. Photos are stored without their location and camera data, a registration document only if you switch that on. It all stays until you delete it. A file that you import is read on our server and not kept.',
    },
    analyses: {
      title: 'Analyses',
      summary: 'The result, not the photo',
      details:
        'A photo that you send for an analysis is held only in the server’s memory and discarded afterwards. We keep the result, which can include details read from the photo such as a plate or VIN, and the link or text that you entered, until you delete the analysis. Results are advice: no automated decision is made about you.',
    },
    location: {
      title: 'Location',
      summary: 'Only parking spots you save',
      details:
        'The app reads your location only while you use Parking, never in the background. Our server receives only a spot that you save, with its time and note, and keeps it until you’ve found the car or saved a new spot. There is no location history. Distance and direction are worked out on your phone.',
    },
    purchases: {
      title: 'Purchases',
      summary: 'Credits, plan and receipts',
      details:
        'We keep your credit history and, for each purchase, the product, the dates and the store’s transaction number. We never see payment details. When you delete your account, the transaction stays without a link to it, so a receipt can’t be used twice and a running subscription can be restored.',
    },
    fleet: {
      title: 'Fleet',
      summary: 'Only if a company invites you',
      details:
        'The company gives us your e-mail address and may add your name. Its admins see both, and the trips, costs and damages that you record for fleet vehicles; other drivers of a vehicle see its mileage and damages. Nobody there sees your own vehicles, analyses or parking spots. If you delete your account, your fleet records stay with the company without your name.',
    },
    connection: {
      title: 'Connection',
      summary: 'IP address, against abuse',
      details:
        'Our server sees your IP address with each request and can log it with the time and the requested path, to find faults and fend off attacks. To limit sign-in attempts, it counts requests under a hash of your IP or e-mail address for about a day at most.',
    },
    device: {
      title: 'On this phone',
      summary: 'A copy for offline use',
      details:
        'Your sign-in, your language and a copy of your records and photos are stored on this phone. What you type into the calculators isn’t sent to us. The copy stays when you sign out; deleting your account on this phone, or uninstalling the app, removes it. The app reads no advertising ID.',
    },
  },
  legalBases: {
    contract: 'Legal basis: providing the app to you, Art. 6(1)(b) GDPR.',
    security: 'Legal basis: our legitimate interest in a secure service, Art. 6(1)(f) GDPR.',
    contractAndSecurity:
      'Legal basis: your purchase and our legitimate interest in preventing fraud, Art. 6(1)(b) and (f) GDPR.',
    fleet:
      'The company is responsible for its fleet records; we process them on its behalf, Art. 28 GDPR.',
    deviceStorage: 'Legal basis: storage that the app needs to work, § 25(2) no. 2 TDDDG.',
  },
  recipientsTitle: 'Who receives what',
  regions: { germany: 'In Germany', europe: 'In Europe', usa: 'In the USA' },
  recipients: {
    hosting: {
      title: 'Hosting',
      summary: 'Everything that we store',
      details:
        'Runs our server, database, photo storage and backups on our behalf. Deleted data stays in a backup until that backup expires.',
    },
    ai: {
      title: 'AI service',
      summary: 'What you send for an analysis',
      details:
        'Receives, on our behalf, the photos or listing text of an analysis and facts about the car such as make, model, year and engine. It gets neither your e-mail address nor your IP address, but it sees all that a photo shows: cover names and addresses if you like.',
    },
    mail: {
      title: 'E-mail service',
      summary: 'Your address and our messages',
      details:
        'Delivers codes, the notice about a changed address and fleet invitations on our behalf. We send no newsletter, and our e-mails contain no tracking.',
    },
    kba: {
      title: 'KBA',
      summary: 'Nothing about you or your car',
      details:
        'Our server downloads the Kraftfahrt-Bundesamt’s complete lists of recalls and type codes, and searches them itself.',
    },
    portals: {
      title: 'Listing portals',
      summary: 'The link and a search',
      details:
        'For a price check, our server opens the listing on its portal and searches AutoScout24 and Kleinanzeigen for cars with similar details, such as model, age and mileage. The portals see our server, not you.',
    },
    nhtsa: {
      title: 'NHTSA',
      summary: 'Make, model and year',
      details:
        'Our server asks the US road safety authority about a make, model and year: for each recall check, and daily for the vehicles in your garage. It sends no VIN, no plate and nothing about you.',
    },
    push: {
      title: 'Expo, Apple, Google',
      summary: 'Notifications, if you allow them',
      details:
        'Your phone registers with Expo and with Apple or Google, who see its IP address and an installation ID. Each notification passes through them with your push token, the vehicle’s random ID and its text: the vehicle’s nickname, or make and model, with a due date or a recall number. It never contains a plate or VIN. You can withdraw this consent (Art. 6(1)(a) GDPR) at any time in your phone’s settings.',
    },
    stores: {
      title: 'App Store, Google Play',
      summary: 'An account ID, if you buy',
      details:
        'Apple or Google handles the payment under its own privacy terms. The purchase carries your random Radstand account ID, and our server checks the receipt and the state of a subscription with the store. The app also asks the store for prices and unfinished purchases.',
    },
    mapbox: {
      title: 'Mapbox',
      summary: 'IP address and map area',
      details:
        'When you open the parking map, your phone loads it directly from Mapbox, which sees your IP address, the area shown, technical details of the device and a random ID for counting map users. Mapbox’s location telemetry is switched off.',
    },
  },
  transfers:
    'Transfers to providers in the USA rest on the EU-US Data Privacy Framework or the EU standard contractual clauses; ask us for a copy. A website that you open from the app, and an app that you share with, have their own terms.',
  rightsTitle: 'Your rights',
  rights: {
    access: {
      title: 'See and take your data',
      details: 'Export all of it in Settings, or ask us (Art. 15 and 20 GDPR).',
    },
    erasure: {
      title: 'Correct and delete',
      details:
        'Edit your records in the app. Change your address or delete your account in Settings (Art. 16 and 17 GDPR).',
    },
    objection: {
      title: 'Object and restrict',
      details:
        'Write to us to object to processing that rests on our legitimate interest, or to have processing restricted (Art. 18 and 21 GDPR).',
    },
    complaint: {
      title: 'Complain',
      details: 'You can turn to any data protection authority (Art. 77 GDPR).',
    },
  },
  controllerTitle: 'Who is responsible',
  revision: 'As of {{date}}',
};
