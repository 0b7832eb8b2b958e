import type { photoInput as english } from '../en/photo-input';

export const photoInput: typeof english = {
  sources: {
    camera: 'Kamera',
    gallery: 'Galerie',
  },
  photo: 'Foto {{position}}',
  remove: 'Foto {{position}} entfernen',
  count: '{{photoCount}} von bis zu {{maxCount}} Fotos',
  failed: {
    camera: 'Die Kamera konnte kein Foto aufnehmen. Versuche es mit der Galerie.',
    gallery: 'Dieses Bild ließ sich nicht öffnen. Wähle ein anderes.',
  },
  denied: {
    title: 'Kein Zugriff auf die Kamera',
    message:
      'Wähle ein vorhandenes Foto oder erlaube die Kamera in den Einstellungen deines Handys.',
    openSettings: 'Einstellungen öffnen',
  },
};
