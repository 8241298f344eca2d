import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expect, it, vi } from 'vitest';
import { expoFiles } from './expoFiles';

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('expo-file-system', () => {
  function MockFile(...segments) {
    this.uri = segments.join('/');
  }
  Object.assign(MockFile.prototype, { size: 3, bytes: vi.fn(), create: vi.fn(), open: vi.fn() });
  return { File: MockFile, FileMode: { Append: 'wa' }, Paths: { cache: 'file:///cache' } };
});

function mockFileHandle() {
  const handle = { writeBytes: vi.fn(), close: vi.fn() };
  File.prototype.open.mockReturnValueOnce(handle);
  return handle;
}

it('reports the size of a picked file without reading it, and null after a cancellation', async () => {
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'surf.fit', uri: 'file:///cache/1' }],
  });
  expect(await expoFiles.pickFile()).toMatchObject({ name: 'surf.fit', byteCount: 3 });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect(File.prototype.bytes).not.toHaveBeenCalled();
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await expoFiles.pickFile()).toBeNull();
});

it('appends chunks to a cache file and shares its URI', async () => {
  const handle = mockFileHandle();
  const file = expoFiles.createOutgoingFile('alun.zip', 'application/zip');
  file.appendBytes(Uint8Array.of(1));
  await file.shareFile();
  expect(File.prototype.create).toHaveBeenLastCalledWith({ intermediates: true, overwrite: true });
  expect(File.prototype.open).toHaveBeenLastCalledWith('wa');
  expect(handle.writeBytes).toHaveBeenLastCalledWith(Uint8Array.of(1));
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/outgoing/alun.zip', {
    mimeType: 'application/zip',
  });
});

it('closes the file handle and throws when a write fails', () => {
  const handle = mockFileHandle();
  handle.writeBytes.mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  const file = expoFiles.createOutgoingFile('alun.zip', 'application/zip');
  expect(() => file.appendBytes(Uint8Array.of(1))).toThrow('ENOSPC');
  expect(handle.close).toHaveBeenCalledOnce();
});
