import { AppState } from 'react-native';

import { createFrameState } from '@/features/aurora/utils/frame-state';
import { createScene } from '@/features/aurora/utils/scene';
import { DEFAULT_COMPOSITION } from '@/features/canvas/utils/composition';
import { buildKit, type BuildRequest } from '@/features/kits/services/build-kit';
import { CENTER_CROP } from '@/features/kits/utils/crop';
import { KIT_FORMATS } from '@/features/kits/utils/kit-formats';

import { trackSkiaAllocations } from '../../support/skia-allocations';
import { launchLibrary, listPaths, type Library } from '../../support/stored-items';
import { createCoordinateImage, locateSourceRegion, matchRegion } from '../../support/test-images';

const FORMAT_SIZES = {
  phone: { width: 27, height: 48 },
  square: { width: 32, height: 32 },
  desktop: { width: 48, height: 27 },
};
const SOURCE_IMAGE = createCoordinateImage({ width: 45, height: 60 });
const WIDE_SOURCE = {
  type: 'wide',
  frame: createFrameState(createScene(DEFAULT_COMPOSITION.params, DEFAULT_COMPOSITION.colors)),
} as const;

let library: Library;

beforeEach(async () => {
  AppState.currentState = 'active';
  library = await launchLibrary();
});

function runBuild(request: Partial<BuildRequest> = {}) {
  return buildKit(
    { ...library.adapters, kitStore: library.kitStore },
    {
      name: 'Dusk',
      source: { type: 'captured', image: SOURCE_IMAGE },
      formats: KIT_FORMATS,
      crop: CENTER_CROP,
      formatSizes: FORMAT_SIZES,
      ...request,
    },
  );
}

async function expectNothingSaved(build: Promise<unknown>, message: string | RegExp) {
  await expect(build).rejects.toThrow(message);
  expect(library.getKits()).toEqual([]);
  expect(listPaths(library.adapters)).toEqual([]);
}

test('stores the record first, moves a PNG only after checking it, and marks the kit verified last', async () => {
  const { calls } = library.adapters.faults;
  calls.length = 0;
  const { id } = await runBuild({ formats: ['square'] });
  expect(calls.map(({ operation, target }) => `${operation} ${target.replace(id, 'ID')}`)).toEqual([
    'storage.set polarglow.kits.0',
    'files.write temp/ID/square.png',
    'files.readBytes temp/ID/square.png',
    'files.getSize temp/ID/square.png',
    'files.move temp/ID/square.png',
    'files.write kits/ID/square-thumbnail.jpg',
    'files.write kits/ID/manifest.json',
    'files.delete temp/ID',
    'storage.set polarglow.kits.0',
  ]);
});

test('a crop of (1, 1) aligns every output to the bottom right', async () => {
  const { outputs } = await runBuild({ crop: { x: 1, y: 1 } });
  expect(outputs.map(({ path }) => locateSourceRegion(library.contents.get(path)!))).toEqual([
    matchRegion({ left: 0.25, top: 0, right: 1, bottom: 1 }),
    matchRegion({ left: 0, top: 0.25, right: 1, bottom: 1 }),
    matchRegion({ left: 0, top: 0.58, right: 1, bottom: 1 }),
  ]);
});

test('the manifest of a wide kit names its source and no upscaled file', async () => {
  const { manifestPath } = await runBuild({ source: WIDE_SOURCE });
  expect(JSON.parse(Buffer.from(library.contents.get(manifestPath)!).toString())).toMatchObject({
    source: { type: 'wide', width: 5120, height: 2880 },
    files: [{ upscaled: false }, { upscaled: false }, { upscaled: false }],
  });
});

test('a name is trimmed and a duplicate gets a suffix', async () => {
  await runBuild();
  expect(await runBuild({ name: ' dusk ' })).toMatchObject({ name: 'dusk (2)' });
});

test('holds one output in memory at a time', async () => {
  // Wider than a thumbnail, whose pixels then add only an eighth of an output.
  const size = { width: 2048, height: 32 };
  const allocations = trackSkiaAllocations();
  await runBuild({ formatSizes: { phone: size, square: size, desktop: size } });
  allocations.stop();
  expect(allocations.getPeakImagePixelCount() / (size.width * size.height)).toBeCloseTo(1.12);
});

describe('refusal', () => {
  test('a blank name', () => expectNothingSaved(runBuild({ name: ' ' }), 'Enter a name.'));

  test('no format', () => expectNothingSaved(runBuild({ formats: [] }), 'Choose at least one format.'));

  test('the second of two builds that compete for the 20th kit', async () => {
    for (let kitCount = 0; kitCount < 19; kitCount++) await runBuild({ formats: ['square'] });
    expect(await Promise.allSettled([runBuild(), runBuild()])).toMatchObject([
      { status: 'fulfilled' },
      { status: 'rejected', reason: { message: 'Delete a kit to make room.' } },
    ]);
    expect(library.getKits()).toHaveLength(20);
  });
});

describe('failure', () => {
  test('a write that silently truncates a PNG saves nothing', async () => {
    const { files } = library.adapters;
    const { write } = files;
    files.write = (path, bytes) => write(path, path.endsWith('square.png') ? bytes.slice(0, -40) : bytes);
    await expectNothingSaved(runBuild(), /square.png does not decode completely/);
  });

  test('a failed cleanup keeps the building record, and the next launch removes the kit', async () => {
    const { faults } = library.adapters;
    faults.failCalls(({ operation, target }) => operation === 'files.delete' || target.endsWith('square.png'));
    await expect(runBuild()).rejects.toThrow(/files.write/);
    expect(library.getKits()).toMatchObject([{ status: 'building' }]);

    faults.clearFailures();
    expect((await launchLibrary(library.adapters)).getKits()).toEqual([]);
    expect(listPaths(library.adapters)).toEqual([]);
  });
});

describe('cancellation', () => {
  const STEPS = KIT_FORMATS.flatMap((format) => ['rendering', 'checking'].map((step) => ({ format, step })));

  test.each(STEPS)('at $step of $format saves nothing and releases every image', async ({ format, step }) => {
    const controller = new AbortController();
    const allocations = trackSkiaAllocations();
    const build = runBuild({
      signal: controller.signal,
      onProgress: (progress) => progress.format === format && progress.step === step && controller.abort(),
    });
    await expectNothingSaved(build, /aborted/);
    allocations.stop();
    expect(allocations.countUndisposed()).toBe(0);
  });

  test('ends the wait of a wide build for the foreground', async () => {
    AppState.currentState = 'background';
    const controller = new AbortController();
    jest.mocked(AppState.addEventListener).mockImplementationOnce(() => {
      setTimeout(() => controller.abort());
      return { remove: jest.fn() };
    });
    await expectNothingSaved(runBuild({ source: WIDE_SOURCE, signal: controller.signal }), /aborted/);
  });
});

test('a build whose cleanup failed does not hold its name against the retry', async () => {
  const { faults } = library.adapters;
  faults.failCalls(({ operation, target }) => operation === 'files.delete' || target.endsWith('square.png'));
  await expect(runBuild()).rejects.toThrow('Injected failure');
  faults.clearFailures();
  await runBuild();
  expect(library.getKits().map(({ name, status }) => [name, status])).toEqual([['Dusk', 'verified']]);
});
