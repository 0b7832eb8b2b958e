import type { LocalFile } from '@/services/upload-part';

export async function createBrowserUploadPart({ uri, name, mimeType }: LocalFile): Promise<Blob> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type: mimeType });
}
