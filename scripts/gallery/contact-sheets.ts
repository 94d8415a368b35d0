import { createFrameState, type FrameState } from '@/features/aurora/utils/frame-state';
import { mixNumbers } from '@/features/aurora/utils/interpolation';
import { PHASE_PERIOD } from '@/features/aurora/utils/phase';
import { createRandomGenerator } from '@/features/aurora/utils/random';
import { blendScenes, createScene } from '@/features/aurora/utils/scene';
import {
  createRandomSceneParams,
  DEFAULT_SCENE_PARAMS,
  PARAMETER_RANGES,
  type SceneParams,
} from '@/features/aurora/utils/scene-params';
import { addPulse, advanceTouchState, moveDrag, releaseDrag } from '@/features/aurora/utils/touch-state';
import { BUILTIN_PALETTES, DEFAULT_PALETTE } from '@/features/palettes/utils/builtin-palettes';

import type { ContactSheet } from './contact-sheet-page';

const PHONE_CELL = { width: 300, height: 650 };
const DESKTOP_CELL = { width: 640, height: 360 };
const SHUFFLE_COUNT = 24;
const STRIP_LENGTH = 8;

export interface NamedPalette {
  name: string;
  colors: string[];
}

const UNUSUAL_PALETTES: NamedPalette[] = [
  { name: 'Two colors', colors: ['#30ff90', '#ff30c0'] },
  { name: 'Two warm colors', colors: ['#ffe040', '#ff9020'] },
  {
    name: 'Eight colors',
    colors: ['#ff4040', '#ff9f30', '#ffe840', '#50f060', '#20d8d0', '#3080ff', '#8050ff', '#f050d0'],
  },
  { name: 'Dark', colors: ['#06281a', '#04202c', '#0a0a30', '#200828'] },
  { name: 'Earth', colors: ['#c2a878', '#8a6a42', '#5c3a1e', '#4a5230', '#2a2018'] },
  { name: 'Pure blue', colors: ['#0000ff', '#000080'] },
  { name: 'Gray', colors: ['#cccccc', '#888888', '#444444'] },
  { name: 'Black', colors: ['#000000', '#000000'] },
];

function createFrame(overrides: Partial<SceneParams>, colors = DEFAULT_PALETTE.colors, phase = 0): FrameState {
  return createFrameState(createScene({ ...DEFAULT_SCENE_PARAMS, ...overrides }, colors), phase);
}

/** Calls `createCell` with a progress from 0 to 1. */
function createStrip(createCell: (progress: number) => FrameState): FrameState[] {
  return Array.from({ length: STRIP_LENGTH }, (_, index) => createCell(index / (STRIP_LENGTH - 1)));
}

function createPhoneSheet(name: string, description: string, frames: FrameState[]): ContactSheet {
  return { name, description, cellSize: PHONE_CELL, columnCount: Math.min(frames.length, STRIP_LENGTH), frames };
}

function createShuffleSheets(): ContactSheet[] {
  const getRandom = createRandomGenerator(1);
  const frames = Array.from({ length: SHUFFLE_COUNT }, (_, index) => {
    const palette = BUILTIN_PALETTES[index % BUILTIN_PALETTES.length];
    return createFrame(createRandomSceneParams(getRandom), palette?.colors, getRandom() * PHASE_PERIOD);
  });
  const description = `${SHUFFLE_COUNT} consecutive shuffles`;
  return [
    createPhoneSheet('shuffles-phone', description, frames),
    { name: 'shuffles-desktop', description, cellSize: DESKTOP_CELL, columnCount: 4, frames },
  ];
}

function createPaletteSheet(name: string, palettes: NamedPalette[]): ContactSheet {
  const frames = palettes.map(({ colors }) => createFrame({}, colors));
  return createPhoneSheet(name, palettes.map((palette) => palette.name).join(', '), frames);
}

function createParameterSheet(): ContactSheet {
  const frames = Object.entries(PARAMETER_RANGES).flatMap(([name, { min, max }]) =>
    createStrip((progress) => {
      const value = mixNumbers(min, max, progress);
      // A still shows the speed as the distance covered in 3 seconds.
      return createFrame({ [name]: value }, DEFAULT_PALETTE.colors, name === 'speed' ? 3 * value : 0);
    }),
  );
  return createPhoneSheet('parameters', `minimum to maximum of ${Object.keys(PARAMETER_RANGES).join(', ')}`, frames);
}

function createFilmstripSheet(): ContactSheet {
  const frame = createFrame({});
  const start = { x: -0.08, y: 0.55 };
  const drag = createStrip((progress) => {
    const distance = 0.18 * Math.min(progress / 0.4, 1);
    const held = moveDrag(moveDrag(frame.touch, start), { x: start.x + distance, y: start.y + 0.4 * distance });
    return { ...frame, touch: advanceTouchState(releaseDrag(held), 1.7 * Math.max(progress - 0.4, 0)) };
  });
  const pulse = createStrip((progress) => ({
    ...frame,
    touch: advanceTouchState(addPulse(frame.touch, { x: 0, y: 0.58 }), 0.06 + 1.2 * progress ** 1.5),
  }));
  const sound = createStrip((progress) => ({ ...frame, soundLevel: Math.sin(Math.PI * progress) ** 2 }));
  const nextScene = createFrame({ seed: DEFAULT_SCENE_PARAMS.seed + 1, bands: 4 }, BUILTIN_PALETTES[1]?.colors).scene;
  const blend = createStrip((progress) => createFrameState(blendScenes(frame.scene, nextScene, progress)));
  return createPhoneSheet('filmstrips', 'a drag, a pulse, a sound peak, a scene blend', [
    ...drag,
    ...pulse,
    ...sound,
    ...blend,
  ]);
}

export function createContactSheets(extraPalettes: NamedPalette[]): ContactSheet[] {
  return [
    ...createShuffleSheets(),
    createPaletteSheet('palettes-builtin', BUILTIN_PALETTES),
    createPaletteSheet('palettes-unusual', UNUSUAL_PALETTES),
    ...(extraPalettes.length > 0 ? [createPaletteSheet('palettes-extra', extraPalettes)] : []),
    createParameterSheet(),
    createFilmstripSheet(),
  ];
}
