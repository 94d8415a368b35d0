import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TabHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { EmptyState, LoadingState, StorageErrorState } from '@/components/ui/empty-state';
import { SkyIllustration } from '@/components/ui/sky-illustration';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useShowOnCanvas } from '@/features/canvas/hooks/use-show-on-canvas';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { MomentCard } from './moment-card';
import { MomentGrid } from './moment-grid';
import { useMomentStore } from '../stores/moment-store';
import type { Moment } from '../utils/moment';

const MIN_CELL_WIDTH = 160;
/** A whole cell has to fit between the header and the tab bar. */
const SHORT_WINDOW_MIN_CELL_WIDTH = 124;

export function MomentsScreen(): ReactElement {
  const navigation = useNavigation();
  const momentStore = useMomentStore();
  const { status, records: moments } = useStore(momentStore.state);
  const { isShort, tabBarInset } = useWindowLayout();
  const showOnCanvas = useShowOnCanvas();
  const restoreMoment = (moment: Moment): void => showOnCanvas(moment, `Restored “${moment.name}”`);
  const hasMoments = moments.length > 0;

  return (
    <Screen bottom={hasMoments ? 'edge' : 'tabBar'}>
      <TabHeader title="Moments">
        {hasMoments && (
          <Text variant="mono" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {`${moments.length} saved`}
          </Text>
        )}
      </TabHeader>
      {status === 'loading' && <LoadingState subject="Moments" />}
      {status === 'error' && <StorageErrorState subject="Moments" onRetry={momentStore.load} />}
      {status === 'ready' && !hasMoments && (
        <EmptyState
          illustration={<SkyIllustration icon={BookmarkPlus} />}
          title="Save a Moment from the canvas."
          description="A Moment keeps a sky you like, so you can return to it or play it in a sequence."
          action={{ label: 'Go to the canvas', onPress: () => navigation.navigate('Canvas') }}
        />
      )}
      {hasMoments && (
        <MomentGrid
          moments={moments}
          minCellWidth={isShort ? SHORT_WINDOW_MIN_CELL_WIDTH : MIN_CELL_WIDTH}
          bottomInset={tabBarInset}
          renderCell={(moment) => <MomentCard moment={moment} onPress={restoreMoment} />}
        />
      )}
    </Screen>
  );
}
