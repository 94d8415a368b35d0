import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SidePanelLayout } from '@/components/layout/side-panel-layout';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { AuroraPreview } from '@/features/aurora/components/aurora-preview';
import { useHasPreviewSidePanel } from '@/hooks/use-has-preview-side-panel';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { KeyframeList } from './keyframe-list';
import { TimelineScrubber } from './timeline-scrubber';
import { TransportBar } from './transport-bar';
import { useKeyframeActions } from '../hooks/use-keyframe-actions';
import { usePlayback } from '../hooks/use-playback';
import type { PlayableSequence } from '../utils/resolve-sequence';
import { KEYFRAME_LIMIT_MESSAGE, MAX_KEYFRAME_COUNT } from '../utils/sequence';

/** In a lower window, measured in points at a font scale of 1, a pinned player would leave no room for the rows. */
const MIN_PINNED_PLAYER_WINDOW_HEIGHT = 720;
/** Of the window height, for a preview above the rows. */
const PREVIEW_HEIGHT_FRACTION = { phone: 0.22, tablet: 0.38 };

interface SequenceEditorProps {
  sequence: PlayableSequence;
  isPreviewVisible: boolean;
  header: ReactNode;
  /** Floats over the preview. */
  sequenceButton: ReactNode;
  onAddKeyframe: () => void;
}

export function SequenceEditor({
  sequence,
  isPreviewVisible,
  header,
  sequenceButton,
  onAddKeyframe,
}: SequenceEditorProps): ReactElement {
  const { isShort, isTablet } = useWindowLayout();
  const hasSidePanel = useHasPreviewSidePanel();
  const { height, fontScale } = useWindowDimensions();
  const playback = usePlayback(sequence, isPreviewVisible);
  const actions = useKeyframeActions(sequence);
  const isPlayerPinned = hasSidePanel || height / fontScale >= MIN_PINNED_PLAYER_WINDOW_HEIGHT;
  const previewHeight = height * (isTablet ? PREVIEW_HEIGHT_FRACTION.tablet : PREVIEW_HEIGHT_FRACTION.phone);

  const player = (
    <View className={hasSidePanel ? 'flex-1' : ''}>
      <View className="justify-end p-2" style={hasSidePanel ? { flex: 1 } : { height: previewHeight }}>
        <AuroraPreview label="Sequence preview" frame={playback.player.frame} className="rounded-card" />
        {sequenceButton}
      </View>
      <TimelineScrubber sequence={sequence} playback={playback} />
      <TransportBar sequence={sequence} playback={playback} onLoopChange={actions.setLoop} />
    </View>
  );
  const panel = (
    <>
      <KeyframeList
        keyframes={sequence.keyframes}
        playback={playback}
        actions={actions}
        header={!isPlayerPinned && <View className="pb-3">{player}</View>}
      />
      {sequence.keyframes.length < MAX_KEYFRAME_COUNT ? (
        <Button label="Add keyframe" icon={Plus} variant="secondary" onPress={onAddKeyframe} />
      ) : (
        <Notice tone="warning" message={`${KEYFRAME_LIMIT_MESSAGE} Delete one to add another.`} />
      )}
    </>
  );

  return (
    <>
      {!isShort && header}
      {hasSidePanel ? (
        <SidePanelLayout panel={panel}>
          {isShort && header}
          {player}
        </SidePanelLayout>
      ) : (
        <>
          {isPlayerPinned && player}
          {panel}
        </>
      )}
    </>
  );
}
