import { createSequenceStore } from '@/features/sequencer/stores/sequence-store';
import { findCurrentSequence, MAX_KEYFRAME_COUNT } from '@/features/sequencer/utils/sequence';

import { createFakeAdapters } from '../../fakes/fake-adapters';

async function createStore(...sequenceNames: string[]) {
  const store = createSequenceStore(createFakeAdapters());
  for (const name of sequenceNames) await store.createSequence(name);
  const getSequences = () => store.state.getState().records;
  return { store, getSequences, getCurrent: () => findCurrentSequence(getSequences())! };
}

test('two concurrent first additions create one sequence', async () => {
  const { store, getSequences } = await createStore();
  await Promise.all([store.appendKeyframes(['a']), store.appendKeyframes(['b'])]);
  expect(getSequences()).toMatchObject([{ name: 'Sequence 1', keyframes: [{ momentId: 'a' }, { momentId: 'b' }] }]);
});

test('keyframes are appended to the current sequence only', async () => {
  const { store, getSequences } = await createStore('Dawn', 'Dusk');
  await store.appendKeyframes(['a']);
  expect(getSequences().map(({ keyframes }) => keyframes.length)).toEqual([0, 1]);
});

test('a duplicate name gets a suffix', async () => {
  const { getCurrent } = await createStore('Dawn', ' dawn ');
  expect(getCurrent().name).toBe('dawn (2)');
});

test('deleting the current sequence makes the first one current', async () => {
  const { store, getCurrent } = await createStore('Dawn', 'Noon', 'Dusk');
  await store.deleteSequence(getCurrent().id);
  expect(getCurrent().name).toBe('Dawn');
});

test('an addition past the keyframe limit is refused as a whole', async () => {
  const { store, getCurrent } = await createStore('Dawn');
  await store.appendKeyframes(Array(MAX_KEYFRAME_COUNT - 1).fill('a'));
  await expect(store.appendKeyframes(['b', 'c'])).rejects.toThrow('A sequence holds up to 500 keyframes.');
  expect(getCurrent().keyframes).toHaveLength(MAX_KEYFRAME_COUNT - 1);
});
