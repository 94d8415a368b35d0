import type { Palette } from './palette';

function createBuiltinPalette(id: string, name: string, colors: string[]): Palette {
  return { id, name, colors, source: 'builtin', createdAt: new Date(0).toISOString() };
}

export const DEFAULT_PALETTE = createBuiltinPalette('boreal', 'Boreal', [
  '#7dffb0',
  '#19e6a0',
  '#1aa6c4',
  '#7a4dff',
  '#e04fb8',
]);

/** Stored compositions refer to these ids, so an id never changes. */
export const BUILTIN_PALETTES: Palette[] = [
  DEFAULT_PALETTE,
  createBuiltinPalette('dusk', 'Dusk', ['#ffd08a', '#ff8a5c', '#f0508c', '#9a4de0', '#4a4fe0']),
  createBuiltinPalette('glacier', 'Glacier', ['#c8fbff', '#5fe0ff', '#2f95ff', '#5560f5', '#9a6bff']),
  createBuiltinPalette('orchid', 'Orchid', ['#ffc4ec', '#ff62c0', '#b653ff', '#5f62ff', '#22b8e0']),
  createBuiltinPalette('ember', 'Ember', ['#fff0a8', '#ffb03d', '#ff6238', '#d92a5a', '#7a2a9a']),
  createBuiltinPalette('lagoon', 'Lagoon', ['#e8ffb0', '#6ff0b0', '#14c8c8', '#1c80e0', '#3a48c0']),
  createBuiltinPalette('solar-storm', 'Solar storm', ['#d8ffb0', '#5cf07a', '#20c878', '#c83c78', '#e0244c']),
  createBuiltinPalette('amethyst', 'Amethyst', ['#ead9ff', '#b388ff', '#7c4dff', '#4a48e8', '#e04fd0']),
  createBuiltinPalette('rose', 'Rose', ['#ffe0d0', '#ff7a9a', '#ff3d7f', '#c02aa0', '#6a35e0']),
  createBuiltinPalette('jade', 'Jade', ['#e2ff9a', '#7cf56a', '#14d480', '#0aa898', '#1670c0']),
  createBuiltinPalette('neon', 'Neon', ['#7afcff', '#18d0ff', '#8a5cff', '#ff3fd0', '#ff4f7b']),
  createBuiltinPalette('moonlight', 'Moonlight', ['#ffffff', '#cfe2ff', '#8fb0f0', '#6a76d0']),
];
