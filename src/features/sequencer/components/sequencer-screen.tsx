import { useState, type ReactElement } from 'react';

import { TabHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ChipButton } from '@/components/ui/chip-button';
import { AmbientButton } from '@/features/ambient/components/ambient-button';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';

import { MomentPicker } from './moment-picker';
import { SequenceEditor } from './sequence-editor';
import { SequencerEmptyState } from './sequencer-empty-state';
import { SequencesSheet } from './sequences-sheet';
import { useCurrentSequence } from '../hooks/use-current-sequence';
import { isPlayable } from '../utils/resolve-sequence';

export function SequencerScreen(): ReactElement {
  const sequence = useCurrentSequence();
  const isVisible = useIsScreenVisible();
  const [openOverlay, setOpenOverlay] = useState<'moments' | 'sequences' | null>(null);
  const openMomentPicker = (): void => setOpenOverlay('moments');
  const closeOverlay = (): void => setOpenOverlay(null);

  const header = (
    <TabHeader title="Sequencer">
      <AmbientButton />
    </TabHeader>
  );
  const sequenceButton = sequence && (
    <ChipButton
      label="Sequence"
      value={sequence.name}
      onPress={() => setOpenOverlay('sequences')}
      className="max-w-full self-start"
    />
  );

  return (
    <Screen bottom="tabBar">
      {isPlayable(sequence) ? (
        <SequenceEditor
          key={sequence.id}
          sequence={sequence}
          isPreviewVisible={isVisible && openOverlay !== 'moments'}
          header={header}
          sequenceButton={sequenceButton}
          onAddKeyframe={openMomentPicker}
        />
      ) : (
        <>
          {header}
          {sequenceButton}
          <SequencerEmptyState onAddKeyframe={openMomentPicker} />
        </>
      )}
      {openOverlay === 'moments' && (
        <MomentPicker keyframeCount={sequence?.keyframes.length ?? 0} onClose={closeOverlay} />
      )}
      {openOverlay === 'sequences' && <SequencesSheet onClose={closeOverlay} />}
    </Screen>
  );
}
