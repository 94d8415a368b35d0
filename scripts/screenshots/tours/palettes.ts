import { choosePhoto } from '../../support/choose-photo';
import { createSunsetPng } from '../../support/sample-photo';
import type { Tour } from '../tour';

const LONG_NAME = 'The long winter we spent north of Tromsø';

export const TOURS: Tour[] = [
  {
    name: 'palettes-new',
    async visitStates({ page, captureState, pressControl }) {
      await pressControl('Got it');
      await pressControl(/^Palette/);
      await pressControl('Orchid', 'radio');
      await captureState('list');
      await pressControl('New');
      await captureState('editor');
      await page.getByRole('textbox', { name: 'Hex' }).fill('#12');
      await captureState('invalid-hex');
      await pressControl('Close');
      await captureState('discard');
      await pressControl('Discard');
      await choosePhoto(page, Buffer.from('Not an image'));
      await captureState('unreadable-photo');
      await choosePhoto(page, createSunsetPng(800, 600));
      await page.getByRole('img', { name: 'Your photo' }).waitFor();
      await captureState('photo');
    },
  },
  {
    name: 'palettes-saved',
    scenarios: ['sample-palettes'],
    async visitStates({ captureState, pressControl }) {
      await pressControl('Got it');
      await pressControl(/^Palette/);
      await pressControl(LONG_NAME, 'radio');
      await captureState('list');
      await pressControl(`More for ${LONG_NAME}`);
      await captureState('menu');
      await pressControl('Edit colours');
      await captureState('editor');
      await pressControl('Close');
      await pressControl(`More for ${LONG_NAME}`);
      await pressControl('Delete');
      await captureState('delete');
    },
  },
  {
    name: 'palettes-failure',
    scenarios: ['palette-read-failure', 'microphone-denied'],
    async visitStates({ captureState, pressControl }) {
      await pressControl(/^Sound/, 'switch');
      await captureState('microphone-denied');
      await pressControl(/^Palette/);
      await captureState('list');
    },
  },
  {
    name: 'sound',
    scenarios: ['simulated-sound'],
    async visitStates({ captureState, pressControl }) {
      await pressControl('Got it');
      await pressControl(/^Sound/, 'switch');
      await captureState('on');
    },
  },
];
