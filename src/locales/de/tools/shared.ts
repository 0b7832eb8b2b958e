import type { shared as english } from '../../en/tools/shared';

export const shared: typeof english = {
  groups: {
    costs: 'Kosten',
    fines: 'Bußgeld',
    travel: 'Unterwegs',
    checklists: 'Checklisten',
    technical: 'Technik',
  },
  search: {
    label: 'Tools durchsuchen',
    placeholder: 'Steuer, Vignette, Reifen …',
    close: 'Suche schließen',
    emptyTitle: 'Kein Tool gefunden',
    emptyDescription: 'Versuche es mit einem anderen Wort, etwa „Steuer“, „Blitzer“ oder „Maut“.',
    showAll: 'Alle Tools anzeigen',
  },
  validity: {
    period: 'Gültig vom {{from}} bis {{until}}',
    checkedOn: 'Gültig bis auf Weiteres, Stand {{date}}',
    expected: 'Voraussichtlich',
    expired: 'Stand {{year}}',
  },
  drives: {
    petrol: 'Benzin',
    diesel: 'Diesel',
    electric: 'Elektro',
    combustion: 'Verbrenner',
    plugInHybrid: 'Plug-in-Hybrid',
  },
  prefill: {
    label: 'Aus deiner Garage übernehmen',
    nothing: 'Für dieses Fahrzeug ist nichts Passendes gespeichert.',
    unsupportedFuel:
      'Dieser Rechner kennt nur Benzin, Diesel und Strom. Es wurde nichts übernommen.',
    drive: 'Der Antrieb ist übernommen. Für den Verbrauch musst du zweimal Volltanken eintragen.',
    consumption: 'Der Verbrauch stammt aus deinen letzten Tankeinträgen.',
    registration:
      'Vergleiche Antrieb, Datum und Hubraum mit dem Fahrzeugschein und ergänze den Rest.',
    inspection: 'Der Monat stammt aus dem Fahrzeugprofil.',
  },
  invalidInput: 'Prüfe das markierte Feld',
  breakdown: 'Im Einzelnen',
  basis: 'Grundlage',
  total: 'Gesamt',
  perMonth: 'Pro Monat',
  perYear: 'Pro Jahr',
  eurosPerYear: '€/Jahr',
  price: 'Kaufpreis',
  annualKm: 'Strecke pro Jahr',
  yearCount: 'Haltedauer in Jahren',
  oneWay: 'Einfache Fahrt',
  roundTrip: 'Hin und zurück',
  months_one: '{{count}} Monat',
  months_other: '{{count}} Monate',
  years_one: '{{count}} Jahr',
  years_other: '{{count}} Jahre',
};
