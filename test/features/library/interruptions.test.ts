import { verifyCapture } from '@/features/captures/services/verify-capture';
import { getCaptureThumbnailPath } from '@/features/captures/utils/capture';
import { renameKit } from '@/features/kits/services/rename-kit';
import { verifyKit } from '@/features/kits/services/verify-kit';
import { getOutputThumbnailPath } from '@/features/kits/utils/kit-paths';

import { createFakeAdapters, type FakeAdapters } from '../../fakes/fake-adapters';
import type { InterruptionType } from '../../fakes/fault-injector';
import { launchLibrary, listPaths, type Library } from '../../support/stored-items';

interface Summary {
  kitNames: string[];
  captureCount: number;
}

const INITIAL_SUMMARY: Summary = { kitNames: ['Dawn', 'Dusk'], captureCount: 2 };

const OPERATIONS: { name: string; run: (library: Library) => Promise<unknown>; changes: Partial<Summary> }[] = [
  { name: 'a build', run: (library) => library.addKit('Night'), changes: { kitNames: ['Dawn', 'Dusk', 'Night'] } },
  { name: 'a capture', run: (library) => library.addCapture(), changes: { captureCount: 3 } },
  {
    name: 'a rename',
    run: ({ adapters, kitStore, getKits }) => renameKit(adapters, kitStore, getKits()[1].id, 'Night'),
    changes: { kitNames: ['Dawn', 'Night'] },
  },
  {
    name: 'the deletion of a kit',
    run: ({ kitStore, getKits }) => kitStore.remove(getKits()[1].id),
    changes: { kitNames: ['Dawn'] },
  },
  {
    name: 'the deletion of a capture',
    run: ({ captureStore, getCaptures }) => captureStore.remove(getCaptures()[1].id),
    changes: { captureCount: 1 },
  },
];

let initialAdapters: FakeAdapters;

beforeAll(async () => {
  const library = await launchLibrary();
  for (const name of INITIAL_SUMMARY.kitNames) await library.addKit(name);
  for (let index = 0; index < INITIAL_SUMMARY.captureCount; index++) await library.addCapture();
  initialAdapters = library.adapters;
});

function copyAdapters(source: FakeAdapters) {
  const adapters = createFakeAdapters();
  source.files.contents.forEach((bytes, path) => adapters.files.contents.set(path, bytes));
  source.storage.values.forEach((json, key) => adapters.storage.values.set(key, json));
  return adapters;
}

function getSummary({ getKits, getCaptures }: Library): Summary {
  return { kitNames: getKits().map((kit) => kit.name), captureCount: getCaptures().length };
}

/** Expects every item to be intact, and every file to belong to an item. */
async function expectConsistency({ adapters, kitStore, captureStore, getKits, getCaptures }: Library) {
  const expectedPaths: string[] = [];
  for (const { id, outputs, manifestPath } of getKits()) {
    expect((await verifyKit(adapters, kitStore, id, 'display')).status).toBe('intact');
    expectedPaths.push(
      manifestPath,
      ...outputs.flatMap(({ path, format }) => [path, getOutputThumbnailPath(id, format)]),
    );
  }
  for (const { id, path } of getCaptures()) {
    expect((await verifyCapture(adapters, captureStore, id, 'display')).image.status).toBe('intact');
    expectedPaths.push(path, getCaptureThumbnailPath(id));
  }
  expect(listPaths(adapters)).toEqual(expectedPaths.sort());
}

/** Calls `run` once per adapter call that it makes, each time on a new context and with that call interrupted. */
async function sweepCalls<Context extends { adapters: FakeAdapters }>(
  prepare: () => Promise<Context>,
  run: (context: Context) => Promise<unknown>,
  type: InterruptionType,
  checkOutcome: (context: Context, hasSucceeded: boolean) => Promise<void>,
) {
  for (let callOffset = 0; ; callOffset++) {
    const context = await prepare();
    const { faults } = context.adapters;
    const callIndex = faults.calls.length + callOffset;
    faults.interruptCall(callIndex, type);
    const [outcome] = await Promise.allSettled([run(context)]);
    faults.clearFailures();
    if (faults.calls.length <= callIndex) return expect(callOffset).toBeGreaterThan(2);
    await checkOutcome(context, outcome.status === 'fulfilled');
  }
}

describe.each(OPERATIONS)('$name', ({ run, changes }) => {
  const finalSummary = { ...INITIAL_SUMMARY, ...changes };
  const launchInitialLibrary = () => launchLibrary(copyAdapters(initialAdapters));

  test('takes effect exactly when it reports success, whichever call fails', async () => {
    await sweepCalls(launchInitialLibrary, run, 'failure', async (library, hasSucceeded) => {
      const expectedSummary = hasSucceeded ? finalSummary : INITIAL_SUMMARY;
      expect(getSummary(library)).toEqual(expectedSummary);
      expect(listPaths(library.adapters, 'temp/')).toEqual([]);
      if (!hasSucceeded) expect(library.contents).toEqual(initialAdapters.files.contents);

      const relaunchedLibrary = await launchLibrary(library.adapters);
      expect(getSummary(relaunchedLibrary)).toEqual(expectedSummary);
      await expectConsistency(relaunchedLibrary);
    });
  });

  test('is complete or absent after a kill at any call and a relaunch', async () => {
    await sweepCalls(launchInitialLibrary, run, 'kill', async (library, hasSucceeded) => {
      const relaunchedLibrary = await launchLibrary(library.adapters);
      const allowedSummaries = hasSucceeded ? [finalSummary] : [INITIAL_SUMMARY, finalSummary];
      expect(allowedSummaries).toContainEqual(getSummary(relaunchedLibrary));
      await expectConsistency(relaunchedLibrary);
    });
  });
});

test('a kit can be deleted on a disk that refuses writes until files are deleted', async () => {
  const { adapters, contents, kitStore, getKits } = await launchLibrary(copyAdapters(initialAdapters));
  const fileCount = contents.size;
  adapters.faults.failCalls(({ operation }) => /write|set/.test(operation) && contents.size >= fileCount);
  await kitStore.remove(getKits()[1].id);
  const relaunchedLibrary = await launchLibrary(adapters);
  expect(getSummary(relaunchedLibrary).kitNames).toEqual(['Dawn']);
  await expectConsistency(relaunchedLibrary);
});

test.each(['failure', 'kill'] as const)(
  'recovery completes at the launch after a %s at any of its calls',
  async (type) => {
    // Leaves a partial build, a partial deletion and captures without records.
    const { adapters, kitStore, getKits, addKit } = await launchLibrary(copyAdapters(initialAdapters));
    adapters.faults.failCalls(({ operation, target }) => operation === 'files.delete' || target.endsWith('square.png'));
    await kitStore.remove(getKits()[1].id);
    await expect(addKit('Night')).rejects.toThrow('Injected failure');
    adapters.storage.values.delete('polarglow.captures.0');

    await sweepCalls(
      async () => ({ adapters: copyAdapters(adapters) }),
      (context) => launchLibrary(context.adapters),
      type,
      async (context) => {
        const relaunchedLibrary = await launchLibrary(context.adapters);
        expect(getSummary(relaunchedLibrary)).toEqual({ kitNames: ['Dawn'], captureCount: 2 });
        await expectConsistency(relaunchedLibrary);
      },
    );
  },
);
