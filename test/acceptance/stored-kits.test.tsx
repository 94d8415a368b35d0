import { screen } from '@testing-library/react-native';

import { getOutputPath } from '@/features/kits/utils/kit-paths';

import { pressControl, relaunchApp, renderApp } from '../support/render-app';
import { damagePng, launchLibrary } from '../support/stored-items';

// Building the stored items awaits these yields, which fake timers would never end.
jest.mock('@/utils/yield-to-event-loop', () => ({ yieldToEventLoop: async () => undefined }));
jest.useFakeTimers();

test('Acceptance check 8: Tamper check on share', async () => {
  const { adapters, addKit } = await launchLibrary();
  const kit = await addKit('Dusk');
  await renderApp(adapters);
  await pressControl('Library', 'tab');
  await pressControl(/^Open Dusk.*Verified$/);
  await screen.findByLabelText(/^Square.*Verified$/);

  damagePng(adapters, getOutputPath(kit.id, 'square'), 'truncated');
  await pressControl('Share');

  await screen.findByRole('button', { name: 'Make a new kit' });
  // One is the toast, and the other the notice that stays on the kit.
  expect(screen.getAllByText('Files changed; rebuild or delete.')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  expect(adapters.sharing.shareFile).not.toHaveBeenCalled();
});

test('Acceptance check 9: Unreadable file kept', async () => {
  const { adapters, addKit, addCapture, contents } = await launchLibrary();
  damagePng(adapters, getOutputPath((await addKit('Dusk')).id, 'phone'), 'not a PNG');
  damagePng(adapters, (await addCapture()).path, 'truncated');
  const expectedContents = new Map(contents);

  for (const launchApp of [renderApp, relaunchApp]) {
    await launchApp(adapters);
    await pressControl('Library', 'tab');
    expect(await screen.findByRole('button', { name: /^Open Dusk.*Can't read$/ })).toHaveTextContent(/Can't read/);
    await pressControl(/^Captures/, 'tab');
    expect(await screen.findByRole('button', { name: /^Open capture.*Can't read$/ })).toHaveTextContent("Can't read");
    expect(contents).toEqual(expectedContents);
  }
});
