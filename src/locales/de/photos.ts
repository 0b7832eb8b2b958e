import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  kinds: { vehicle: 'Foto', damage: 'Schaden', reg_doc: 'Fahrzeugschein' },
  label: 'Foto vom {{date}}',
  position: '{{position}} von {{total}}',
  cover: 'Titelbild',
  useAsCover: 'Als Titelbild verwenden',
  removeCover: 'Als Titelbild entfernen',
  notUploaded: 'Ungesichert',
  notDownloaded: 'Lädt, sobald du verbunden bist',
  onOtherDevice: 'Noch auf einem anderen Gerät',
  saveFailed: 'Das Foto ließ sich nicht speichern. Ist dein Speicher voll?',
  empty: {
    title: 'Noch keine Fotos',
    description:
      'Halte den Zustand deines Autos fest und wähle ein Titelbild für die Garage. Fotos werden ohne Standort gespeichert.',
  },
  delete: {
    action: 'Foto löschen',
    question: 'Dieses Foto löschen?',
    description: 'Es wird auf allen deinen Geräten endgültig gelöscht.',
  },
};
