import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the system share sheet. The extension of fileName determines the file type. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  shareTextFile(fileName: string, content: string): Promise<void>;
  shareDownload(fileName: string, url: string, headers: Record<string, string>): Promise<void>;
}

// In points. iOS takes the margins from this option, Android from the document's @page rule.
export const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: 45, right: 45, bottom: 45, left: 45 },
};

/** Removes the previously shared file, which the receiving app may read after the sheet closes. */
export function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

export const deviceSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async sharePdf(fileName, html) {
    const file = prepareSharedFile(fileName);
    const printedFile = await printToFileAsync({ html, ...A4_PAGE });
    await new File(printedFile.uri).move(file);
    await shareAsync(file.uri);
  },
  async shareTextFile(fileName, content) {
    const file = prepareSharedFile(fileName);
    file.write(content);
    await shareAsync(file.uri);
  },
  async shareDownload(fileName, url, headers) {
    const file = await File.downloadFileAsync(url, prepareSharedFile(fileName), { headers });
    await shareAsync(file.uri);
  },
};
