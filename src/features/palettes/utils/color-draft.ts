import { converter, formatHex } from 'culori';

import { MAX_COLOR_COUNT, MIN_COLOR_COUNT } from './palette';
import { parseHexColor } from './parse-hex-color';

const HUE_STEP_DEGREES = 40;
/** A grey or dark color has no visible hue to rotate, so an added color has at least this saturation and value. */
const MIN_ADDED_INTENSITY = 0.6;

const convertToHsv = converter('hsv');

/** The colors in the editor. */
export interface ColorDraft {
  colors: string[];
  selectedIndex: number;
  /** The text of the hex field. While it is invalid, the selected color keeps its last valid value. */
  hexText: string;
  /** A new object whenever the picker must move. A drag leaves it unchanged, so the thumb never follows a stale echo. */
  pickerTarget: { color: string };
}

export type ColorDraftAction =
  | { type: 'select'; index: number }
  | { type: 'pick'; color: string }
  | { type: 'typeHex'; text: string }
  | { type: 'move'; offset: -1 | 1 }
  | { type: 'add' }
  | { type: 'remove' };

export function createColorDraft(colors: string[], selectedIndex = 0): ColorDraft {
  const color = colors[selectedIndex];
  if (color === undefined) throw new RangeError(`selectedIndex ${selectedIndex} is outside ${colors.length} colors.`);
  return { colors, selectedIndex, hexText: color.toUpperCase(), pickerTarget: { color } };
}

export function isHexTextValid({ hexText }: ColorDraft): boolean {
  return parseHexColor(hexText) !== null;
}

function createAdjacentColor(color: string): string {
  const { h = 0, s = 0, v = 0 } = convertToHsv(color) ?? {};
  const [saturation, value] = [Math.max(s, MIN_ADDED_INTENSITY), Math.max(v, MIN_ADDED_INTENSITY)];
  return formatHex({ mode: 'hsv', h: h + HUE_STEP_DEGREES, s: saturation, v: value });
}

/** An action that would leave the limits of a palette returns `draft` unchanged. */
export function reduceColorDraft(draft: ColorDraft, action: ColorDraftAction): ColorDraft {
  const { colors, selectedIndex } = draft;
  const selectedColor = colors[selectedIndex] ?? '';
  const otherColors = colors.filter((_, index) => index !== selectedIndex);
  const insertColor = (source: string[], index: number, color: string): ColorDraft =>
    createColorDraft([...source.slice(0, index), color, ...source.slice(index)], index);

  switch (action.type) {
    case 'select':
      return createColorDraft(colors, action.index);
    case 'pick':
      return { ...insertColor(otherColors, selectedIndex, action.color), pickerTarget: draft.pickerTarget };
    case 'typeHex': {
      const color = parseHexColor(action.text);
      return { ...(color ? insertColor(otherColors, selectedIndex, color) : draft), hexText: action.text };
    }
    case 'move': {
      const index = selectedIndex + action.offset;
      return index < 0 || index >= colors.length ? draft : insertColor(otherColors, index, selectedColor);
    }
    case 'add':
      if (colors.length === MAX_COLOR_COUNT) return draft;
      return insertColor(colors, selectedIndex + 1, createAdjacentColor(selectedColor));
    case 'remove':
      if (colors.length === MIN_COLOR_COUNT) return draft;
      return createColorDraft(otherColors, Math.min(selectedIndex, otherColors.length - 1));
  }
}
