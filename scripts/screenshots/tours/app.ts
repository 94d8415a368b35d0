import type { Tour } from '../tour';

export const TOURS: Tour[] = [
  {
    name: 'app',
    scenarios: ['corrupt-storage', 'render-error'],
    expectedProblem: /render-error/,
    async visitStates({ page, captureState, pressControl }) {
      await captureState('preserved-data');
      await pressControl('OK');
      await pressControl('Save Moment');
      await pressControl('Rename');
      await captureState('rename');
      await page.getByRole('textbox', { name: 'Name' }).fill(' ');
      await captureState('rename-invalid');
      await pressControl('Close');
      await pressControl('Discard');
      await pressControl('Library', 'tab');
      await pressControl('About Polarglow');
      await captureState('about');
      await pressControl('Close');
      await pressControl('Moments', 'tab');
      await captureState('recovery');
    },
  },
];
