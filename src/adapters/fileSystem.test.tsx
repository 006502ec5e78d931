import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { fileSystem } from './fileSystem';
import { pdfPrinter } from './pdfPrinter';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

function createFile(directoryName, fileName, content) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true, intermediates: true });
  const file = new File(directory, fileName);
  file.write(content);
  return file;
}

function stubPickedFile(content) {
  const file = createFile('Inbox', 'backup.json', content);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: file, canceled: false });
  return file.uri;
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: createFile('Print', 'random-id.pdf', html).uri,
  }));
});

describe('writeCacheFile', () => {
  it('writes bytes to a file of the given name', async () => {
    const file = new File(await fileSystem.writeCacheFile('आशा 2026.xlsx', Uint8Array.of(80, 75)));
    expect([file.name, ...(await file.bytes())]).toEqual(['आशा 2026.xlsx', 80, 75]);
  });

  it('replaces an earlier file of that name', async () => {
    await fileSystem.writeCacheFile('backup.json', 'first version');
    const uri = await fileSystem.writeCacheFile('backup.json', 'second');
    expect(await new File(uri).text()).toBe('second');
  });

  it('replaces the characters that a file URI cannot hold', async () => {
    const uri = await fileSystem.writeCacheFile('Asha/Meera [1].json', '{}');
    expect(new File(uri).name).toBe('Asha-Meera -1-.json');
  });
});

describe('printToFile', () => {
  it.each([
    ['A4 pages', { width: 595, height: 842 }],
    ['a fixed text size', { textZoom: 100 }],
    ['12 mm by 14 mm margins', { margins: { top: 34, right: 40, bottom: 34, left: 40 } }],
  ])('prints with %s', async (_name, expectedOptions) => {
    await pdfPrinter.printToFile('Ledger.pdf', '<p>Ledger</p>');
    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
  });

  it('gives the latest PDF the requested name', async () => {
    await pdfPrinter.printToFile('Ledger.pdf', 'first');
    const file = new File(await pdfPrinter.printToFile('Ledger.pdf', 'second'));
    expect([file.name, await file.text()]).toEqual(['Ledger.pdf', 'second']);
  });
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: null, canceled: true });
    expect(await fileSystem.pickFile()).toBeNull();
  });

  it('returns the size and text of the picked file', async () => {
    stubPickedFile('{"a":1}');
    const { sizeBytes, readText } = await fileSystem.pickFile();
    expect([sizeBytes, await readText()]).toEqual([7, '{"a":1}']);
  });
});

describe('clearCache', () => {
  it('deletes exported and printed files', async () => {
    const uris = [
      await fileSystem.writeCacheFile('backup.json', '{}'),
      await pdfPrinter.printToFile('Ledger.pdf', 'ledger'),
      createFile('Print', 'interrupted.pdf', 'ledger').uri,
    ];
    await fileSystem.clearCache();
    expect(uris.filter((uri) => new File(uri).exists)).toEqual([]);
  });

  it('succeeds when the cache is already empty', async () => {
    await fileSystem.clearCache();
    await expect(fileSystem.clearCache()).resolves.toBeUndefined();
  });

  if (Platform.OS === 'ios') {
    it("deletes the picker's copy", async () => {
      const copyUri = stubPickedFile('{}');
      const pickedFile = await fileSystem.pickFile();
      await fileSystem.clearCache();
      expect(new File(copyUri).exists).toBe(false);
      await expect(async () => pickedFile.readText()).rejects.toThrow();
    });
  } else {
    it("keeps the user's own document", async () => {
      const documentUri = stubPickedFile('{}');
      await fileSystem.pickFile();
      await fileSystem.clearCache();
      expect(new File(documentUri).exists).toBe(true);
    });
  }
});
