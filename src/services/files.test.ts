import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFilesAdapter } from './files';

// expo-file-system runs its own source on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

function createCachedFile(directoryName: string, fileName: string, text = ''): File {
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

/** The picker copies the file to the cache, and may report neither its size nor a JSON type. */
function selectFile(text: string): File {
  const copy = createCachedFile('DocumentPicker', 'copy.bin', text);
  const asset = {
    uri: copy.uri,
    name: 'copy.bin',
    mimeType: 'application/octet-stream',
    lastModified: 0,
  };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return copy;
}

async function pickFile(adapter = createFilesAdapter()) {
  const [file] = await Promise.all([adapter.pickFile(), jest.runAllTimersAsync()]);
  return file;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
});

test('pickFile accepts any MIME type and asks for a copy', async () => {
  selectFile('{}');
  await pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('pickFile returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('pickFile returns null while another picker is open', async () => {
  jest.mocked(getDocumentAsync).mockReturnValue(new Promise(() => undefined));
  const adapter = createFilesAdapter();
  void adapter.pickFile();
  expect(await pickFile(adapter)).toBeNull();
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});

test('pickFile works again after the picker has rejected', async () => {
  const adapter = createFilesAdapter();
  selectFile('{}');
  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('failed to read the document'));
  await expect(adapter.pickFile()).rejects.toThrow('failed to read the document');
  expect(await pickFile(adapter)).toMatchObject({ sizeBytes: 2 });
});

test('a picked file is read in chunks, and then as an empty array', async () => {
  selectFile('abcde');
  const file = (await pickFile())!;
  const chunks = [await file.readBytes(3), await file.readBytes(3), await file.readBytes(3)];
  expect(chunks.map((chunk) => [...chunk])).toEqual([[97, 98, 99], [100, 101], []]);
});

test("removeCopy deletes the picker's copy", async () => {
  const copy = selectFile('{}');
  (await pickFile())!.removeCopy();
  expect(copy.exists).toBe(false);
});

test('appendText appends UTF-8 to an emptied file', () => {
  const staleFile = createCachedFile('exports', 'backup.json', 'stale text');
  const file = createFilesAdapter().createExportFile('backup.json');
  file.appendText('["澄');
  file.appendText('心"]');
  expect(staleFile.textSync()).toBe('["澄心"]');
});

test('shareFile shares the file as JSON', async () => {
  await createFilesAdapter().createExportFile('backup.json').shareFile('Backup');
  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/exports/backup.json', {
    dialogTitle: 'Backup',
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('removeFile tolerates a file that the system has already removed', () => {
  const file = createFilesAdapter().createExportFile('backup.json');
  new File(Paths.cache, 'exports', 'backup.json').delete();
  expect(file.removeFile).not.toThrow();
});

test('removeFilesBefore removes only older exports and picker copies', () => {
  const files = [
    createCachedFile('exports', 'old.json'),
    createCachedFile('DocumentPicker', 'old.json'),
    createCachedFile('fonts', 'old.ttf'),
    createCachedFile('exports', 'new.json'),
  ];
  createFilesAdapter().removeFilesBefore(files[3]!.lastModified!);
  expect(files.map((file) => file.exists)).toEqual([false, false, true, true]);
});
