import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { omitEmptyValues } from '@/lib/documents/blocks';
import type { DocumentBlock } from '@/lib/documents/document';
import { useShareDocument } from '@/lib/documents/use-share-document';
import { useOrganization } from '@/lib/fleet/use-fleet';
import type { Locale } from '@/lib/i18n/locale';
import { useLocale } from '@/lib/i18n/use-locale';
import { loadPhotoUri, type Photo, usePhotoFiles } from '@/lib/photos/use-photos';
import { getModelName, getVehicleName } from '@/lib/vehicles/names';
import type { Camera } from '@/services/camera';
import { useServices } from '@/services/services';

import { buildDamageFacts } from './describe-damage';
import type { VehicleDamage } from './use-damages';

const PRINT_WIDTH_PIXELS = 1000;
const JPEG_QUALITY = 0.7;

/** The iOS print renderer cannot load local files, so each photo is embedded. */
async function encodePhoto(uri: string, camera: Camera): Promise<string> {
  const context = ImageManipulator.manipulate(uri).resize({ width: PRINT_WIDTH_PIXELS });
  const image = await context.renderAsync();
  const file = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  for (const nativeObject of [context, image]) nativeObject.release();
  camera.discardPhoto(file.uri);
  return `data:image/jpeg;base64,${file.base64}`;
}

function buildTextBlocks(
  damage: VehicleDamage,
  reporterName: string,
  locale: Locale,
): DocumentBlock[] {
  const { t } = locale;
  const facts = [
    ...buildDamageFacts(damage, locale),
    { label: t('damages.fields.reporter'), value: reporterName },
    { label: t('vehicles.fields.vin'), value: damage.vehicle.vin },
  ];
  return [
    { type: 'facts', items: omitEmptyValues(facts) },
    { type: 'heading', text: t('damages.fields.description') },
    { type: 'paragraph', text: damage.description },
  ];
}

export function useShareDamageReport(damage: VehicleDamage, photos: Photo[], reporterName: string) {
  const locale = useLocale();
  const { t } = locale;
  const { apiUrl, camera } = useServices();
  const files = usePhotoFiles();
  const organization = useOrganization();
  return useShareDocument(async () => {
    const dataUris: string[] = [];
    for (const photo of photos) {
      // A download fails offline; the report then states how many photos it lacks.
      const uri = await loadPhotoUri(files, apiUrl, photo).catch(() => null);
      if (uri) dataUris.push(await encodePhoto(uri, camera));
    }
    const missingCount = photos.length - dataUris.length;
    const blocks = buildTextBlocks(damage, reporterName, locale);
    if (photos.length > 0)
      blocks.push(
        { type: 'heading', text: t('damages.fields.photos') },
        { type: 'images', dataUris },
      );
    if (missingCount > 0)
      blocks.push({ type: 'notice', text: t('damages.missingPhotos', { count: missingCount }) });
    return {
      title: `${t('damages.documentTitle')} ${damage.vehicle.plate ?? getVehicleName(damage.vehicle)}`,
      subtitle: [getModelName(damage.vehicle), organization?.name].filter(Boolean).join(' · '),
      blocks,
    };
  });
}
