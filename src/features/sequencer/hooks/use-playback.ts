import { useCallback, useMemo, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { usePlayheadStore, type PlayheadStore } from './use-playhead-store';
import { useSequencePlayer, type SequencePlayer } from './use-sequence-player';
import type { PlayableSequence } from '../utils/resolve-sequence';

export interface Playback {
  player: SequencePlayer;
  playheadStore: PlayheadStore;
  isPlaying: boolean;
  /** Play at the end of the sequence starts it again. */
  togglePlayback: () => void;
}

/** The Sequencer's transport. It starts paused, and its clock stops while the preview is not visible. */
export function usePlayback(sequence: PlayableSequence, isPreviewVisible: boolean): Playback {
  const [isPlaying, setIsPlaying] = useState(false);
  const stopPlayback = useCallback(() => setIsPlaying(false), []);
  const player = useSequencePlayer(sequence, { isRunning: isPlaying && isPreviewVisible, onEnd: stopPlayback });
  const playheadStore = usePlayheadStore(player);

  return useMemo(() => {
    const { timeline, timeSec, seekToTime } = player;

    function togglePlayback(): void {
      if (!isPlaying) {
        scheduleOnUI(() => {
          'worklet';
          if (timeSec.get() >= timeline.get().durationSec) seekToTime(0);
        });
      }
      setIsPlaying(!isPlaying);
    }

    return { player, playheadStore, isPlaying, togglePlayback };
  }, [isPlaying, player, playheadStore]);
}
