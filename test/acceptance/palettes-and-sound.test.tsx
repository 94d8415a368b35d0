import { screen } from '@testing-library/react-native';

import { createColorRamp } from '@/features/aurora/utils/color-ramp';

import { createPng, type RgbaColor } from '../../scripts/support/sample-photo';
import { getSettledColorRamp, getStoredPalettes, pickPhoto } from '../support/palette-controls';
import { pressControl, renderApp, typeText } from '../support/render-app';

const STRIPE_COLORS: RgbaColor[] = [
  [0x1f, 0x4f, 0x73, 255],
  [0xe0, 0x90, 0x5c, 255],
  [0xf2, 0xd9, 0xa6, 255],
  [0x8c, 0x5a, 0x7a, 255],
  [0x3f, 0x91, 0xa6, 255],
];

jest.useFakeTimers();

test('Acceptance check 11: Photo palette', async () => {
  const expectedColors = ['#f2d9a6', '#e0905c', '#3f91a6', '#8c5a7a', '#1f4f73'];
  const photo = createPng(40, 8, (x) => STRIPE_COLORS[Math.floor(x * 5)]);
  const adapters = await renderApp();

  await pressControl(/^Palette/);
  await pickPhoto(adapters, photo);
  await typeText('Name', 'Harbour');
  await pressControl('Save palette');

  expect(getStoredPalettes(adapters)).toMatchObject([{ name: 'Harbour', source: 'photo', colors: expectedColors }]);
  expect(screen.getByRole('radio', { name: 'Harbour' })).toBeChecked();
  expect(await getSettledColorRamp()).toEqual(createColorRamp(expectedColors));
});

test('Acceptance check 12: Microphone denied', async () => {
  const { microphone } = await renderApp();
  microphone.requestPermission.mockResolvedValue({ granted: false, canAskAgain: true });

  await pressControl(/^Sound/, 'switch');

  expect(screen.getByRole('switch', { name: /^Sound/ })).not.toBeChecked();
  expect(screen.getByText('Sound response needs the microphone.')).toBeOnTheScreen();
  expect(microphone.start).not.toHaveBeenCalled();
});
