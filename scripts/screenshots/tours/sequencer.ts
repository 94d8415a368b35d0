import type { Tour } from '../tour';

export const TOURS: Tour[] = [
  {
    name: 'sequencer-edit',
    scenarios: ['sample-moments'],
    async visitStates({ page, captureState, pressControl }) {
      await pressControl('Sequencer', 'tab');
      await captureState('no-keyframes');
      await pressControl('Add keyframe');
      await pressControl('Blue hour', 'checkbox');
      await pressControl('Add 1 keyframe');
      await captureState('one-keyframe');
      await pressControl('Add keyframe');
      await pressControl('Late fire', 'checkbox');
      await pressControl(/^Midnight/, 'checkbox');
      await captureState('picker');
      await pressControl('Add 2 keyframes');
      await pressControl(/^Duration of keyframe 2/);
      await captureState('duration');
      await page.getByRole('textbox', { name: 'Seconds' }).fill('300');
      await captureState('duration-error');
      await pressControl('30 seconds');
      await pressControl(/^More for Keyframe 2/);
      await captureState('menu');
      await pressControl('Close');
      await pressControl(/^Keyframe 2 of 3/);
      await captureState('keyframes');
      await pressControl(/^Sequence: /);
      await captureState('sequences');
      await pressControl('New sequence');
      await page.getByRole('textbox', { name: 'Name' }).fill('A long winter night far above the fjord!');
      await pressControl('Save');
      await captureState('new-sequence');
    },
  },
  {
    name: 'sequencer-limit',
    scenarios: ['keyframe-limit'],
    async visitStates({ captureState, pressControl }) {
      await pressControl('Sequencer', 'tab');
      await captureState('keyframes');
    },
  },
  {
    name: 'ambient',
    scenarios: ['sample-sequence'],
    async visitStates({ captureState, pressControl }) {
      await pressControl('Ambient');
      await captureState('sequence');
      await pressControl('Exit Ambient');
    },
  },
];
