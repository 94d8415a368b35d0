import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AuroraView } from '@/features/aurora/components/aurora-view';
import { useAuroraAnimation, type AuroraAnimationOptions } from '@/features/aurora/hooks/use-aurora-animation';
import { useCompositionScene } from '@/features/canvas/hooks/use-composition-scene';
import { useCanvasSettings } from '@/features/canvas/stores/canvas-store';
import { useSequencePlayer } from '@/features/sequencer/hooks/use-sequence-player';
import type { PlayableSequence } from '@/features/sequencer/utils/resolve-sequence';
import { useSoundLevel } from '@/features/sound/hooks/use-sound-level';
import type { Size } from '@/utils/geometry';

/** Ambient runs for hours, so it draws half as often as the canvas. */
const MAX_FRAME_RATE = 30;

interface SourceProps {
  size: Size;
  options: Pick<AuroraAnimationOptions, 'isRunning' | 'maxFrameRate' | 'soundLevel'>;
}

function CanvasAurora({ size, options }: SourceProps): ReactElement {
  const { composition } = useCanvasSettings();
  const { frame, setPhase } = useAuroraAnimation({ ...options, scene: useCompositionScene(composition) });
  useEffect(() => setPhase(composition.phase), [composition.phase, setPhase]);
  return <AuroraView frame={frame} size={size} />;
}

function SequenceAurora({ size, options, sequence }: SourceProps & { sequence: PlayableSequence }): ReactElement {
  const { frame } = useSequencePlayer(sequence, options);
  return <AuroraView frame={frame} size={size} />;
}

interface AmbientAuroraProps {
  /** Null plays the canvas. */
  sequence: PlayableSequence | null;
  isRunning: boolean;
}

export function AmbientAurora({ sequence, isRunning }: AmbientAuroraProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const soundLevel = useSoundLevel(isRunning);
  const sourceProps = { size: { width, height }, options: { isRunning, soundLevel, maxFrameRate: MAX_FRAME_RATE } };
  return sequence ? <SequenceAurora sequence={sequence} {...sourceProps} /> : <CanvasAurora {...sourceProps} />;
}
