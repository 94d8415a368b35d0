import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions, FlatList, Linking } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { getCapturePath } from '@/features/captures/utils/capture';
import { getOutputPath } from '@/features/kits/utils/kit-paths';

import type { FakeAdapters } from '../../fakes/fake-adapters';
import { PHONE_WINDOW, pressAndroidBack, pressControl, relaunchApp, renderApp } from '../../support/render-app';
import { damagePng, getSharedFile, launchLibrary, listPaths } from '../../support/stored-items';

// Building the stored items awaits these yields, which fake timers would never end.
jest.mock('@/utils/yield-to-event-loop', () => ({ yieldToEventLoop: async () => undefined }));
jest.useFakeTimers();

async function openLibrary(adapters?: FakeAdapters) {
  await renderApp(adapters);
  await pressControl('Library', 'tab');
}

/** Opens the Library with one kit, named Dusk, and waits for its check. */
async function showKit() {
  const library = await launchLibrary();
  const kit = await library.addKit('Dusk');
  await openLibrary(library.adapters);
  await screen.findByLabelText(/^Open Dusk.*Verified$/);
  return { ...library, kit };
}

async function openKitDetail() {
  await pressControl(/^Open Dusk/);
  const layout = { width: 350, height: 420 };
  fireEvent(await screen.findByTestId('format-mosaic'), 'layout', { nativeEvent: { layout } });
}

async function pressTwice(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => [button, button].forEach((control) => fireEvent.press(control)));
}

function getReadPaths({ faults }: FakeAdapters) {
  return faults.calls.filter(({ operation }) => operation === 'files.readBytes').map(({ target }) => target);
}

