import type { Tour } from '../tour';

const CAPTURES_TAB = /^Captures/;

function createStateTour(stateName: string, scenarios: string[]): Tour {
  return {
    name: `library-${stateName}`,
    scenarios,
    async visitStates({ captureState, pressControl }) {
      await pressControl('Library', 'tab');
      await captureState('kits');
      await pressControl(CAPTURES_TAB, 'tab');
      await captureState('captures');
    },
  };
}

export const TOURS: Tour[] = [
  createStateTour('empty', []),
  createStateTour('loading', ['library-loading']),
  createStateTour('error', ['library-storage-error']),
  createStateTour('limit', ['kit-limit', '50-captures']),
  {
    name: 'library-delete-from-edit',
    scenarios: ['kit-limit'],
    async visitStates({ captureState, pressControl }) {
      await pressControl('Frame Kits');
      await pressControl('Continue');
      await pressControl('Choose a kit');
      await captureState('list');
      await pressControl('Delete Northbound');
      await captureState('confirmation');
    },
  },
  {
    name: 'library-capture',
    async visitStates({ page, captureState, pressControl }) {
      await pressControl('Capture');
      await page.getByText('Capture saved').waitFor();
      await captureState('saved');
    },
  },
  {
    name: 'library-full',
    scenarios: ['sample-library', 'export-denied'],
    async visitStates({ page, captureState, pressControl }) {
      await pressControl('Library', 'tab');
      await captureState('kits');
      await pressControl(/^More for The longest/);
      await captureState('menu');
      await pressControl('Delete');
      await captureState('delete');
      await pressControl('Cancel');
      await pressControl(/^Open Dusk/);
      await captureState('detail');
      await page.getByText(/^Verification covers/).scrollIntoViewIfNeeded();
      await captureState('hashes');
      await pressControl('Inspect Desktop');
      await captureState('kit-viewer');
      await pressControl('Close');
      await pressControl('Back');
      await pressControl(CAPTURES_TAB, 'tab');
      await captureState('captures');
      await pressControl(/^Open capture/);
      await captureState('capture-viewer');
      await pressControl('Save to Photos');
      await captureState('photos-denied');
    },
  },
  {
    name: 'library-damaged',
    scenarios: ['sample-library', 'hash-mismatch', 'unreadable-file'],
    async visitStates({ captureState, pressControl }) {
      await pressControl('Library', 'tab');
      await captureState('kits');
      for (const [stateName, label] of Object.entries({
        changed: /^Open Shallows/,
        unreadable: /^Open Ice field/,
        recovered: /^Open Recovered kit/,
      })) {
        await pressControl(label);
        await captureState(stateName);
        await pressControl('Back');
      }
      await pressControl(CAPTURES_TAB, 'tab');
      await captureState('captures');
      await pressControl(/Can't read$/);
      await captureState('capture-viewer');
    },
  },
];
