import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams, type SortableGridRenderItem } from 'react-native-sortables';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/design-tokens';
import { useAdapters } from '@/services/adapters';

import { KeyframeRow, MIN_ROW_HEIGHT } from './keyframe-row';
import type { KeyframeActions } from '../hooks/use-keyframe-actions';
import type { Playback } from '../hooks/use-playback';
import type { ResolvedKeyframe } from '../utils/resolve-sequence';

/** The sortable grid has no virtualization, so rows are mounted in pages as the viewport nears the last one. */
const PAGE_ROW_COUNT = 6;
const SCROLL_EVENT_INTERVAL_MS = 50;

interface KeyframeListProps {
  keyframes: ResolvedKeyframe[];
  playback: Playback;
  actions: KeyframeActions;
  /** Scrolls with the rows. */
  header?: ReactNode;
}

/** As tall as its rows; scrolls when its parent is lower. */
export function KeyframeList({ keyframes, playback, actions, header }: KeyframeListProps): ReactElement {
  const { haptics } = useAdapters();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const isDraggingRef = useRef(false);
  const [mountedRowCount, setMountedRowCount] = useState(PAGE_ROW_COUNT);
  // The grid keeps a dragged order until it is mounted again, so this is its key.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const mountedKeyframes = useMemo(() => keyframes.slice(0, mountedRowCount), [keyframes, mountedRowCount]);
  const keyframeCount = keyframes.length;

  function mountRowsAbove(viewportBottom: number): void {
    // New data would reset the order under the finger.
    if (isDraggingRef.current) return;
    const pageCount = Math.round(viewportBottom / MIN_ROW_HEIGHT / PAGE_ROW_COUNT) + 1;
    setMountedRowCount((rowCount) => Math.max(rowCount, pageCount * PAGE_ROW_COUNT));
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    mountRowsAbove(nativeEvent.contentOffset.y + nativeEvent.layoutMeasurement.height);
  }

  function handleDragStart(): void {
    isDraggingRef.current = true;
    haptics.playLightImpact();
  }

  async function handleDragEnd({ fromIndex, toIndex }: SortableGridDragEndParams<ResolvedKeyframe>): Promise<void> {
    isDraggingRef.current = false;
    const keyframe = keyframes[fromIndex];
    if (!keyframe || fromIndex === toIndex) return;
    if (!(await actions.moveKeyframe(keyframe, toIndex))) setFailedMoveCount((count) => count + 1);
  }

  const renderRow = useCallback<SortableGridRenderItem<ResolvedKeyframe>>(
    ({ item, index }) => (
      <KeyframeRow keyframe={item} index={index} keyframeCount={keyframeCount} playback={playback} actions={actions} />
    ),
    [actions, keyframeCount, playback],
  );

  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="keyframe-list"
      alwaysBounceVertical={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
      onLayout={({ nativeEvent }) => mountRowsAbove(nativeEvent.layout.height)}
      style={{ flexGrow: 0, borderRadius: radii.card }}
    >
      {header}
      <Card className="py-1">
        <Sortable.Grid
          key={failedMoveCount}
          data={mountedKeyframes}
          renderItem={renderRow}
          scrollableRef={scrollRef}
          customHandle
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          overDrag="vertical"
          activeItemScale={1}
          itemEntering={null}
          itemExiting={null}
          onDragStart={handleDragStart}
          onDragEnd={(params) => void handleDragEnd(params)}
        />
        {keyframeCount === 1 && (
          <Text variant="caption" color="textSecondary" className="px-4 pb-3">
            Add a second keyframe and the sky will flow from one to the other.
          </Text>
        )}
      </Card>
    </Animated.ScrollView>
  );
}