describe('kits', () => {
  test('an empty Library says so', async () => {
    await openLibrary();
    expect(await screen.findByText('No kits yet.')).toBeVisible();
    expect(screen.getByText('0 of 20 kits')).toBeVisible();
  });

  test('a failed read is shown as an error, and Try again loads the kits', async () => {
    const { adapters, addKit } = await launchLibrary();
    await addKit('Dusk');
    adapters.faults.failCalls(({ target }) => target === 'polarglow.kits.0', 1);
    await openLibrary(adapters);
    await screen.findByText("Couldn't load your kits");
    await pressControl('Try again');
    expect(await screen.findByLabelText('Open Dusk, Today · Phone, Square, Desktop, Verified')).toBeVisible();
  });

  test('a new name shows in the list and after a relaunch', async () => {
    const { adapters } = await showKit();
    await pressControl('More for Dusk');
    await pressControl('Rename');
    fireEvent.changeText(screen.getByDisplayValue('Dusk'), 'a/b:c');
    await pressControl('Save');
    await screen.findByLabelText(/^Open a\/b:c/);
    await relaunchApp(adapters);
    await pressControl('Library', 'tab');
    expect(await screen.findByLabelText(/^Open a\/b:c.*Verified$/)).toBeVisible();
  });

  test('the detail screen shows the hashes, the verification note and the wallpaper reminder', async () => {
    const { kit } = await showKit();
    await openKitDetail();
    for (const text of [...kit.outputs.map(({ sha256 }) => sha256), /dimensions and bytes only/, /system settings/]) {
      expect(await screen.findByText(text)).toBeVisible();
    }
  });

  test('deleting the open kit removes its files and returns to the Library', async () => {
    const { adapters } = await showKit();
    await openKitDetail();
    await pressControl('More for Dusk');
    await pressControl('Delete');
    expect(listPaths(adapters)).not.toEqual([]);
    await pressControl('Delete');
    expect(await screen.findByText('No kits yet.')).toBeVisible();
    expect(listPaths(adapters)).toEqual([]);
  });

  test('a double tap on Share opens one share sheet', async () => {
    const { adapters } = await showKit();
    await openKitDetail();
    await pressTwice('Share');
    await screen.findByRole('button', { name: 'Share', busy: false });
    expect(adapters.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('the viewer shares the PNG that the user paged to', async () => {
    const { adapters, kit, contents } = await showKit();
    await openKitDetail();
    await pressControl('Inspect Phone');
    await act(async () => screen.UNSAFE_getByType(Gallery).props.onIndexChange(1));
    await pressControl('Share');
    await screen.findByRole('button', { name: 'Share', busy: false });
    expect(getSharedFile(adapters).bytes).toEqual(contents.get(getOutputPath(kit.id, 'square')));
  });

  test('the viewer stays open through a rotation', async () => {
    await showKit();
    await openKitDetail();
    await pressControl('Inspect Desktop');
    await act(async () => Dimensions.set({ window: { ...PHONE_WINDOW, width: 844, height: 390 } }));
    expect(screen.getByLabelText('Desktop wallpaper, full screen')).toBeOnTheScreen();
  });

  test('denied access to Photos saves nothing and offers Settings', async () => {
    const { adapters } = await showKit();
    adapters.photoLibrary.requestAddPermission.mockResolvedValue({ granted: false, canAskAgain: false });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await pressControl('More for Dusk');
    await pressControl('Save to Photos');
    await pressControl('Settings');
    expect(openSettings).toHaveBeenCalled();
    expect(adapters.photoLibrary.addImage).not.toHaveBeenCalled();
  });

  test('a file that changed between two visits is reported at the second', async () => {
    const { adapters, kit } = await showKit();
    await pressControl('Canvas', 'tab');
    damagePng(adapters, getOutputPath(kit.id, 'desktop'), 'missing');
    await pressControl('Library', 'tab');
    expect(await screen.findByText('Files changed; rebuild or delete.')).toBeVisible();
  });

  test('thumbnails follow a document directory that moved', async () => {
    const { adapters, addKit } = await launchLibrary();
    await addKit('Dusk', ['phone', 'square', 'desktop']);
    adapters.files.documentUri = 'file:///new-container/';
    await openLibrary(adapters);
    await screen.findByLabelText(/^Open Dusk.*Verified$/);
    expect(screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri)).toEqual(
      Array(3).fill(expect.stringMatching(/^file:\/\/\/new-container\/kits\/.*\.jpg$/)),
    );
  });
});

describe('captures', () => {
  test('a double tap on Capture stores one capture of the native size and links to it', async () => {
    const adapters = await renderApp();
    await pressTwice('Capture');
    await pressControl('View in Library');
    await pressControl(/^Open capture/);
    expect(await screen.findByText('39 × 84 · 1 of 1')).toBeOnTheScreen();
    expect(listPaths(adapters, 'captures/')).toHaveLength(1);
  });

  test('a failed capture says that nothing was saved', async () => {
    const adapters = await renderApp();
    adapters.faults.failCalls(({ operation }) => operation === 'files.move');
    await pressControl('Capture');
    expect(await screen.findByText('Capture failed: nothing was saved.')).toBeOnTheScreen();
    expect(listPaths(adapters)).toEqual([]);
  });

  test('a capture is deleted from its viewer, unless the user goes back', async () => {
    const { adapters, addCapture } = await launchLibrary();
    await addCapture();
    await openLibrary(adapters);
    await pressControl(/^Captures/, 'tab');
    await pressControl(/^Open capture/);
    await pressControl('Delete');
    await pressAndroidBack();
    expect(listPaths(adapters, 'captures/')).toHaveLength(1);
    await pressControl('Delete');
    await pressControl('Delete');
    expect(await screen.findByText('No captures yet.')).toBeVisible();
    expect(listPaths(adapters)).toEqual([]);
  });

  test('only the files of the rows on screen are read', async () => {
    const { adapters, addCapture, captureStore, contents } = await launchLibrary();
    const capture = await addCapture();
    const captures = Array.from({ length: 60 }, (_, index) => ({
      ...capture,
      id: `copy${index}`,
      path: getCapturePath(`copy${index}`),
    }));
    await captureStore.update((records) => [...captures, ...records]);
    for (const { path } of captures) contents.set(path, contents.get(capture.path)!);
    await openLibrary(adapters);
    await pressControl(/^Captures/, 'tab');

    const { onViewableItemsChanged } = screen.UNSAFE_getByType(FlatList).props;
    await act(async () => onViewableItemsChanged({ viewableItems: [{ index: 15 }] }));
    await waitFor(() => expect(getReadPaths(adapters)).toContain(captures[47].path));
    // The first four rows count as visible until the list reports its layout.
    const laterPaths = captures.slice(12).map(({ path }) => path);
    expect(getReadPaths(adapters).filter((path) => laterPaths.includes(path))).toEqual(laterPaths.slice(33, 36));
  });
});
