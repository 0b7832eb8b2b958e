import type { PhotoFiles } from '@/services/photo-files';

/** Keeps the files in the browser's Cache Storage, which survives a reload. */
export function openBrowserPhotoFiles(accountId: string): PhotoFiles {
  const openCache = () => caches.open(`photos-${accountId}`);

  async function downloadFile(photoId: string, url: string, headers?: Record<string, string>) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`url=${url} returned status=${response.status}`);
    const cache = await openCache();
    await cache.put(`/${photoId}`, new Response(await response.blob()));
  }

  return {
    async findUri(photoId) {
      const response = await (await openCache()).match(`/${photoId}`);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async listPhotoIds() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    copyFile: downloadFile,
    downloadFile,
    async deleteFile(photoId) {
      await (await openCache()).delete(`/${photoId}`);
    },
  };
}
