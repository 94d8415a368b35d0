import { createCaptureStore } from '@/features/captures/stores/capture-store';
import type { Capture } from '@/features/captures/utils/capture';
import { createKitStore } from '@/features/kits/stores/kit-store';
import { MAX_KIT_COUNT, type Kit } from '@/features/kits/utils/kit';
import { getKitDirectory, getOutputPath } from '@/features/kits/utils/kit-paths';
import type { Adapters } from '@/services/adapters';
import { createId } from '@/utils/create-id';
import { createUniqueName } from '@/utils/names';

import { getSampleImage, writeSampleCapture, writeSampleKit } from './sample-items';
import type { Scenario } from './scenario';
import { createFailedReadScenario, createPendingReadScenario } from './storage-faults';

const KIT_NAMES = ['Northbound', 'Blue hour', 'Late fire', 'Slow bloom', 'Polar night', 'First frost', 'Low tide'];

/** `existingKits` are the ones that an earlier scenario stored. */
type WriteSamples = (adapters: Adapters, existingKits: Kit[]) => Promise<{ kits?: Kit[]; captures?: Capture[] }>;

/** Stores the samples at the first page load only, so that the user's changes to them survive a reload. */
function createSampleScenario(name: string, writeSamples: WriteSamples): Record<string, Scenario> {
  const markerKey = `preview.stored.${name}`;

  async function storeSamplesOnce(adapters: Adapters): Promise<Adapters> {
    if (await adapters.storage.get(markerKey)) return adapters;
    const kitStore = createKitStore(adapters);
    const captureStore = createCaptureStore(adapters);
    await Promise.all([kitStore.load(), captureStore.load()]);
    const { kits = [], captures = [] } = await writeSamples(adapters, kitStore.state.getState().records);
    await kitStore.update((records) => [...records, ...kits]);
    await captureStore.update((records) => [...records, ...captures]);
    await adapters.storage.set(markerKey, 'true');
    return adapters;
  }

  return { [name]: storeSamplesOnce };
}

function writeCaptures(adapters: Adapters, count: number): Promise<Capture[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => writeSampleCapture(adapters, index)));
}

const writeSampleLibrary: WriteSamples = async (adapters) => ({
  kits: [
    await writeSampleKit(adapters, 0, 'Dusk'),
    await writeSampleKit(adapters, 1, 'Northbound'),
    await writeSampleKit(adapters, 2, 'The longest winter night above Kvaløya 2', ['phone', 'square']),
    await writeSampleKit(adapters, 3, 'Lock screen', ['phone']),
  ],
  captures: await writeCaptures(adapters, 10),
});

const writeKitsUpToLimit: WriteSamples = async (adapters, existingKits) => {
  const kits: Kit[] = [];
  for (let index = existingKits.length; index < MAX_KIT_COUNT; index++) {
    const name = createUniqueName(KIT_NAMES[index % KIT_NAMES.length] ?? '', [...existingKits, ...kits]);
    kits.push(await writeSampleKit(adapters, index, name));
  }
  return { kits };
};

/** A kit and a capture whose PNG was replaced by another valid one. */
const writeChangedItems: WriteSamples = async (adapters) => {
  const kit = await writeSampleKit(adapters, 0, 'Shallows');
  const capture = await writeSampleCapture(adapters, 0);
  const { png } = getSampleImage(0, { width: 16, height: 16 });
  for (const path of [getOutputPath(kit.id, 'square'), capture.path]) await adapters.files.write(path, png);
  return { kits: [kit], captures: [capture] };
};

/** A kit and a capture with a truncated PNG, and a kit directory with neither a record nor a manifest. */
const writeUnreadableItems: WriteSamples = async (adapters) => {
  const kit = await writeSampleKit(adapters, 0, 'Ice field');
  const capture = await writeSampleCapture(adapters, 0);
  const truncatedPng = (await adapters.files.readBytes(capture.path)).slice(0, 200);
  const paths = [getOutputPath(kit.id, 'phone'), capture.path, `${getKitDirectory(createId())}/phone.png`];
  for (const path of paths) await adapters.files.write(path, truncatedPng);
  return { kits: [kit], captures: [capture] };
};

/** Adds marks to the performance timeline for the benchmark. Must be the last scenario, since it marks the launch. */
const traceFileReads: Scenario = async ({ files, ...adapters }) => {
  performance.mark('launch');
  function readBytes(path: string): Promise<Uint8Array> {
    performance.mark(`read ${path}`);
    return files.readBytes(path);
  }
  return { ...adapters, files: { ...files, readBytes } };
};

export const LIBRARY_SCENARIOS: Record<string, Scenario> = {
  ...createSampleScenario('sample-library', writeSampleLibrary),
  ...createSampleScenario('kit-limit', writeKitsUpToLimit),
  ...createSampleScenario('hash-mismatch', writeChangedItems),
  ...createSampleScenario('unreadable-file', writeUnreadableItems),
  ...createSampleScenario('50-captures', async (adapters) => ({ captures: await writeCaptures(adapters, 50) })),
  ...createSampleScenario('500-captures', async (adapters) => ({ captures: await writeCaptures(adapters, 500) })),
  'trace-reads': traceFileReads,
  'library-loading': createPendingReadScenario('kits', 'captures'),
  'library-storage-error': createFailedReadScenario('kits', 'captures'),
  'export-denied': async (adapters) => ({
    ...adapters,
    sharing: { ...adapters.sharing, isAvailable: async () => false },
    photoLibrary: {
      ...adapters.photoLibrary,
      requestAddPermission: async () => ({ granted: false, canAskAgain: false }),
    },
  }),
};
