import { useNavigation } from '@react-navigation/native';
import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState, LoadingState, StorageErrorState } from '@/components/ui/empty-state';
import { SkyIllustration } from '@/components/ui/sky-illustration';
import { useMomentStore } from '@/features/moments/stores/moment-store';

import { useSequenceStore } from '../stores/sequence-store';

/** Says why there is nothing to play and what to do next. */
export function SequencerEmptyState({ onAddKeyframe }: { onAddKeyframe: () => void }): ReactElement {
  const navigation = useNavigation();
  const momentStore = useMomentStore();
  const sequenceStore = useSequenceStore();
  const { status: momentStatus, records: moments } = useStore(momentStore.state);
  const sequenceStatus = useStore(sequenceStore.state, ({ status }) => status);

  if (momentStatus === 'error') return <StorageErrorState subject="Moments" onRetry={momentStore.load} />;
  if (sequenceStatus === 'error') return <StorageErrorState subject="sequences" onRetry={sequenceStore.load} />;
  if (momentStatus === 'loading' || sequenceStatus === 'loading') return <LoadingState subject="sequences" />;

  const illustration = <SkyIllustration icon={Film} />;
  return moments.length === 0 ? (
    <EmptyState
      illustration={illustration}
      title="No Moments yet."
      description="A sequence flows from one Moment to the next. Save a few from the canvas first."
      action={{ label: 'Go to the canvas', onPress: () => navigation.navigate('Canvas') }}
    />
  ) : (
    <EmptyState
      illustration={illustration}
      title="No keyframes yet."
      description="Choose a few Moments and the sky will flow from one to the next."
      action={{ label: 'Add keyframe', onPress: onAddKeyframe }}
    />
  );
}
