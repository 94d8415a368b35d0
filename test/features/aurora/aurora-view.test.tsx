import { render, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';

import { AuroraView } from '@/features/aurora/components/aurora-view';
import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import { createFrameState } from '@/features/aurora/utils/frame-state';
import { createScene } from '@/features/aurora/utils/scene';
import { DEFAULT_SCENE_PARAMS } from '@/features/aurora/utils/scene-params';

const frame = createFrameState(createScene(DEFAULT_SCENE_PARAMS, ['#7dffb0', '#7a4dff']));

it('fills the given size', () => {
  render(<AuroraView frame={makeMutable(frame)} size={{ width: 30, height: 60 }} />);
  expect(screen.getByTestId('aurora-view')).toHaveStyle({ width: 30, height: 60 });
});

it('renders an image of outputSize', () => {
  const image = renderFrameImage(frame, { width: 1030, height: 8 });
  expect([image.width(), image.height()]).toEqual([1030, 8]);
});
