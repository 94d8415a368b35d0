import { deviceFiles } from '@/services/device/files';

import { createFakeFiles } from '../../fakes/fake-files';

const BYTES = Uint8Array.of(1, 2, 3);

describe.each([
  ['device adapter', deviceFiles],
  ['fake', createFakeFiles()],
])('Files contract: %s', (_name, files) => {
  beforeEach(() => files.delete('root'));

  test('write creates missing parent directories', async () => {
    await files.write('root/a/b.png', BYTES);
    expect(await files.readBytes('root/a/b.png')).toEqual(BYTES);
  });

  test('write replaces a longer file', async () => {
    await files.write('root/a.png', BYTES);
    await files.write('root/a.png', Uint8Array.of(9));
    expect(await files.readBytes('root/a.png')).toEqual(Uint8Array.of(9));
  });

  test('readBytes rejects a missing file', async () => {
    await expect(files.readBytes('root/missing.png')).rejects.toThrow();
  });

  test('getSize returns the byte length', async () => {
    await files.write('root/a.png', BYTES);
    expect(await files.getSize('root/a.png')).toBe(3);
  });

  test('a missing file has no size and no modification time', async () => {
    expect([await files.getSize('root/a.png'), await files.getModificationTime('root/a.png')]).toEqual([null, null]);
  });

  test('move relocates a file into a new directory', async () => {
    await files.write('root/a.png', BYTES);
    await files.move('root/a.png', 'root/b/c.png');
    expect([await files.getSize('root/a.png'), await files.readBytes('root/b/c.png')]).toEqual([null, BYTES]);
  });

  test('move rejects an existing destination and leaves it unchanged', async () => {
    await files.write('root/a.png', Uint8Array.of(9));
    await files.write('root/b.png', BYTES);
    await expect(files.move('root/a.png', 'root/b.png')).rejects.toThrow();
    expect(await files.readBytes('root/b.png')).toEqual(BYTES);
  });

  test('delete removes a directory but not a sibling with the same prefix', async () => {
    await files.write('root/a/b.png', BYTES);
    await files.write('root/ab.png', BYTES);
    await files.delete('root/a');
    expect(await files.list('root')).toEqual([{ name: 'ab.png', isDirectory: false }]);
  });

  test('delete accepts a missing path', async () => {
    await expect(files.delete('root/missing')).resolves.toBeUndefined();
  });

  test('list returns direct children only', async () => {
    await files.write('root/a/b/c.png', BYTES);
    expect(await files.list('root')).toEqual([{ name: 'a', isDirectory: true }]);
  });

  test('list returns nothing for a missing directory', async () => {
    expect(await files.list('root/missing')).toEqual([]);
  });

  test.each(['Dusk (2).png', '50% #1?.png', '🌌 شفق.png'])('the name %j is listed as written', async (name) => {
    await files.write(`root/${name}`, BYTES);
    expect(await files.list('root')).toEqual([{ name, isDirectory: false }]);
  });
});
