import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/switch-row';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';

import type { Playback } from '../hooks/use-playback';
import type { PlayheadStore } from '../hooks/use-playhead-store';
import { formatClockTime } from '../utils/duration-text';
import type { PlayableSequence } from '../utils/resolve-sequence';

function TimeReadout({ store, durationSec }: { store: PlayheadStore; durationSec: number }): ReactElement {
  const wholeSec = useStore(store, (playhead) => playhead.wholeSec);
  // The timeline announces the same values.
  return (
    <Text aria-hidden variant="mono" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="flex-1">
      {formatClockTime(wholeSec)}
      <Text variant="mono" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {` / ${formatClockTime(durationSec)}`}
      </Text>
    </Text>
  );
}

interface TransportBarProps {
  sequence: PlayableSequence;
  playback: Playback;
  onLoopChange: (loop: boolean) => void;
}

export function TransportBar({ sequence, playback, onLoopChange }: TransportBarProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        aria-label={playback.isPlaying ? 'Pause' : 'Play'}
        onPress={playback.togglePlayback}
        className="h-touch-target w-touch-target items-center justify-center rounded-full bg-primary active:opacity-pressed"
      >
        <Icon icon={playback.isPlaying ? Pause : Play} color="onPrimary" />
      </Pressable>
      <TimeReadout store={playback.playheadStore} durationSec={sequence.durationSec} />
      <SwitchRow label="Loop" isOn={sequence.loop} onChange={onLoopChange} />
    </View>
  );
}
