import { screen } from '@testing-library/react-native';

import { createColorRamp } from '@/features/aurora/utils/color-ramp';
import { createCanvasStore } from '@/features/canvas/stores/canvas-store';
import { applyPalette } from '@/features/canvas/utils/composition';
import { PAGE_SIZE } from '@/features/palettes/components/user-palette-list';
import { createPaletteStore } from '@/features/palettes/stores/palette-store';
import { BUILTIN_PALETTES, DEFAULT_PALETTE } from '@/features/palettes/utils/builtin-palettes';

import { createPng, createSunsetPng } from '../../../scripts/support/sample-photo';
import { createFakeAdapters, type FakeAdapters } from '../../fakes/fake-adapters';
import {
  getSettledColorRamp,
  getStoredComposition,
  getStoredPalettes,
  pickPhoto,
} from '../../support/palette-controls';
import { pressAndroidBack, pressControl, renderApp, typeText } from '../../support/render-app';

const HARBOUR = { name: 'Harbour', colors: ['#f2d9a6', '#1f4f73'] };

async function openSheet(adapters?: FakeAdapters) {
  const appAdapters = await renderApp(adapters);
  await pressControl(/^Palette/);
  return appAdapters;
}

/** The user has the palette Harbour, which the canvas refers to with `canvasColors`. */
async function createAdaptersWithPalette(canvasColors = HARBOUR.colors) {
  const adapters = createFakeAdapters();
  const palette = await createPaletteStore(adapters).addPalette(HARBOUR, 'user');
  await createCanvasStore(adapters).updateComposition((composition) =>
    applyPalette(composition, { ...palette, colors: canvasColors }),
  );
  return adapters;
}

async function editFirstColor(hexText: string) {
  await pressControl('More for Harbour');
  await pressControl('Edit colours');
  await typeText('Hex', hexText);
  await pressControl('Save palette');
}

async function deleteHarbour() {
  await pressControl('More for Harbour');
  await pressControl('Delete');
  await pressControl('Delete');
}

function failWrites({ faults }: FakeAdapters, collectionName: string) {
  faults.failCalls(({ operation, target }) => operation === 'storage.set' && target.includes(collectionName));
}

jest.useFakeTimers();

