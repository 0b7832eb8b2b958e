import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export type ImportFile = Pick<DocumentPickerAsset, 'uri' | 'name' | 'size'>;

/** Allows every type, because file providers on Android disagree on the MIME type of CSV. */
export async function pickImportFile(): Promise<ImportFile | undefined> {
  const { assets } = await getDocumentAsync();
  return assets?.[0];
}

export function isFileTooLarge({ size = 0 }: ImportFile): boolean {
  return size > MAX_FILE_BYTES;
}
