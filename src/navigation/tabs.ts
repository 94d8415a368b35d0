import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { RouteParams } from '@/constants/routes';

export const TABS: { routeName: keyof RouteParams; icon: LucideIcon }[] = [
  { routeName: 'Canvas', icon: Sparkles },
  { routeName: 'Lab', icon: SlidersHorizontal },
  { routeName: 'Moments', icon: Bookmark },
  { routeName: 'Sequencer', icon: Film },
  { routeName: 'Library', icon: Images },
];

export function hasTabButton(routeName: string | undefined): boolean {
  return TABS.some((tab) => tab.routeName === routeName);
}
