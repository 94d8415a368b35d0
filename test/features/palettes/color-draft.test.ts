import { array, assert, constantFrom, property } from 'fast-check';

import { createColorDraft, reduceColorDraft, type ColorDraftAction } from '@/features/palettes/utils/color-draft';
import { colorsSchema } from '@/features/palettes/utils/palette';
import { parseHexColor } from '@/features/palettes/utils/parse-hex-color';

const DRAFT = createColorDraft(['#ff0000', '#00ff00', '#0000ff'], 1);

describe('parseHexColor', () => {
  test.each([
    ['#3FA', '#33ffaa'],
    ['3fa', '#33ffaa'],
    ['  #12AbEf ', '#12abef'],
    ['12abef', '#12abef'],
  ])('reads "%s"', (text, expectedColor) => {
    expect(parseHexColor(text)).toBe(expectedColor);
  });

  test.each(['', '#', '#12', '#1234', '#12345', '#12345678', '##123', '#ggg', 'red', '12 345'])(
    'rejects "%s"',
    (text) => {
      expect(parseHexColor(text)).toBeNull();
    },
  );
});

describe('reduceColorDraft', () => {
  test('valid hex text replaces the selected color and moves the picker', () => {
    expect(reduceColorDraft(DRAFT, { type: 'typeHex', text: 'abc' })).toMatchObject({
      colors: ['#ff0000', '#aabbcc', '#0000ff'],
      hexText: 'abc',
      pickerTarget: { color: '#aabbcc' },
    });
  });

  test('invalid hex text keeps the colors', () => {
    expect(reduceColorDraft(DRAFT, { type: 'typeHex', text: '#ab' })).toEqual({ ...DRAFT, hexText: '#ab' });
  });

  test('a picked color updates the hex text without moving the picker', () => {
    const draft = reduceColorDraft(DRAFT, { type: 'pick', color: '#12abef' });
    expect(draft).toMatchObject({ colors: ['#ff0000', '#12abef', '#0000ff'], hexText: '#12ABEF' });
    expect(draft.pickerTarget).toBe(DRAFT.pickerTarget);
  });

  test('the selection follows a moved color', () => {
    const draft = reduceColorDraft(DRAFT, { type: 'move', offset: -1 });
    expect(draft).toMatchObject({ colors: ['#00ff00', '#ff0000', '#0000ff'], selectedIndex: 0 });
  });

  test('an added color is new, follows the selected one and is selected', () => {
    const { colors, selectedIndex } = reduceColorDraft(DRAFT, { type: 'add' });
    expect(selectedIndex).toBe(2);
    expect(colors.filter((color) => !DRAFT.colors.includes(color))).toEqual([colors[2]]);
  });

  test('removing deletes the selected color', () => {
    expect(reduceColorDraft(DRAFT, { type: 'remove' }).colors).toEqual(['#ff0000', '#0000ff']);
  });

  test('any sequence of actions leaves 2–8 valid colors and a selection among them', () => {
    const action = constantFrom<ColorDraftAction[]>(
      { type: 'add' },
      { type: 'add' },
      { type: 'remove' },
      { type: 'move', offset: -1 },
      { type: 'move', offset: 1 },
      { type: 'typeHex', text: 'x' },
      { type: 'typeHex', text: '000' },
    );
    assert(
      property(array(action, { maxLength: 60, size: 'max' }), (actions) => {
        const { colors, selectedIndex } = actions.reduce(reduceColorDraft, DRAFT);
        expect(colorsSchema.safeParse(colors).success).toBe(true);
        expect(colors[selectedIndex]).toBeDefined();
      }),
    );
  });
});
