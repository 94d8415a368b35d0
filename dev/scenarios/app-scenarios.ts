import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import type { Scenario } from './scenario';
import { createFailedReadScenario } from './storage-faults';

const LARGE_FONT_SCALE = 2;

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** react-native-web has no font scale, so this applies one as a phone does, up to `maxFontSizeMultiplier`. */
function scaleFonts(component: ForwardRefComponent): void {
  const { render } = component;
  component.render = (props, ref) => {
    if (props.allowFontScaling === false) return render(props, ref);
    const scale = Math.min(props.maxFontSizeMultiplier ?? LARGE_FONT_SCALE, LARGE_FONT_SCALE);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

export const APP_SCENARIOS: Record<string, Scenario> = {
  async 'large-text'(adapters) {
    for (const component of [Text, TextInput]) scaleFonts(component as unknown as ForwardRefComponent);
    const { get: getDimensions } = Dimensions;
    Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale: LARGE_FONT_SCALE });
    return adapters;
  },

  'canvas-read-failure': createFailedReadScenario('canvas'),

  async 'corrupt-storage'(adapters) {
    await adapters.storage.set('polarglow.moments.0', '{"schemaVersion":1,"rec');
    await adapters.storage.remove('polarglow.moments.1');
    return adapters;
  },

  /** Every list of thumbnails throws while it renders. */
  async 'render-error'(adapters) {
    function getUri(path: string): never {
      throw new Error(`Scenario render-error: no URI for ${path}.`);
    }
    return { ...adapters, files: { ...adapters.files, getUri } };
  },
};
