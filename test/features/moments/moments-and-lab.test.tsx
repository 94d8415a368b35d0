import { fireEvent, screen } from '@testing-library/react-native';

import { SliderRow } from '@/components/ui/slider-row';
import { AuroraView } from '@/features/aurora/components/aurora-view';
import { DEFAULT_COMPOSITION } from '@/features/canvas/utils/composition';

import { createSampleMoments, createSampleSequence } from '../../../dev/scenarios/sample-moments';
import { createFakeAdapters } from '../../fakes/fake-adapters';
import { getScene, layOutElement, MOMENTS, renderAppWithMoments } from '../../support/moment-app';
import {
  advanceTime,
  getFrame,
  getStoredRecords,
  getTab,
  moveSlider,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../support/render-app';

const TRANSITION_MS = 700;

jest.useFakeTimers();

describe('Moments', () => {
  test('the empty list says how to save one', async () => {
    await renderApp();
    await pressControl('Moments', 'tab');
    expect(await screen.findByText('Save a Moment from the canvas.')).toBeOnTheScreen();
  });

  test('one tap saves a Moment that can be renamed from the confirmation and survives a relaunch', async () => {
    const adapters = await renderApp();
    await pressControl('Save Moment');
    expect(adapters.haptics.playLightImpact).toHaveBeenCalledTimes(1);
    await pressControl('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), ' Fjord 🌌 ');
    await pressControl('Save');
    await relaunchApp(adapters);
    await pressControl('Moments', 'tab');
    expect(await screen.findByRole('button', { name: /^Fjord 🌌, Today/ })).toBeOnTheScreen();
  });

  test('a failed save shows an error', async () => {
    const { faults } = await renderApp();
    faults.failCalls(({ operation }) => operation === 'storage.set');
    await pressControl('Save Moment');
    expect(await screen.findByText("Couldn't save the Moment. Try again.")).toBeOnTheScreen();
  });

  test('a tap restores the scene and phase, even if the palette no longer exists', async () => {
    const moment = { ...MOMENTS[1], params: { ...MOMENTS[1].params, paletteId: 'deleted' } };
    await renderAppWithMoments([], [moment]);
    await pressControl('Pause');
    await pressControl('Moments', 'tab');
    await pressControl(/^Late fire/);
    await advanceTime(TRANSITION_MS);
    expect(getTab('Canvas')).toBeSelected();
    expect(getFrame('Live aurora')).toMatchObject({ scene: getScene(moment), phase: moment.phase });
  });

  test('Undo brings back the canvas that a Moment replaced', async () => {
    const adapters = await renderAppWithMoments();
    await pressControl('Moments', 'tab');
    await pressControl(/^Late fire/);
    await pressControl('Undo');
    expect(getStoredRecords(adapters, 'canvas')[0].composition.params).toEqual(DEFAULT_COMPOSITION.params);
  });

  test('deleting a Moment says how many keyframes use it, and removes them', async () => {
    const adapters = await renderAppWithMoments([createSampleSequence(3)]);
    await pressControl('Moments', 'tab');
    await pressControl('More for Late fire');
    await pressControl('Delete');
    expect(screen.getByText(/use it in 1 keyframe,/)).toBeOnTheScreen();
    await pressControl('Delete');
    expect(screen.queryByText('Late fire')).toBeNull();
    expect(getStoredRecords(adapters, 'sequences')[0].keyframes).toMatchObject([
      { momentId: 'moment-0' },
      { momentId: 'moment-2' },
    ]);
  });

  test('a thumbnail that fails to load is rendered again', async () => {
    const { files } = await renderAppWithMoments([], [MOMENTS[0]]);
    await pressControl('Moments', 'tab');
    fireEvent(screen.getByTestId('moment-thumbnail', { includeHiddenElements: true }), 'error', { nativeEvent: {} });
    await advanceTime(50);
    expect(files.contents.has(MOMENTS[0].thumbPath)).toBe(true);
  });

  test('a failed read offers a retry instead of the empty state', async () => {
    const adapters = createFakeAdapters();
    adapters.faults.failCalls(({ target }) => target === 'polarglow.moments.0', 1);
    await renderApp(adapters);
    await pressControl('Moments', 'tab');
    await pressControl('Try again');
    expect(await screen.findByText('Save a Moment from the canvas.')).toBeOnTheScreen();
  });

  test('500 Moments mount only the first rows', async () => {
    await renderAppWithMoments([], createSampleMoments(500));
    await pressControl('Moments', 'tab');
    expect(screen.getAllByLabelText(/^More for/)).toHaveLength(8);
  });
});

describe('Composition Lab', () => {
  function getSlider(label: string) {
    return screen.UNSAFE_getAllByType(SliderRow).find(({ props }) => props.label === label)!;
  }

  async function openLab() {
    const adapters = await renderAppWithMoments();
    await pressControl('Lab', 'tab');
    await layOutElement('Lab preview');
    return adapters;
  }

  test("the sliders cover the specification's ranges", async () => {
    await openLab();
    expect(screen.UNSAFE_getAllByType(SliderRow).map(({ props }) => [props.label, props.min, props.max])).toEqual([
      ['Speed', 0.1, 3],
      ['Band count', 1, 8],
      ['Turbulence', 0, 1],
      ['Brightness', 0, 1],
      ['Horizon', 0, 1],
    ]);
  });

  test('the preview takes a slider value without a transition', async () => {
    await openLab();
    await moveSlider('Horizon', 0.9);
    await advanceTime(50);
    expect(getFrame('Lab preview').scene.horizon).toBe(0.9);
  });

  test('leaving keeps the canvas unchanged and unmounts the preview', async () => {
    await openLab();
    await moveSlider('Horizon', 0.9);
    await pressControl('Canvas', 'tab');
    await advanceTime(TRANSITION_MS);
    expect(getFrame('Live aurora').scene).toEqual(getScene(DEFAULT_COMPOSITION));
    expect(screen.UNSAFE_getAllByType(AuroraView)).toHaveLength(1);
  });

  test('Apply sends the draft to the canvas, where it survives a relaunch', async () => {
    const adapters = await openLab();
    await moveSlider('Band count', 7);
    await moveSlider('Speed', 2.5);
    await pressControl('Apply');
    await relaunchApp(adapters);
    expect(getFrame('Live aurora').scene).toMatchObject({ bands: 7, speed: 2.5 });
  });

  test('Save as Moment stores the draft with its palette and leaves the canvas alone', async () => {
    const adapters = await openLab();
    await moveSlider('Brightness', 0.2);
    await pressControl(/^Palette/);
    await pressControl(/^Dusk/, 'radio');
    await pressControl('Close');
    await pressControl('Save as Moment');
    await advanceTime(TRANSITION_MS);
    expect(getStoredRecords(adapters, 'moments')[0].params).toMatchObject({ brightness: 0.2, paletteId: 'dusk' });
    expect(getStoredRecords(adapters, 'canvas')[0].composition.params).toEqual(DEFAULT_COMPOSITION.params);
  });

  test('Reset returns a shuffled draft to the canvas values', async () => {
    await openLab();
    await pressControl('Shuffle');
    await advanceTime(TRANSITION_MS);
    expect(getFrame('Lab preview').scene).not.toEqual(getScene(DEFAULT_COMPOSITION));
    await pressControl('Reset');
    await advanceTime(TRANSITION_MS);
    expect(getFrame('Lab preview').scene).toEqual(getScene(DEFAULT_COMPOSITION));
  });

  test('the draft keeps its sliders when only the palette of the canvas changes', async () => {
    await openLab();
    await moveSlider('Horizon', 0.9);
    await pressControl('Canvas', 'tab');
    await pressControl(/^Palette/);
    await pressControl(/^Dusk/, 'radio');
    expect(getSlider('Horizon').props.value).toBe(0.9);
  });

  test('an applied draft follows the canvas back to its earlier values', async () => {
    await openLab();
    await moveSlider('Horizon', 0.9);
    await pressControl('Apply');
    await pressControl('Undo');
    await pressControl('Lab', 'tab');
    expect(getSlider('Horizon').props.value).toBe(DEFAULT_COMPOSITION.params.horizon);
  });

  test('a screen reader adjusts a slider by whole steps', async () => {
    await openLab();
    fireEvent(screen.getByLabelText('Band count'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(getSlider('Band count').props.value).toBe(DEFAULT_COMPOSITION.params.bands + 1);
  });

  test('the draft starts again from a restored Moment', async () => {
    await openLab();
    await moveSlider('Horizon', 0.9);
    await pressControl('Moments', 'tab');
    await pressControl(/^Late fire/);
    expect(getSlider('Horizon').props.value).toBe(MOMENTS[1].params.horizon);
  });
});
