import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import type { Composition } from '@/features/canvas/utils/composition';

import { useSaveMoment } from '../hooks/use-save-moment';

export function SaveMomentButton({ getComposition }: { getComposition: () => Composition }): ReactElement {
  const saveMoment = useSaveMoment();
  return (
    <IconButton label="Save Moment" icon={BookmarkPlus} size="large" onPress={() => saveMoment(getComposition())} />
  );
}
