import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SidePanelLayout } from '@/components/layout/side-panel-layout';
import { sizes } from '@/constants/design-tokens';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';

/** The height of `details` that shows below the summary, as a sign that the page scrolls, if there is room. */
const VISIBLE_DETAILS_HEIGHT = sizes.primaryButton;

type KitDetailLayoutProps = Record<'pictures' | 'summary' | 'details' | 'actions', ReactNode>;

export function KitDetailLayout({ pictures, summary, details, actions }: KitDetailLayoutProps): ReactElement {
  const { isNarrow, isLandscape } = useWindowLayout();
  const [viewportSize, handleLayout] = useMeasuredSize();

  if (isLandscape) {
    const panel = (
      <>
        <ScrollView contentContainerClassName="gap-3" alwaysBounceVertical={false}>
          {summary}
          {details}
        </ScrollView>
        {actions}
      </>
    );
    return <SidePanelLayout panel={panel}>{pictures}</SidePanelLayout>;
  }

  return (
    <>
      <ScrollView onLayout={handleLayout} contentContainerClassName="gap-3" alwaysBounceVertical={false}>
        <View
          className="gap-3"
          style={{ minHeight: viewportSize ? viewportSize.height - (isNarrow ? 0 : VISIBLE_DETAILS_HEIGHT) : 0 }}
        >
          {pictures}
          {summary}
        </View>
        {details}
      </ScrollView>
      {actions}
    </>
  );
}
