export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** React Native's FormData streams a file from this descriptor, where the API types expect a Blob. */
export async function createDeviceUploadPart({ uri, name, mimeType }: LocalFile): Promise<Blob> {
  return { uri, name, type: mimeType } as unknown as Blob;
}
