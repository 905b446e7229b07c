import type { Files } from '@/services/files';

const exportUrls: string[] = [];

/** A download takes the place of the share sheet. */
export const browserFiles: Files = {
  async shareExport(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    exportUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  pickFile() {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      });
      input.click();
    });
  },
  async deleteExports() {
    exportUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