describe('list', () => {
  test('choosing a palette blends the canvas while the sheet stays open', async () => {
    const { name, colors } = BUILTIN_PALETTES[1];
    await openSheet();
    await pressControl(name, 'radio');
    expect(await getSettledColorRamp()).toEqual(createColorRamp(colors));
    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  test('a choice that cannot be stored shows an error and keeps the palette', async () => {
    failWrites(await openSheet(), 'canvas');
    await pressControl('Dusk', 'radio');
    expect(screen.getByText("Couldn't change the aurora's palette. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: DEFAULT_PALETTE.name })).toBeChecked();
  });

  test('a failed read is reported and can be retried', async () => {
    const adapters = await createAdaptersWithPalette();
    adapters.faults.failCalls(({ target }) => target.includes('palettes'), 1);
    await openSheet(adapters);
    await pressControl('Try again');
    expect(screen.getByRole('radio', { name: 'Harbour' })).toBeOnTheScreen();
  });

  test('palettes beyond the first page are shown on request', async () => {
    const adapters = await createAdaptersWithPalette();
    const store = createPaletteStore(adapters);
    for (let index = 0; index < PAGE_SIZE; index++) await store.addPalette({ ...HARBOUR, name: 'Newer' }, 'user');
    await openSheet(adapters);
    await pressControl('Show older (1)');
    expect(screen.getByLabelText('Harbour')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('a new palette is stored and applied', async () => {
    const expectedColors = ['#ff8800', ...DEFAULT_PALETTE.colors.slice(2)];
    const adapters = await openSheet();
    await pressControl('New');
    await pressControl('Remove colour');
    await typeText('Hex', ' F80 ');
    await pressControl('Save palette');
    expect(getStoredPalettes(adapters)).toMatchObject([{ name: 'My palette', source: 'user', colors: expectedColors }]);
    expect(getStoredComposition(adapters)?.colors).toEqual(expectedColors);
  });

  test('unsaved colors show on the aurora until they are discarded', async () => {
    await openSheet();
    await pressControl('New');
    await typeText('Hex', '#ff0000');
    expect(await getSettledColorRamp()).toEqual(createColorRamp(['#ff0000', ...DEFAULT_PALETTE.colors.slice(1)]));
    await pressAndroidBack();
    await pressControl('Discard');
    expect(await getSettledColorRamp()).toEqual(createColorRamp(DEFAULT_PALETTE.colors));
  });

  test('invalid hex text blocks saving and says why', async () => {
    await openSheet();
    await pressControl('New');
    await typeText('Hex', '#12');
    expect(screen.getByText(/^Use 3 or 6/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save palette' })).toBeDisabled();
  });

  test('a failed save shows an error and keeps the input', async () => {
    failWrites(await openSheet(), 'palettes');
    await pressControl('New');
    await typeText('Name', 'Fjord');
    await pressControl('Save palette');
    expect(screen.getByText("Couldn't save the palette. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fjord');
  });

  test('a saved palette that cannot be applied closes the editor, so that it is not saved twice', async () => {
    failWrites(await openSheet(), 'canvas');
    await pressControl('New');
    await pressControl('Save palette');
    expect(screen.getByRole('radio', { name: 'My palette' })).not.toBeChecked();
  });
});

describe("the canvas's palette", () => {
  test('renaming it renames the chip', async () => {
    await openSheet(await createAdaptersWithPalette());
    await pressControl('More for Harbour');
    await pressControl('Rename');
    await typeText('Name', 'Fjord');
    await pressControl('Save');
    await pressControl('Close');
    expect(screen.getByRole('button', { name: 'Palette: Fjord' })).toBeOnTheScreen();
  });

  describe.each(['Canvas', 'Lab'])('from the %s tab', (tabName) => {
    async function openSheetOnTab() {
      const adapters = await renderApp(await createAdaptersWithPalette());
      await pressControl(tabName, 'tab');
      await pressControl(/^Palette/);
      return adapters;
    }

    test('editing it updates the canvas', async () => {
      const adapters = await openSheetOnTab();
      await editFirstColor('#ff0000');
      expect(getStoredComposition(adapters)?.colors).toEqual(['#ff0000', '#1f4f73']);
      expect(screen.getByRole('radio', { name: 'Harbour' })).toBeChecked();
    });

    test('deleting it selects the default', async () => {
      const adapters = await openSheetOnTab();
      await deleteHarbour();
      expect(getStoredPalettes(adapters)).toEqual([]);
      expect(getStoredComposition(adapters)?.colors).toEqual(DEFAULT_PALETTE.colors);
      expect(screen.getByRole('radio', { name: DEFAULT_PALETTE.name })).toBeChecked();
    });
  });
});

describe('a canvas with earlier colors of a palette', () => {
  const EARLIER_COLORS = ['#00ff00', '#0000ff'];

  test('does not claim that palette', async () => {
    await renderApp(await createAdaptersWithPalette(EARLIER_COLORS));
    expect(screen.getByRole('button', { name: 'Palette: Custom' })).toBeOnTheScreen();
  });

  test('keeps its colors when that palette is deleted', async () => {
    const adapters = await openSheet(await createAdaptersWithPalette(EARLIER_COLORS));
    await deleteHarbour();
    expect(getStoredComposition(adapters)?.colors).toEqual(EARLIER_COLORS);
  });
});

describe('From photo', () => {
  test('shows the photo and its colors on the aurora before anything is stored', async () => {
    const adapters = await openSheet();
    await pickPhoto(adapters, createSunsetPng(40, 30));
    const colors = screen.getAllByText(/^#[0-9A-F]{6}$/).map((text) => text.props.children);
    expect(colors).toHaveLength(5);
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
    expect(await getSettledColorRamp()).toEqual(createColorRamp(colors));
    expect(getStoredPalettes(adapters)).toEqual([]);
  });

  test('a cancelled pick changes nothing', async () => {
    const { storage } = await openSheet();
    await pressControl('From photo');
    expect(storage.values.size).toBe(0);
    expect(screen.getByRole('radio', { name: DEFAULT_PALETTE.name })).toBeChecked();
  });

  test('a transparent replacement names the cause and keeps the first photo and the typed name', async () => {
    const transparentPng = createPng(2, 2, () => [0, 0, 0, 0]);
    const adapters = await openSheet();
    await pickPhoto(adapters, createSunsetPng(40, 30));
    await typeText('Name', 'Sunset');
    await pickPhoto(adapters, transparentPng, 'Change photo');
    expect(screen.getByText(/fully transparent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunset');
  });

  test('copies that a killed process left are deleted at launch', async () => {
    expect((await renderApp()).photoPicker.deleteCopies).toHaveBeenCalledTimes(1);
  });
});
