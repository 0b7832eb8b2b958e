import type { vehicleForm as english } from '../en/vehicle-form';

export const vehicleForm: typeof english = {
  newTitle: 'Neues Fahrzeug',
  dueDates: 'Termine',
  appearance: 'Aussehen',
  technicalData: 'Technische Daten',
  doubtful: 'Unsicher',
  notSpecified: 'Keine Angabe',
  nicknamePlaceholder: 'z. B. Flitzer',
  selectMonth: 'Monat und Jahr wählen',
  previousYear: 'Vorheriges Jahr',
  nextYear: 'Nächstes Jahr',
  removeDate: 'Termin entfernen',
  inspectionHint: 'Auf der Plakette hinten: Jahr in der Mitte, Monat oben',
  powerHint: 'Feld P.2 im Fahrzeugschein',
  vinHint: 'Fahrgestellnummer, Feld E im Fahrzeugschein',
  invalidVinLength: 'Eine FIN hat 17 Zeichen.',
  invalidVinCharacters: 'Eine FIN hat nur Ziffern und Buchstaben, aber nie I, O oder Q.',
  storeRegistration: 'Foto vom Fahrzeugschein speichern',
  storeRegistrationHint: 'Sonst bleiben nur die Angaben unten erhalten.',
};
