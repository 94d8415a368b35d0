import { AppState } from 'react-native';

/** Resolves once the app is not in the background, where iOS refuses GPU work, or once `signal` aborts. */
export async function waitForForeground(signal?: AbortSignal): Promise<void> {
  const shouldResume = (): boolean => AppState.currentState !== 'background' || signal?.aborted === true;
  if (shouldResume()) return;

  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', resolveIfReady);
    signal?.addEventListener('abort', resolveIfReady);

    function resolveIfReady(): void {
      if (!shouldResume()) return;
      subscription.remove();
      signal?.removeEventListener('abort', resolveIfReady);
      resolve();
    }
  });
}
