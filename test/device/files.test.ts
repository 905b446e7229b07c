import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from '@/device/files';

import { File, textByUri } from './fakes/fileSystem';

const PICKER_DIRECTORY_URI = Platform.select({
  ios: 'file:///tmp/Inbox',
  android: 'content://drive',
});

function setPickedFile(text) {
  const file = new File({ uri: PICKER_DIRECTORY_URI }, 'fallow.json');
  file.write(text);
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: file });
}

describe('shareExport', () => {
  test('shares a JSON file that stays readable after the sheet closes', async () => {
    await deviceFiles.shareExport('fallow.json', '{"text":"مشيت"}');

    const [uri, options] = shareAsync.mock.lastCall;
    expect(uri).toBe('file:///cache/exports/fallow.json');
    expect(options).toEqual({ mimeType: 'application/json' });
    expect(textByUri.get(uri)).toBe('{"text":"مشيت"}');
  });

  test.each(['first.json', 'second.json'])('replaces first.json with %s', async (fileName) => {
    await deviceFiles.shareExport('first.json', 'old');
    await deviceFiles.shareExport(fileName, 'new');
    expect([...textByUri.values()]).toEqual(['new']);
  });

  test('rejects when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Sharing is in progress.'));
    await expect(deviceFiles.shareExport('fallow.json', '{}')).rejects.toThrow('in progress');
  });
});

describe('pickFile', () => {
  test('returns the size in bytes and the text', async () => {
    setPickedFile('日記');
    const file = await deviceFiles.pickFile();
    expect(file.sizeBytes).toBe(6);
    expect(await file.readText()).toBe('日記');
  });

  test('returns null when the picker is cancelled', async () => {
    File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
    expect(await deviceFiles.pickFile()).toBeNull();
  });

  test('accepts the same file name twice', async () => {
    setPickedFile('first');
    await deviceFiles.pickFile();
    setPickedFile('second');
    const file = await deviceFiles.pickFile();
    expect(await file.readText()).toBe('second');
  });
});

describe('deleteExports', () => {
  test('deletes a shared export', async () => {
    await deviceFiles.shareExport('fallow.json', '{}');
    await deviceFiles.deleteExports();
    expect(textByUri.size).toBe(0);
  });

  test("deletes the picker's copy of a file, but never an original", async () => {
    setPickedFile('{}');
    await deviceFiles.pickFile();
    await deviceFiles.deleteExports();

    const expectedUris = Platform.select({ ios: [], android: ['content://drive/fallow.json'] });
    expect([...textByUri.keys()]).toEqual(expectedUris);
  });

  test('resolves when there is nothing to delete', async () => {
    await expect(deviceFiles.deleteExports()).resolves.toBeUndefined();
  });
});
