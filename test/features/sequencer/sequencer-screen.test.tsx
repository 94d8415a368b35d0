import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Sortable from 'react-native-sortables';

import { App } from '@/app';
import { MAX_KEYFRAME_COUNT } from '@/features/sequencer/utils/sequence';

import { createSampleMoments, createSampleSequence } from '../../../dev/scenarios/sample-moments';
import { getScene, layOutElement, MOMENTS, renderAppWithMoments } from '../../support/moment-app';
import { advanceTime, getFrame, getStoredRecords, getTab, pressControl, relaunchApp } from '../../support/render-app';

const TRANSITION_MS = 600;
/** Its keyframes last 12, 20 and 8 s. */
const SEQUENCE = createSampleSequence(3);

jest.useFakeTimers();

async function openSequencer(sequences = [SEQUENCE], moments = MOMENTS) {
  const adapters = await renderAppWithMoments(sequences, moments);
  await pressControl('Sequencer', 'tab');
  await advanceTime(20);
  return adapters;
}

function getRows() {
  return screen.getAllByLabelText(/^Keyframe \d+ of/);
}

function getRowNames() {
  return getRows().map(({ props }) => /: (.*),/.exec(props.accessibilityLabel)![1]);
}

function getTimelineText() {
  return screen.getByLabelText('Timeline').props['aria-valuetext'];
}

function runAccessibilityAction(element: ReturnType<typeof screen.getByLabelText>, actionName: string) {
  return act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** The timeline is laid out at one point per second. */
async function dragPlayhead(timeSec: number) {
  await layOutElement('Timeline', 40);
  await advanceTime(20);
  await act(async () => fireGestureHandler(getByGestureTestId('timeline-pan'), [{ x: 0 }, { x: 0 }, { x: timeSec }]));
  await advanceTime(300);
}

describe('editing', () => {
  test('without Moments it leads to the canvas', async () => {
    await openSequencer([], []);
    await pressControl('Go to the canvas');
    expect(getTab('Canvas')).toBeSelected();
  });

  test('Moments are added in the order of selection, twice if asked, and survive a relaunch', async () => {
    const adapters = await openSequencer([]);
    await pressControl('Add keyframe');
    await pressControl('Blue hour', 'checkbox');
    await pressControl('First light', 'checkbox');
    await pressControl('Add 2 keyframes');
    await runAccessibilityAction(getRows()[0], 'Duplicate');
    await relaunchApp(adapters);
    await pressControl('Sequencer', 'tab');
    expect(getRowNames()).toEqual(['Blue hour', 'Blue hour', 'First light']);
  });

  test('an accessibility action reorders', async () => {
    await openSequencer();
    await runAccessibilityAction(getRows()[0], 'Move down');
    expect(getRowNames()).toEqual(['Late fire', 'First light', 'Blue hour']);
  });

  test('a drag that cannot be stored shows an error', async () => {
    const { faults } = await openSequencer();
    faults.failCalls(({ operation }) => operation === 'storage.set');
    await act(async () => screen.UNSAFE_getByType(Sortable.Grid.type).props.onDragEnd({ fromIndex: 0, toIndex: 2 }));
    expect(screen.getByText("Couldn't save the sequence. Try again.")).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['First light', 'Late fire', 'Blue hour']);
  });

  test('a typed duration is stored once it is valid', async () => {
    const adapters = await openSequencer();
    await pressControl(/^Duration of keyframe 2/);
    fireEvent.changeText(screen.getByLabelText('Seconds'), '121');
    expect(screen.getByText('Use 1 to 120 seconds.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Seconds'), ' 12,5 s');
    await pressControl('Save');
    expect(getStoredRecords(adapters, 'sequences')[0].keyframes[1].durationSec).toBe(12.5);
  });

  test('Undo restores a deleted keyframe at its index', async () => {
    await openSequencer();
    await pressControl(/^More for Keyframe 2/);
    await pressControl('Delete');
    expect(getRowNames()).toEqual(['First light', 'Blue hour']);
    await pressControl('Undo');
    expect(getRowNames()).toEqual(['First light', 'Late fire', 'Blue hour']);
  });

  test('a new sequence becomes current, and the choice of another survives a relaunch', async () => {
    const adapters = await openSequencer();
    await pressControl('Sequence: Evening');
    await pressControl('New sequence');
    await pressControl('Save');
    await pressControl('Sequence: Sequence 2');
    await pressControl(/^Evening, 3 keyframes/, 'radio');
    await relaunchApp(adapters);
    await pressControl('Sequencer', 'tab');
    expect(screen.getByLabelText('Sequence: Evening')).toBeOnTheScreen();
  });

  test('a sequence can be renamed and deleted', async () => {
    const adapters = await openSequencer();
    await pressControl('Sequence: Evening');
    await pressControl('More for Evening');
    await pressControl('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Night');
    await pressControl('Save');
    await pressControl('More for Night');
    await pressControl('Delete');
    await pressControl('Delete');
    expect(getStoredRecords(adapters, 'sequences')).toEqual([]);
  });

  test('a full sequence states the limit and mounts only its first rows', async () => {
    await openSequencer([createSampleSequence(MAX_KEYFRAME_COUNT)], createSampleMoments(MAX_KEYFRAME_COUNT));
    expect(screen.getByText(/^A sequence holds up to 500 keyframes/)).toBeOnTheScreen();
    expect(getRows()).toHaveLength(6);
  });
});

