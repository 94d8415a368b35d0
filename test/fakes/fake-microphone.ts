export function createFakeMicrophone() {
  const microphone = {
    isMetering: false,
    /** The reading while `isMetering` is true. Tests set it directly. */
    decibels: -60 as number | undefined,
    requestPermission: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    start: jest.fn(async (): Promise<void> => {
      microphone.isMetering = true;
    }),
    stop: jest.fn(async (): Promise<void> => {
      microphone.isMetering = false;
    }),
    readDecibels: (): number | undefined => (microphone.isMetering ? microphone.decibels : undefined),
    deleteRecordings: jest.fn(async () => undefined),
  };
  return microphone;
}
