import type { vehicleScan as english } from '../en/vehicle-scan';

export const vehicleScan: typeof english = {
  method: {
    title: 'Scannen',
    description: 'Mit einem Foto vom Auto oder Fahrzeugschein',
  },
  submit: 'Fahrzeug erkennen',
  guide: {
    title: 'Auto oder Fahrzeugschein',
    description: 'Fotografiere das ganze Auto oder, für genaue Daten, den aufgeklappten Schein.',
  },
  privacy:
    'Name und Adresse des Halters werden nie ausgelesen. Fotos werden nach der Analyse verworfen, außer du willst den Schein speichern.',
  enterTypeCodes: 'HSN/TSN eingeben',
  limitReached:
    'Der kostenlose Tarif umfasst {{limit}} Fahrzeuge. Um das gescannte Auto in die Garage zu stellen, brauchst du einen anderen Tarif.',
  sources: {
    car: 'Am Foto des Autos erkannt',
    registration_document: 'Aus dem Fahrzeugschein gelesen',
  },
  documentTitle: 'Fahrzeugschein',
  moreChecks: 'Mehr zu diesem Modell',
  typeCodes: {
    confirmed: 'HSN und TSN passen laut KBA zu diesem Modell.',
    mismatch: 'Das KBA führt unter dieser HSN und TSN ein anderes Modell. Bitte prüfe sie.',
    not_listed: 'Diese HSN und TSN stehen nicht in der Liste des KBA. Bitte prüfe sie.',
  },
  addToGarage: 'In die Garage',
  disclaimer:
    'Von einer KI gelesen, Fehler sind möglich. Prüfe die Angaben, bevor du dich darauf verlässt.',
};
