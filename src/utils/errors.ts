/** An error whose `message` is written for the user and is shown verbatim. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}

/** Writes a handled error to the local console. Nothing leaves the device. */
export function logHandledError(error: unknown): void {
  console.info('Handled error:', error);
}
