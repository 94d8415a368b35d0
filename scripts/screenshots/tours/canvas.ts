import type { Tour } from '../tour';

export const TOURS: Tour[] = [
  {
    name: 'canvas',
    async visitStates({ captureState, pressControl }) {
      await captureState('first-launch');
      await pressControl('Got it');
      await pressControl('Shuffle');
      await captureState('shuffled');
    },
  },
  {
    name: 'canvas-read-failure',
    scenarios: ['canvas-read-failure'],
    visitStates: ({ captureState }) => captureState('notice'),
  },
];
