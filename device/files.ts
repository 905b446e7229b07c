import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '@/services/files';

export const deviceFiles: Files = {
  // The file outlives the call: on Android the receiving app may read it after the sheet closes.
  async shareExport(fileName, text) {
    const file = new File(resetExportDirectory(), fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },

  async pickFile() {
    // No MIME filter, because some Android providers report a JSON file as a binary one.
    const { canceled, result: file } = await File.pickFileAsync();
    if (canceled) return null;

    // iOS returns a private copy, which `deleteExports` must find. Android returns the original.
    if (Platform.OS === 'ios') await file.move(resetExportDirectory());
    return { sizeBytes: file.size, readText: () => file.text() };
  },

  async deleteExports() {
    deleteExportDirectory();
  },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExportDirectory(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

function resetExportDirectory(): Directory {
  deleteExportDirectory();
  const directory = getExportDirectory();
  directory.create();
  return directory;
}
