import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import { createExpoRegionStorage } from '../../src/platform/expoRegionStorage';
import { flightPathFile } from '../../src/platform/flightPathFile';
import { shareSheet } from '../../src/platform/shareSheet';
import { itOnIos, requireNativeMock } from './platformTests';

/** The in-memory file system that expo-file-system ships for Jest. */
const nativeFileSystem = requireNativeMock('expo-file-system', 'ExpoFileSystem');

beforeEach(() => nativeFileSystem.__resetMockFileSystem());

describe('flight path file', () => {
  it('reads as empty before the first append', async () => {
    expect(await flightPathFile.readText()).toBe('');
  });

  it('keeps earlier text when appending', async () => {
    await flightPathFile.appendText('first\n');
    await flightPathFile.appendText('second\n');
    expect(await flightPathFile.readText()).toBe('first\nsecond\n');
  });

  it('allows deleting a file that does not exist', async () => {
    await expect(flightPathFile.deleteFile()).resolves.toBeUndefined();
  });

  it('leaves no position behind when deleted, in an exported copy either', async () => {
    await flightPathFile.appendText('first\n');
    await shareSheet.shareFile({
      fileName: 'flight.gpx',
      mimeType: 'application/gpx+xml',
      text: '<gpx/>',
    });
    await flightPathFile.deleteFile();
    expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
  });
});

describe('region storage', () => {
  const PACKAGE_URL = 'https://downwind.example/regions/rutland/package';
  const storage = createExpoRegionStorage({
    region: 'hesse',
    dataVersion: '2027-01-01',
    sizeBytes: 5,
  });

  async function copyBundledBytes() {
    new File(Paths.bundle, 'hesse.db').write(Uint8Array.of(10, 11, 12, 13, 14));
    await storage.copyBundledPackage('hesse.a.db');
  }

  it('has no bundled package in a build without one', async () => {
    expect(await createExpoRegionStorage(undefined).getBundledPackage()).toBeNull();
  });

  it('lists no files on first launch', async () => {
    expect(await storage.listFiles()).toEqual([]);
  });

  it('copies the bundled package over a partial file', async () => {
    await storage.listFiles();
    new File(new Directory(Paths.document, 'regions'), 'hesse.a.db').write('x');
    await copyBundledBytes();
    expect(storage.openFile('hesse.a.db').byteLength).toBe(5);
  });

  it('reads ranges in any order', async () => {
    await copyBundledBytes();
    const file = storage.openFile('hesse.a.db');
    expect([[...file.readBytes(3, 2)], [...file.readBytes(0, 1)]]).toEqual([[13, 14], [10]]);
  });

  it('releases the handle on close', async () => {
    await copyBundledBytes();
    const file = storage.openFile('hesse.a.db');
    file.close();
    expect(() => file.readBytes(0, 1)).toThrow('closed');
  });

  it('deletes a file', async () => {
    await copyBundledBytes();
    await storage.deleteFile('hesse.a.db');
    expect(await storage.listFiles()).toEqual([]);
  });

  it('allows deleting a file that does not exist', async () => {
    await expect(storage.deleteFile('absent.db')).resolves.toBeUndefined();
  });

  it('computes the checksum off the JavaScript thread', async () => {
    await copyBundledBytes();
    await storage.getMd5('hesse.a.db');
    expect(getInfoAsync).toHaveBeenLastCalledWith(expect.stringMatching(/regions\/hesse\.a\.db$/), {
      md5: true,
    });
  });

  itOnIos('does not load a file of 1 GB into memory for its checksum', async () => {
    await copyBundledBytes();
    jest.mocked(getInfoAsync).mockClear();
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(1_000_000_000);
    await storage.getMd5('hesse.a.db');
    expect(getInfoAsync).not.toHaveBeenCalled();
  });

  it('rejects the checksum of a missing file', async () => {
    jest.mocked(getInfoAsync).mockResolvedValueOnce({ exists: false, uri: '', isDirectory: false });
    await expect(storage.getMd5('absent.db')).rejects.toThrow('absent.db');
  });

  it('downloads to the named file and reports the received bytes', async () => {
    const onProgress = jest.fn();
    await storage.downloadFile(PACKAGE_URL, 'rutland.a.db', {
      signal: new AbortController().signal,
      onProgress,
    });
    expect(onProgress).toHaveBeenLastCalledWith(storage.openFile('rutland.a.db').byteLength);
  });

  it('cancels the native download on abort', async () => {
    const controller = new AbortController();
    jest
      .mocked(nativeFileSystem.downloadFileAsync)
      .mockReturnValueOnce(
        new Promise((_resolve, reject) =>
          jest.mocked(nativeFileSystem.cancelDownloadAsync).mockImplementationOnce(reject),
        ),
      );
    const download = storage.downloadFile(PACKAGE_URL, 'rutland.a.db', {
      signal: controller.signal,
      onProgress: jest.fn(),
    });
    controller.abort();
    await expect(download).rejects.toMatchObject({ name: 'AbortError' });
  });
});
