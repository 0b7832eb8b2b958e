import type { garage as english } from '../en/garage';

export const garage: typeof english = {
  vehicle: 'Fahrzeug',
  addVehicle: 'Fahrzeug hinzufügen',
  sold: 'Verkauft',
  notLoaded:
    'Radstand ist nicht erreichbar. Fahrzeuge von deinen anderen Geräten erscheinen später.',
  inspectionDue: {
    overdue: 'HU überfällig',
    soon: 'HU diesen Monat',
    later: 'HU {{date}}',
  },
  insuranceDue: 'Versicherung {{date}}',
  insuranceOverdue: 'Versicherung überfällig',
  recentCosts: 'Kosten, 12 Monate',
  actions: { logCosts: 'Kosten eintragen', logMileage: 'km-Stand eintragen' },
  upcoming: {
    title: 'Das steht an',
    inspection: 'HU',
    insurance: 'Versicherung',
    overdue: 'Überfällig · {{dueText}}',
  },
  empty: {
    title: 'Leg dein erstes Fahrzeug\u00a0an',
    description: 'Marke, Modell und Baujahr genügen.',
    reminders: 'Erinnerungen an HU und Versicherung',
    recalls: 'Rückrufe für dein Modell, kostenlos',
    costs: 'Alle Kosten und Reparaturen im Blick',
  },
  methods: {
    typeCode: 'HSN/TSN eingeben',
    typeCodeDescription: 'Die Schlüsselnummern aus deinem Fahrzeugschein',
    manual: 'Selbst eintragen',
    manualDescription: 'Marke, Modell und Baujahr genügen',
  },
  limit: {
    title: 'Deine Garage ist voll',
    description:
      'Im kostenlosen Tarif ist Platz für {{limit}}\u00a0Fahrzeuge; verkaufte zählen nicht mit. Mit Personal Pro gibt es kein Limit.',
    soldTitle: 'Eins davon verkauft?',
    soldHint: 'Öffne es und markiere es als verkauft. Die Historie bleibt.',
    deviceOnly:
      'Im kostenlosen Tarif ist Platz für {{limit}}\u00a0Fahrzeuge. Dieses bleibt nur auf diesem Gerät, bis du den Tarif wechselst oder ein anderes als verkauft markierst.',
    badge: 'Nur lokal',
    showPlans: 'Tarife ansehen',
  },
};
