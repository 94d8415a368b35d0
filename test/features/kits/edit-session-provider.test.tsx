import { act, renderHook } from '@testing-library/react-native';

import { createFrameState } from '@/features/aurora/utils/frame-state';
import { createScene } from '@/features/aurora/utils/scene';
import { DEFAULT_COMPOSITION } from '@/features/canvas/utils/composition';
import { EditSessionProvider, useEditSession } from '@/features/kits/components/edit-session-provider';
import { buildKit } from '@/features/kits/services/build-kit';
import { createEditSession, createWidePreview } from '@/features/kits/services/edit-session';
import type { KitSource } from '@/features/kits/services/kit-source';
import { CENTER_CROP } from '@/features/kits/utils/crop';
import { KIT_FORMATS } from '@/features/kits/utils/kit-formats';

import { trackSkiaAllocations } from '../../support/skia-allocations';
import { launchLibrary } from '../../support/stored-items';

const FRAME = createFrameState(createScene(DEFAULT_COMPOSITION.params, DEFAULT_COMPOSITION.colors));
const SIZE = { width: 4, height: 4 };
const FORMAT_SIZES = { phone: SIZE, square: SIZE, desktop: SIZE };

function renderProvider() {
  const { result, unmount } = renderHook(useEditSession, { wrapper: EditSessionProvider });
  return {
    unmount,
    startSession() {
      const session = createEditSession(FRAME, SIZE);
      act(() => result.current.setSession(session));
      return session;
    },
    endSession: () => act(() => result.current.setSession(null)),
  };
}

let allocations: ReturnType<typeof trackSkiaAllocations>;

// The first render creates the renderer's one permanent surface.
beforeAll(() => createEditSession(FRAME, SIZE).image.dispose());
beforeEach(() => void (allocations = trackSkiaAllocations()));
afterEach(() => allocations.stop());

test('20 builds and 20 discarded sessions leave no undisposed image or surface', async () => {
  const { adapters, kitStore, getKits } = await launchLibrary();
  const { startSession, endSession } = renderProvider();
  for (let buildIndex = 0; buildIndex < 20; buildIndex++) {
    createWidePreview(startSession());
    endSession();

    const { image } = startSession();
    const source: KitSource = buildIndex % 5 === 0 ? { type: 'wide', frame: FRAME } : { type: 'captured', image };
    const request = { name: 'Dusk', source, formats: KIT_FORMATS, crop: CENTER_CROP, formatSizes: FORMAT_SIZES };
    await buildKit({ ...adapters, kitStore }, request);
    endSession();
  }

  expect(getKits()).toHaveLength(20);
  expect(allocations.countUndisposed()).toBe(0);
});

test('a new session releases the previous one', () => {
  const { startSession } = renderProvider();
  startSession();
  startSession();
  expect(allocations.countUndisposed()).toBe(1);
});

test('unmounting releases the session', () => {
  const { startSession, unmount } = renderProvider();
  startSession();
  unmount();
  expect(allocations.countUndisposed()).toBe(0);
});
