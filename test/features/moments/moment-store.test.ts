import { Skia } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';

import { DEFAULT_COMPOSITION } from '@/features/canvas/utils/composition';
import { deleteMomentAndKeyframes } from '@/features/moments/services/delete-moment';
import { createMomentStore } from '@/features/moments/stores/moment-store';
import { createMomentName } from '@/features/moments/utils/moment-name';
import { createSequenceStore } from '@/features/sequencer/stores/sequence-store';
import { indexMoments, resolveSequence } from '@/features/sequencer/utils/resolve-sequence';

import { createFakeAdapters } from '../../fakes/fake-adapters';

jest.spyOn(PixelRatio, 'get').mockReturnValue(0.05);

async function launchStores(adapters = createFakeAdapters()) {
  const momentStore = createMomentStore(adapters);
  const sequenceStore = createSequenceStore(adapters);
  await Promise.all([momentStore.load(), sequenceStore.load()]);
  return { adapters, momentStore, sequenceStore, getMoments: () => momentStore.state.getState().records };
}

describe('saveMoment', () => {
  test('writes a thumbnail that decodes', async () => {
    const { adapters, momentStore } = await launchStores();
    const moment = await momentStore.saveMoment(DEFAULT_COMPOSITION);
    await momentStore.renderThumbnail(moment);
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(adapters.files.contents.get(moment.thumbPath)!));
    expect([image!.width(), image!.height()]).toEqual([9, 12]);
  });

  test('keeps the Moment when its thumbnail cannot be written, and renders it on the next request', async () => {
    const { adapters, momentStore, getMoments } = await launchStores();
    adapters.faults.failCalls(({ operation }) => operation === 'files.write', 1);
    const moment = await momentStore.saveMoment(DEFAULT_COMPOSITION);
    await expect(momentStore.renderThumbnail(moment)).rejects.toThrow('Injected failure');
    await momentStore.renderThumbnail(moment);
    expect(getMoments()).toEqual([moment]);
    expect([...adapters.files.contents.keys()]).toEqual([moment.thumbPath]);
  });

  test('gives concurrent saves distinct names', async () => {
    const { momentStore } = await launchStores();
    const moments = await Promise.all(Array.from({ length: 14 }, () => momentStore.saveMoment(DEFAULT_COMPOSITION)));
    await Promise.all(moments.map(momentStore.renderThumbnail));
    expect(new Set(moments.map(({ name }) => name)).size).toBe(14);
  });
});

test.each([
  [['#ffffff', '#19e6a0'], 'Emerald veil'],
  [['#ffffff', '#ff0010'], 'Crimson veil'],
  [['#ffffff', '#808080'], 'Silver veil'],
])('createMomentName(%j) is %s', (colors, expectedName) => {
  expect(createMomentName(colors, [])).toBe(expectedName);
});

describe('deletion', () => {
  test('a thumbnail requested during the deletion leaves no file', async () => {
    const { adapters, momentStore } = await launchStores();
    const moment = await momentStore.saveMoment(DEFAULT_COMPOSITION);
    await momentStore.deleteMoment(moment);
    await momentStore.renderThumbnail(moment);
    expect(adapters.files.contents.size).toBe(0);
  });

  test.each([
    { completedCallCount: 0, isDeleted: false },
    { completedCallCount: 1, isDeleted: false },
    { completedCallCount: 2, isDeleted: true },
    { completedCallCount: 3, isDeleted: true },
  ])(
    'a kill after $completedCallCount calls keeps or removes the Moment together with its keyframes',
    async ({ completedCallCount, isDeleted }) => {
      const { adapters, momentStore, sequenceStore } = await launchStores();
      const deletedMoment = await momentStore.saveMoment(DEFAULT_COMPOSITION);
      const otherMoment = await momentStore.saveMoment(DEFAULT_COMPOSITION);
      const momentIds = [deletedMoment.id, otherMoment.id, deletedMoment.id];
      await sequenceStore.appendKeyframes(momentIds);
      await momentStore.renderThumbnail(otherMoment);
      const firstFailedIndex = adapters.faults.calls.length + completedCallCount;
      adapters.faults.failCalls((_call, callIndex) => callIndex >= firstFailedIndex);
      await Promise.allSettled([deleteMomentAndKeyframes(momentStore, sequenceStore, deletedMoment)]);
      adapters.faults.clearFailures();

      const relaunched = await launchStores(adapters);
      const [sequence] = relaunched.sequenceStore.state.getState().records;
      const { keyframes } = resolveSequence(sequence, indexMoments(relaunched.getMoments()));
      expect(relaunched.getMoments()).toHaveLength(isDeleted ? 1 : 2);
      expect(keyframes.map(({ momentId }) => momentId)).toEqual(isDeleted ? [otherMoment.id] : momentIds);
    },
  );
});
