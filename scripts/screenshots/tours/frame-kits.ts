import type { Tour, TourContext } from '../tour';

const LONGEST_NAME = 'Northern lights over the frozen lake, #2';

/** Keeps the second hash pending, which holds the build at "Building 2 of 3". */
const HOLD_SECOND_HASH_SCRIPT = `{
  const computeDigest = crypto.subtle.digest.bind(crypto.subtle);
  let callCount = 0;
  crypto.subtle.digest = (...values) => (++callCount === 2 ? new Promise(() => {}) : computeDigest(...values));
}`;

async function openEdit({ pressControl }: TourContext): Promise<void> {
  await pressControl('Frame Kits');
  await pressControl('Continue');
}

export const TOURS: Tour[] = [
  {
    name: 'frame-kits-edit',
    async visitStates({ page, captureState, pressControl }) {
      await captureState('canvas');
      await pressControl('Frame Kits');
      await page.getByRole('img', { name: 'Frozen frame' }).waitFor();
      await captureState('capture');
      await pressControl('Continue');
      await pressControl('Lock-screen clock', 'switch');
      await captureState('phone-clock');
      await pressControl('Guide', 'switch');
      await pressControl('Desktop', 'tab');
      await captureState('desktop-guide');
      await pressControl('Use wide scene');
      await page.getByRole('button', { name: 'Use as captured' }).waitFor();
      await pressControl('Square', 'tab');
      await captureState('wide');
      for (const format of ['Phone', 'Square', 'Desktop']) await pressControl(format, 'checkbox');
      await page.getByLabel('Name').fill(`${LONGEST_NAME}!`);
      await captureState('invalid');
      await pressControl('Discard');
      await captureState('discard');
    },
  },
  {
    name: 'frame-kits-build',
    async visitStates(context) {
      const { page, captureState, pressControl } = context;
      await openEdit(context);
      await page.getByLabel('Name').fill(LONGEST_NAME);
      await page.evaluate(HOLD_SECOND_HASH_SCRIPT);
      await pressControl('Build 3 wallpapers');
      await page.getByRole('listitem', { name: /^Square.*Checking/ }).waitFor();
      await captureState('progress');
    },
  },
  {
    name: 'frame-kits-failure',
    scenarios: ['write-failure'],
    async visitStates(context) {
      await openEdit(context);
      await context.pressControl('Phone', 'checkbox');
      await context.pressControl('Build 2 wallpapers');
      await context.page.getByText('Build failed: nothing was saved.').waitFor();
      await context.captureState('message');
    },
  },
  {
    name: 'frame-kits-limit',
    scenarios: ['kit-limit'],
    async visitStates(context) {
      await openEdit(context);
      await context.captureState('message');
    },
  },
];
