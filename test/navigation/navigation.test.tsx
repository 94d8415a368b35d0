import { screen } from '@testing-library/react-native';

import { createSampleSequence } from '../../dev/scenarios/sample-moments';
import { renderAppWithMoments } from '../support/moment-app';
import {
  advanceTime,
  getTab,
  pressAndroidBack,
  pressControl,
  renderApp,
  rotateWindow,
  typeText,
} from '../support/render-app';
import { launchLibrary } from '../support/stored-items';

jest.useFakeTimers();

async function openDamagedKit() {
  const library = await launchLibrary();
  const [kit] = await Promise.all([library.addKit('Dusk'), advanceTime(1000)]);
  library.contents.delete(kit.manifestPath);
  await renderApp(library.adapters);
  await pressControl('Library', 'tab');
  await pressControl(/^Open Dusk/);
}

describe("Android's back button", () => {
  test('returns from a kit to the Library', async () => {
    await openDamagedKit();
    await pressAndroidBack();
    expect(getTab('Library')).toBeSelected();
  });

  test('does not return to a kit that was left for the canvas', async () => {
    await openDamagedKit();
    await pressControl('Make a new kit');
    await pressControl('Library', 'tab');
    await pressAndroidBack();
    await pressAndroidBack();
    expect(getTab('Canvas')).toBeSelected();
  });

  test('does not leave the canvas for an earlier tab', async () => {
    await renderApp();
    await pressControl('Lab', 'tab');
    await pressControl('Apply');
    await pressAndroidBack();
    expect(getTab('Canvas')).toBeSelected();
  });

  test('asks before it discards a typed name', async () => {
    await renderAppWithMoments();
    await pressControl('Moments', 'tab');
    await pressControl('More for First light');
    await pressControl('Rename');
    await typeText('Name', 'Typed');
    await pressAndroidBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test("a toast's link cannot interrupt Frame Kits", async () => {
  await renderApp();
  await pressControl('Capture');
  await screen.findByRole('button', { name: 'View in Library' });
  await pressControl('Frame Kits');
  await screen.findByRole('button', { name: 'Continue' });
  expect(screen.queryByRole('button', { name: 'View in Library' })).toBeNull();
});

test('the Library keeps its section across a tab switch', async () => {
  await renderApp();
  await pressControl('Library', 'tab');
  await pressControl('Captures', 'tab');
  await pressControl('Canvas', 'tab');
  await pressControl('Library', 'tab');
  expect(getTab('Captures')).toBeSelected();
});

describe('a rotation keeps the typed text', () => {
  test.each([
    ['of a new palette in the Lab', 'Lab', [/^Palette/, 'New'], 'Name'],
    ["of a Moment's name", 'Moments', ['More for First light', 'Rename'], 'Name'],
    ["of a keyframe's duration", 'Sequencer', [/^Duration of keyframe 1/], 'Seconds'],
  ])('%s', async (_description, tabName, buttonNames, fieldLabel) => {
    await renderAppWithMoments([createSampleSequence(2)]);
    await pressControl(tabName, 'tab');
    for (const buttonName of buttonNames) await pressControl(buttonName);
    await typeText(fieldLabel, '42');
    await rotateWindow();
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('42');
  });
});

test('a render error shows the recovery screen, which restarts without changing stored data', async () => {
  const adapters = await renderAppWithMoments();
  await pressControl('Pause');
  await advanceTime(100);
  const storedValues = new Map(adapters.storage.values);
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(adapters.files, 'getUri').mockImplementation(() => {
    throw new Error('Injected render error.');
  });
  await pressControl('Moments', 'tab');
  await pressControl('Back to the canvas');
  consoleError.mockRestore();
  expect(getTab('Canvas')).toBeSelected();
  expect(adapters.storage.values).toEqual(storedValues);
});
