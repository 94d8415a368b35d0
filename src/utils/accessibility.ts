import { Platform, type AccessibilityActionEvent, type ViewProps } from 'react-native';

/** React Native has no iOS trait for `tab`, so VoiceOver would read one as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Returns the props that make a view one slider for screen readers. `onAdjust` receives 1 or −1 per swipe. */
export function createAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (direction: number) => void,
): ViewProps {
  return {
    accessible: true,
    // `role="slider"` has no iOS trait.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
