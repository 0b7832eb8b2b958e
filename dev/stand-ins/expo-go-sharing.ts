import { A4_PAGE, deviceSharing, prepareSharedFile, type Sharing } from '@/services/sharing';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** On Android, expo-print writes to a directory that Expo Go does not let a project read. */
export const expoGoSharing: Sharing = {
  ...deviceSharing,
  async sharePdf(fileName, html) {
    const file = prepareSharedFile(fileName);
    const { base64 } = await printToFileAsync({ html, ...A4_PAGE, base64: true });
    file.write(base64!, { encoding: 'base64' });
    await shareAsync(file.uri);
  },
};
