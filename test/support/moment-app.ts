import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createScene } from '@/features/aurora/utils/scene';
import type { Composition } from '@/features/canvas/utils/composition';
import { createMomentStore } from '@/features/moments/stores/moment-store';
import { createSequenceStore } from '@/features/sequencer/stores/sequence-store';
import type { Sequence } from '@/features/sequencer/utils/sequence';

import { renderApp } from './render-app';
import { createSampleMoments } from '../../dev/scenarios/sample-moments';
import { createFakeAdapters } from '../fakes/fake-adapters';

// The sortable list observes its scroll view by native tag, which the test renderer does not have.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

/** "First light", "Late fire" and "Blue hour". */
export const MOMENTS = createSampleMoments(3);

export async function renderAppWithMoments(sequences: Sequence[] = [], moments = MOMENTS) {
  const adapters = createFakeAdapters();
  await createMomentStore(adapters).update(() => moments);
  await createSequenceStore(adapters).update(() => sequences);
  return renderApp(adapters);
}

export async function layOutElement(label: string, width = 40, height = 40) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } }));
}

export function getScene({ params, colors }: Composition) {
  return createScene(params, colors);
}
