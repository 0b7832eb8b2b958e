import { useState } from 'react';

import { usePickedPhotos } from '@/lib/photo-input/use-picked-photos';

import { useLinkInspection } from './use-link-inspection';

export const LISTING_SOURCES = ['link', 'photo', 'text'] as const;

// Half of the server's limit, since multipart encoding doubles each line break.
export const MAX_LISTING_TEXT_LENGTH = 10_000;

type ListingSource = (typeof LISTING_SOURCES)[number];

export type ListingInput = ReturnType<typeof useListingInput>;

/** Keeps the input of all three sources; the submission is that of the selected one. */
export function useListingInput() {
  const [source, setSource] = useState<ListingSource>('link');
  const [linkText, setLinkText] = useState('');
  const [advertText, setAdvertText] = useState('');
  const [photos, setPhotos] = usePickedPhotos();
  const inspection = useLinkInspection(linkText.trim());

  const needsPhotos =
    source === 'photo' || (source === 'link' && inspection.data?.status === 'refused');
  const listingText = { link: linkText, photo: '', text: advertText }[source].trim();
  const isInspecting = source === 'link' && inspection.isLoading;

  return {
    source,
    setSource,
    linkText,
    setLinkText,
    advertText,
    setAdvertText,
    photos,
    setPhotos,
    linkInspection: inspection.data,
    submission: { listingText, photos: needsPhotos ? photos : [] },
    canSubmit: needsPhotos ? photos.length > 0 : listingText !== '' && !isInspecting,
  };
}
