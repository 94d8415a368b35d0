import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { Microphone } from '../adapters';
import { deleteCacheDirectories } from './delete-cache-directories';

/** expo-audio records into the first on iOS and the second on Android, and never deletes a recording. */
const RECORDING_DIRECTORY_NAMES = ['ExpoAudio', 'Audio'];

const { ios, android, web: _web, ...commonOptions } = RecordingPresets.LOW_QUALITY;
/** Unlike `useAudioRecorder`, the constructor takes the platform's options at the top level. */
const RECORDER_OPTIONS = { ...commonOptions, ...(Platform.OS === 'ios' ? ios : android), isMeteringEnabled: true };

/**
 * Keeps the user's music playing on iOS, where an audio stream, which would need no file, cannot mix with other apps.
 * Android's recorder needs no mode, and setting one there switches the speakerphone on.
 */
async function setRecordingMode(allowsRecording: boolean): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

let activeRecorder: AudioRecorder | null = null;

async function discardRecorder(): Promise<void> {
  const recorder = activeRecorder;
  // A released recorder throws on access, so `readDecibels` must lose it first.
  activeRecorder = null;
  try {
    await recorder?.stop();
  } finally {
    recorder?.release();
    deleteCacheDirectories(RECORDING_DIRECTORY_NAMES);
  }
}

export const deviceMicrophone: Microphone = {
  requestPermission: requestRecordingPermissionsAsync,
  async start() {
    await discardRecorder();
    await setRecordingMode(true);
    // eslint-disable-next-line import/namespace -- the rule cannot see the members of a native module
    activeRecorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
    await activeRecorder.prepareToRecordAsync();
    activeRecorder.record();
  },
  async stop() {
    try {
      await discardRecorder();
    } finally {
      await setRecordingMode(false);
    }
  },
  readDecibels: () => (activeRecorder?.isRecording ? activeRecorder.getStatus().metering : undefined),
  deleteRecordings: async () => deleteCacheDirectories(RECORDING_DIRECTORY_NAMES),
};
