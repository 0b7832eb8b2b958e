import type { Sharing } from '@/services/sharing';

function downloadFile(fileName: string, content: string | Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

/** Offers everything as a download. A PDF arrives as the HTML page that the phone would print. */
export const browserSharing: Sharing = {
  shareText: async (message) => downloadFile('message.txt', message),
  sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, html),
  shareTextFile: async (fileName, content) => downloadFile(fileName, content),
  async shareDownload(fileName, url, headers) {
    const response = await fetch(url, { headers });
    // The wording of expo-file-system, from which the app reads the status.
    if (!response.ok) throw new Error(`response has status ${response.status}`);
    downloadFile(fileName, await response.blob());
  },
};
