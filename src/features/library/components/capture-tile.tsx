import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { useCaptureStore } from '@/features/captures/stores/capture-store';
import { getCaptureThumbnailPath, type Capture } from '@/features/captures/utils/capture';
import { getCaptureStatus } from '@/features/captures/utils/capture-status';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { isDamaged, UNREADABLE_LABEL } from '@/services/file-status';
import { formatDayAndTime } from '@/utils/format';

const BADGES = {
  changed: { label: 'Files changed', color: 'warning', backgroundClass: 'bg-warning-surface' },
  unreadable: { label: UNREADABLE_LABEL, color: 'danger', backgroundClass: 'bg-danger-surface' },
} as const;

interface CaptureTileProps {
  capture: Capture;
  onOpen: (captureId: string) => void;
}

export const CaptureTile = memo(function CaptureTile({ capture, onOpen }: CaptureTileProps): ReactElement {
  const { isShort } = useWindowLayout();
  const status = useStore(useCaptureStore().checkResults, (results) => getCaptureStatus(capture, results));
  const badge = isDamaged(status) ? BADGES[status] : null;
  const label = `Open capture, ${formatDayAndTime(capture.createdAt)}`;

  return (
    <Pressable
      role="button"
      aria-label={badge ? `${label}, ${badge.label}` : label}
      onPress={() => onOpen(capture.id)}
      className="items-center justify-end overflow-hidden rounded-field bg-surface p-1.5 active:opacity-pressed"
      style={{ aspectRatio: isShort ? 1 : 2 / 3 }}
    >
      <Thumbnail path={getCaptureThumbnailPath(capture.id)} status={status} />
      {badge && (
        <View className={`rounded-thumbnail px-2 py-1 ${badge.backgroundClass}`}>
          <Text variant="tab" color={badge.color} maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="text-center">
            {badge.label}
          </Text>
        </View>
      )}
    </Pressable>
  );
});
