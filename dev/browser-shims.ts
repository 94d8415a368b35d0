import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

/** Supplies the React Native behaviour that react-native-web and Skia's web build lack. */
export function installBrowserShims(): void {
  // `BottomSheetTextInput` calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // react-native-web always reports a screen reader, which would keep the canvas controls from fading.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;

  // Skia's web view tags its canvas as Display P3 despite `colorSpace="srgb"`, which oversaturates the live picture.
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', { set: () => undefined });

  // Focusing a field of a sheet that is still off screen would scroll the sheet's container.
  const { focus } = HTMLInputElement.prototype;
  HTMLInputElement.prototype.focus = function focusWithoutScrolling() {
    focus.call(this, { preventScroll: true });
  };

  // Escape acts as Android's back button.
  const backListeners: (() => unknown)[] = [];
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: () => unknown) {
      backListeners.unshift(listener);
      return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
    },
  });
  document.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') backListeners.some((listener) => listener());
  });
}
