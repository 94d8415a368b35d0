import { createHash } from 'node:crypto';

import { shareCapture } from '@/features/captures/services/export-capture';
import { verifyCapture } from '@/features/captures/services/verify-capture';

import { damagePng, DISPLAYED_STATUS_BY_DAMAGE, getSharedFile, launchLibrary } from '../../support/stored-items';

test('the record holds the size and the hash of the stored PNG', async () => {
  const { addCapture, getCaptures, contents } = await launchLibrary();
  const { path } = await addCapture();
  const sha256 = createHash('sha256').update(contents.get(path)!).digest('hex');
  expect(getCaptures()).toMatchObject([{ path, width: 6, height: 12, sha256, readable: true }]);
});

test('a write that silently loses bytes saves nothing', async () => {
  const { adapters, addCapture, getCaptures, contents } = await launchLibrary();
  jest.spyOn(adapters.files, 'write').mockImplementation(async (path, bytes) => {
    contents.set(path, bytes.slice(0, -20));
  });
  await expect(addCapture()).rejects.toThrow('does not decode');
  expect(getCaptures()).toEqual([]);
  expect(contents.size).toBe(0);
});

test('a shared capture is named after its date', async () => {
  const { adapters, captureStore, addCapture, contents } = await launchLibrary();
  const { id, path } = await addCapture();
  await shareCapture(adapters, captureStore, id);
  expect(getSharedFile(adapters)).toEqual({
    name: expect.stringMatching(/^Polarglow \d{4}-\d\d-\d\d \d\d-\d\d-\d\d\.png$/),
    bytes: contents.get(path),
  });
});

test.each(DISPLAYED_STATUS_BY_DAMAGE)('a PNG that is %s is reported as %s and not shared', async (damage, status) => {
  const { adapters, captureStore, addCapture } = await launchLibrary();
  const { id, path } = await addCapture();
  damagePng(adapters, path, damage);
  expect((await verifyCapture(adapters, captureStore, id, 'display')).image.status).toBe(status);
  await expect(shareCapture(adapters, captureStore, id)).rejects.toThrow('Files changed; rebuild or delete.');
  expect(adapters.sharing.shareFile).not.toHaveBeenCalled();
});
