import { AppState } from 'react-native';

/** Resolves once the app is not in the background, where iOS refuses GPU work, or once `signal` aborts. */
export async function waitForForeground(signal?: AbortSignal): Promise<void> {
  const isWaitOver = (): boolean => AppState.currentState !== 'background' || signal?.aborted === true;
  if (isWaitOver()) return;

  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', resolveIfOver);
    signal?.addEventListener('abort', resolveIfOver);

    function resolveIfOver(): void {
      if (!isWaitOver()) return;
      subscription.remove();
      signal?.removeEventListener('abort', resolveIfOver);
      resolve();
    }
  });
}