describe('playback', () => {
  test('dragging the playhead to a keyframe shows its Moment', async () => {
    await openSequencer();
    await layOutElement('Sequence preview');
    await dragPlayhead(12);
    expect(getFrame('Sequence preview').scene).toEqual(getScene(MOMENTS[1]));
  });

  test('a screen reader can move the playhead', async () => {
    await openSequencer();
    await runAccessibilityAction(screen.getByLabelText('Timeline'), 'increment');
    await advanceTime(300);
    expect(getTimelineText()).toBe('0:02 of 0:40, First light');
  });

  test('with loop it continues from the start', async () => {
    await openSequencer();
    await dragPlayhead(39.5);
    await pressControl('Play');
    await advanceTime(1000);
    expect(screen.getByLabelText('Keyframe 1 of 3: First light, Playing')).toBeOnTheScreen();
  });

  test('without loop it stops at the end, and Play starts again', async () => {
    await openSequencer();
    await pressControl('Loop', 'switch');
    await dragPlayhead(39.5);
    await pressControl('Play');
    await advanceTime(1000);
    expect(getTimelineText()).toBe('0:40 of 0:40, Blue hour');
    await pressControl('Play');
    await advanceTime(TRANSITION_MS);
    expect(getTimelineText()).toBe('0:00 of 0:40, First light');
  });

  test('an edit during playback keeps the current keyframe playing', async () => {
    await openSequencer();
    await dragPlayhead(13);
    await pressControl('Play');
    await runAccessibilityAction(getRows()[1], 'Move up');
    await advanceTime(TRANSITION_MS);
    expect(screen.getByLabelText('Keyframe 1 of 3: Late fire, Playing')).toBeOnTheScreen();
  });

  test('60 frames cause one React commit, for the time readout', async () => {
    const adapters = await renderAppWithMoments([SEQUENCE]);
    const onRender = jest.fn();
    await screen.unmountAsync();
    render(
      <Profiler id="app" onRender={onRender}>
        <App adapters={adapters} />
      </Profiler>,
    );
    await pressControl('Sequencer', 'tab');
    await pressControl('Play');
    await advanceTime(TRANSITION_MS);
    onRender.mockClear();
    for (let frameIndex = 0; frameIndex < 60; frameIndex++) await advanceTime(16);
    expect(onRender).toHaveBeenCalledTimes(1);
  });

  test('the clock stops on another tab', async () => {
    await openSequencer();
    await pressControl('Play');
    await pressControl('Moments', 'tab');
    await advanceTime(1500);
    await pressControl('Sequencer', 'tab');
    expect(getTimelineText()).toBe('0:00 of 0:40, First light');
  });
});
