import { act, renderHook } from '@testing-library/react-native';

import { type Services, ServicesContext } from '@/services/services';

import { claimPhotos, usePickedPhotos } from './use-picked-photos';

function renderWithPhoto() {
  const photo = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' };
  const discardedUris: string[] = [];
  const services = { camera: { discardPhoto: (uri) => void discardedUris.push(uri) } } as Services;
  const { result, unmount } = renderHook(usePickedPhotos, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  const [, setPhotos] = result.current;
  act(() => setPhotos([photo]));
  return { photo, discardedUris, unmount };
}

it('discards a photo on unmount', () => {
  const { discardedUris, unmount } = renderWithPhoto();

  unmount();

  expect(discardedUris).toEqual(['file:///cache/photo.jpg']);
});

it('keeps a claimed photo on unmount', () => {
  const { photo, discardedUris, unmount } = renderWithPhoto();
  claimPhotos([photo]);

  unmount();

  expect(discardedUris).toEqual([]);
});
