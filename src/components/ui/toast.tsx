import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { durations, sizes, SPACING_UNIT } from '@/constants/design-tokens';
import { useAccessibilitySettings } from '@/hooks/use-accessibility-settings';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getUserMessage, logHandledError } from '@/utils/errors';

import { Icon } from './icon';
import { MessageWithAction } from './message-with-action';
import { Text } from './text';
import { TextButton, type LabeledAction } from './text-button';

const VISIBILITY_TIME_MS = 5000;
const SCREEN_READER_VISIBILITY_TIME_MS = 15_000;

let isLatestToastContextual = false;

function presentToast(type: 'success' | 'error', message: string, action?: LabeledAction): void {
  isLatestToastContextual = type === 'error' || action !== undefined;
  Toast.show({ type, text1: message, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Hides an error or a toast with an action, which would mislead or interrupt in the view that is opening. */
export function hideContextualToast(): void {
  if (isLatestToastContextual) Toast.hide();
}

export function showConfirmation(message: string, action?: LabeledAction): void {
  presentToast('success', message, action);
}

export function showError(message: string, action?: LabeledAction): void {
  presentToast('error', message, action);
}

/** Shows the message of a `UserFacingError`, or `fallbackMessage` for any other error. */
export function showFailure(error: unknown, fallbackMessage: string): void {
  logHandledError(error);
  showError(getUserMessage(error, fallbackMessage));
}

function ToastContent({
  type,
  text1: message,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: LabeledAction }>): ReactElement | null {
  if (!message) return null;
  const isError = type === 'error';
  const actionButton = action && (
    <TextButton
      label={action.label}
      color={isError ? 'warning' : 'success'}
      onPress={() => {
        hide();
        action.onPress();
      }}
    />
  );

  // The library keeps a dismissed toast mounted off screen.
  return (
    <View
      aria-hidden={!isVisible}
      className="mx-5 min-h-touch-target max-w-floating-bar flex-row items-center gap-2.5 rounded-sheet border border-outline bg-surface-raised px-4"
    >
      <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'success'} />
      <MessageWithAction action={actionButton}>
        <Text role={isError ? 'alert' : 'status'} variant="label" className="shrink py-2.5">
          {message}
        </Text>
      </MessageWithAction>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastContent {...params} />,
  error: (params) => <ToastContent {...params} />,
};

/** Shows toasts below the row of header buttons, so that they cover no primary action. */
export function ToastHost(): ReactElement {
  const { padding } = useWindowLayout();
  const { isScreenReaderEnabled, isMotionReduced } = useAccessibilitySettings();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={padding.top + sizes.touchTarget + 3 * SPACING_UNIT}
      visibilityTime={isScreenReaderEnabled ? SCREEN_READER_VISIBILITY_TIME_MS : VISIBILITY_TIME_MS}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durations.standard }}
    />
  );
}
