import { Skia, type SkImage } from '@shopify/react-native-skia';

import { saveCapture } from '@/features/captures/services/save-capture';
import { createCaptureStore } from '@/features/captures/stores/capture-store';
import { buildKit } from '@/features/kits/services/build-kit';
import { createKitStore } from '@/features/kits/stores/kit-store';
import { KIT_FORMATS } from '@/features/kits/utils/kit-formats';
import { drawRasterImage } from '@/services/raster-image';
import { TEMP_DIRECTORY } from '@/services/temp-directory';

import { createFakeAdapters, type FakeAdapters } from '../fakes/fake-adapters';

const TINY_FORMAT_SIZES = {
  phone: { width: 9, height: 16 },
  square: { width: 12, height: 12 },
  desktop: { width: 16, height: 9 },
};

async function runWithImage<Result>(color: string, task: (image: SkImage) => Promise<Result>) {
  const image = drawRasterImage({ width: 6, height: 12 }, (canvas) => canvas.clear(Skia.Color(color)));
  try {
    return await task(image);
  } finally {
    image.dispose();
  }
}

/** Starts the kit and capture stores as a launch of the app does, without React. */
export async function launchLibrary(adapters: FakeAdapters = createFakeAdapters()) {
  await adapters.files.delete(TEMP_DIRECTORY).catch(() => undefined);
  const kitStore = createKitStore(adapters);
  const captureStore = createCaptureStore(adapters);
  await kitStore.load();
  await captureStore.load();

  return {
    adapters,
    kitStore,
    captureStore,
    contents: adapters.files.contents,
    getKits: () => kitStore.state.getState().records,
    getCaptures: () => captureStore.state.getState().records,
    /** Builds a real kit of tiny PNGs. */
    addKit: (name = 'Dusk', formats = [...KIT_FORMATS]) =>
      runWithImage('teal', (image) =>
        buildKit(
          { ...adapters, kitStore },
          {
            name,
            formats,
            source: { type: 'captured', image },
            crop: { x: 0.5, y: 0.5 },
            formatSizes: TINY_FORMAT_SIZES,
          },
        ),
      ),
    addCapture: () => runWithImage('teal', (image) => saveCapture(adapters, captureStore, image)),
  };
}

export type Library = Awaited<ReturnType<typeof launchLibrary>>;

export function listPaths({ files }: FakeAdapters, prefix = '') {
  return [...files.contents.keys()].filter((path) => path.startsWith(prefix)).sort();
}

/** Ways to damage a PNG. Each returns the new content, or null to remove the file. */
export const PNG_DAMAGE = {
  empty: () => new Uint8Array(),
  truncated: (bytes: Uint8Array) => bytes.slice(0, -20),
  'not a PNG': () => new TextEncoder().encode('This is not a PNG.'),
  // The last byte belongs to the CRC of the IEND chunk, so the pixels still decode.
  'changed by one byte': (bytes: Uint8Array) => bytes.map((byte, index) => (index === bytes.length - 1 ? ~byte : byte)),
  missing: () => null,
} satisfies Record<string, (bytes: Uint8Array) => Uint8Array | null>;

export type PngDamage = keyof typeof PNG_DAMAGE;

export const DISPLAYED_STATUS_BY_DAMAGE: [PngDamage, string][] = [
  ['empty', 'unreadable'],
  ['truncated', 'unreadable'],
  ['not a PNG', 'unreadable'],
  ['changed by one byte', 'changed'],
  ['missing', 'changed'],
];

export function damagePng({ files }: FakeAdapters, path: string, damage: PngDamage) {
  const bytes = PNG_DAMAGE[damage](files.contents.get(path)!);
  if (bytes) files.contents.set(path, bytes);
  else files.contents.delete(path);
}

/** Returns the name and content of the file that the share sheet received last. */
export function getSharedFile({ sharing, files }: FakeAdapters) {
  const [path] = sharing.shareFile.mock.lastCall!;
  return { name: path.split('/').at(-1), bytes: files.contents.get(path)! };
}
