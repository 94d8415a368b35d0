import type { Microphone } from '@/services/adapters';

const SILENCE_DECIBELS = -160;

/** Voice processing would flatten the level that the aurora follows. */
function openStream(): Promise<MediaStream> {
  const audio = { autoGainControl: false, echoCancellation: false, noiseSuppression: false };
  return navigator.mediaDevices.getUserMedia({ audio });
}

function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function measureDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.max(10 * Math.log10(meanSquare), SILENCE_DECIBELS);
}

/** Meters through Web Audio, which writes no file. */
export function createBrowserMicrophone(): Microphone {
  let input: { stream: MediaStream; context: AudioContext; analyser: AnalyserNode } | null = null;

  return {
    async requestPermission() {
      try {
        closeStream(await openStream());
        return { granted: true, canAskAgain: true };
      } catch (error) {
        // `canAskAgain` stays true because a page cannot open the browser's settings.
        if (error instanceof DOMException && error.name === 'NotAllowedError') {
          return { granted: false, canAskAgain: true };
        }
        throw error;
      }
    },
    async start() {
      if (input) return;
      const stream = await openStream();
      const context = new AudioContext();
      input = { stream, context, analyser: context.createAnalyser() };
      context.createMediaStreamSource(stream).connect(input.analyser);
    },
    async stop() {
      if (!input) return;
      const { stream, context } = input;
      input = null;
      closeStream(stream);
      await context.close();
    },
    readDecibels: () => (input ? measureDecibels(input.analyser) : undefined),
    deleteRecordings: async () => undefined,
  };
}
