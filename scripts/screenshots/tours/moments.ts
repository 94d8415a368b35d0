import type { Tour } from '../tour';

export const TOURS: Tour[] = [
  {
    name: 'moments-first-use',
    async visitStates({ captureState, pressControl }) {
      await pressControl('Sequencer', 'tab');
      await captureState('sequencer-empty');
      await pressControl('Moments', 'tab');
      await captureState('empty');
      await pressControl('Go to the canvas');
      await pressControl('Save Moment');
      await captureState('saved');
    },
  },
  {
    name: 'moments-list',
    scenarios: ['sample-sequence'],
    async visitStates({ captureState, pressControl }) {
      await pressControl('Moments', 'tab');
      await pressControl('More for Late fire');
      await pressControl('Delete');
      await captureState('delete');
      await pressControl('Cancel');
      await captureState('grid');
    },
  },
  {
    name: 'moments-read-failure',
    scenarios: ['moments-read-failure'],
    async visitStates({ captureState, pressControl }) {
      await pressControl('Moments', 'tab');
      await captureState('list');
      await pressControl('Sequencer', 'tab');
      await captureState('sequencer');
    },
  },
  {
    name: 'lab',
    async visitStates({ captureState, pressControl }) {
      await pressControl('Lab', 'tab');
      await captureState('initial');
      await pressControl('Shuffle');
      await pressControl('Save as Moment');
      await captureState('saved');
    },
  },
];
