import type { damages as english } from '../en/damages';

export const damages: typeof english = {
  title: 'Schäden',
  damage: 'Schaden',
  report: 'Schaden melden',
  edit: 'Schaden bearbeiten',
  saved: 'Schaden gespeichert',
  documentTitle: 'Schadenbericht',
  areas: {
    front: 'Front',
    rear: 'Heck',
    left: 'Linke Seite',
    right: 'Rechte Seite',
    glass: 'Glas',
    wheels: 'Räder',
    interior: 'Innenraum',
    other: 'Sonstiges',
  },
  statuses: { open: 'Offen', repaired: 'Repariert' },
  fields: {
    area: 'Bereich',
    date: 'Datum',
    description: 'Was ist passiert?',
    cost: 'Reparaturkosten',
    status: 'Status',
    reporter: 'Gemeldet von',
    photos: 'Fotos',
  },
  totalCost: 'Kosten',
  areaRequired: 'Wähle aus, wo der Schaden ist.',
  markOpen: 'Als offen markieren',
  markRepaired: 'Als repariert markieren',
  missingPhotos_one: '1 Foto ist nicht auf diesem Gerät und fehlt deshalb.',
  missingPhotos_other: '{{count}} Fotos sind nicht auf diesem Gerät und fehlen deshalb.',
  empty: {
    title: 'Kein Kratzer',
    description: 'Wenn etwas passiert, melde es gleich vor Ort mit Fotos. Das geht auch offline.',
  },
  delete: {
    title: 'Schaden löschen?',
    description: 'Die Meldung und ihre Fotos werden für alle im Fuhrpark gelöscht.',
  },
};
