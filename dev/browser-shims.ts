import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

/** Supplies the React Native behaviour that react-native-web lacks. */
export function installBrowserShims(): void {
  // `BottomSheetTextInput` calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // react-native-web always reports a screen reader, which would keep the canvas controls from fading.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;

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
