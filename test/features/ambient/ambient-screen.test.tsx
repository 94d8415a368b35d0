import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';

import { DEFAULT_COMPOSITION } from '@/features/canvas/utils/composition';

import { createSampleSequence } from '../../../dev/scenarios/sample-moments';
import { getScene, MOMENTS, renderAppWithMoments } from '../../support/moment-app';
import { advanceTime, getFrame, getTab, pressAndroidBack, pressControl, setAppState } from '../../support/render-app';

jest.useFakeTimers();

async function openAmbient(sequences = [createSampleSequence(3)]) {
  const adapters = await renderAppWithMoments(sequences);
  await pressControl('Sequencer', 'tab');
  await pressControl('Ambient');
  return adapters;
}

function getAmbientFrame() {
  return getFrame('Exit Ambient');
}

test('has no controls or navigation bar, and says that a tap exits', async () => {
  await openAmbient();
  expect(screen.getAllByRole(/button|tab|switch/)).toHaveLength(1);
  expect(screen.UNSAFE_getByType(NavigationBar).props.hidden).toBe(true);
  expect(screen.getByText('Tap anywhere to exit')).toBeOnTheScreen();
});

test('plays the canvas when the current sequence has no keyframes', async () => {
  await openAmbient([createSampleSequence(0)]);
  await advanceTime(100);
  expect(getAmbientFrame().scene).toEqual(getScene(DEFAULT_COMPOSITION));
});

test('keeps animating the last keyframe after a sequence without loop', async () => {
  const sequence = createSampleSequence(2);
  const keyframes = sequence.keyframes.map((keyframe) => ({ ...keyframe, durationSec: 1 }));
  await openAmbient([{ ...sequence, keyframes, loop: false }]);
  await advanceTime(2300);
  const { phase } = getAmbientFrame();
  await advanceTime(200);
  expect(getAmbientFrame().scene).toEqual(getScene(MOMENTS[1]));
  expect(getAmbientFrame().phase).toBeGreaterThan(phase);
});

test('draws at most 30 frames a second', async () => {
  await openAmbient();
  const frames = new Set();
  for (let sampleIndex = 0; sampleIndex < 100; sampleIndex++) {
    await advanceTime(10);
    frames.add(getAmbientFrame());
  }
  expect(frames.size).toBeGreaterThan(20);
  expect(frames.size).toBeLessThanOrEqual(32);
});

test.each([
  ['a tap', () => pressControl('Exit Ambient')],
  ["Android's back button", pressAndroidBack],
])('%s returns to the previous screen, releases keep-awake and restores the bars', async (_name, exitAmbient) => {
  const { keepAwake } = await openAmbient();
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  await exitAmbient();
  expect(getTab('Sequencer')).toBeSelected();
  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_getByType(NavigationBar).props.hidden).toBe(false);
});

test('releases keep-awake in the background and takes it again on return', async () => {
  const { keepAwake } = await openAmbient();
  await setAppState('background');
  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  await setAppState('active');
  expect(keepAwake.activate).toHaveBeenCalledTimes(2);
});
