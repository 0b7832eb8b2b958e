import { useQuery } from '@tanstack/react-query';

import { downloadPhotoFile } from '@/lib/api/generated';
import { Icon } from '~/components/ui/icon';
import { useLocale } from '~/lib/preferences';

/** An img element cannot send the token, so the file is loaded through the API client. */
export function DamagePhoto({ photoId }: { photoId: string }) {
  const { t } = useLocale();
  const { data: file, isError } = useQuery({
    queryKey: ['photo', photoId],
    queryFn: async () =>
      (await downloadPhotoFile({ path: { photo_id: photoId }, responseType: 'blob' })).data as Blob,
    staleTime: 'static',
  });
  if (isError) {
    return (
      <small>
        <Icon name="image-off" />
        {t('dashboard.damages.photoUnavailable')}
      </small>
    );
  }
  if (!file) return <div className="skeleton" />;

  const showFile = (image: HTMLImageElement) => {
    image.src = URL.createObjectURL(file);
    return () => URL.revokeObjectURL(image.src);
  };
  return <img ref={showFile} alt={t('dashboard.damages.photo')} />;
}
