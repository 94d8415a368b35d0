import { setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceMicrophone } from '@/services/device/microphone';

const RECORDING_DIRECTORY = new Directory(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');

const mockRecorders: ReturnType<typeof mockCreateRecorder>[] = [];
const mockPrepareRecorder = jest.fn(async (): Promise<void> => writeRecording(`recording-${mockRecorders.length}`));

function writeRecording(name: string) {
  RECORDING_DIRECTORY.create({ intermediates: true, idempotent: true });
  new File(RECORDING_DIRECTORY, name).write('audio');
}

function listRecordings() {
  return RECORDING_DIRECTORY.exists ? RECORDING_DIRECTORY.list().map(({ name }) => name) : [];
}

function mockCreateRecorder(options: object) {
  const recorder = {
    options,
    isRecording: false,
    prepareToRecordAsync: mockPrepareRecorder,
    record: () => void (recorder.isRecording = true),
    stop: jest.fn(async (): Promise<void> => void (recorder.isRecording = false)),
    release: jest.fn(),
    getStatus: () => ({ metering: -32 }),
  };
  return recorder;
}

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => undefined),
  AudioModule: {
    AudioRecorder: jest.fn((options: object) => {
      mockRecorders.push(mockCreateRecorder(options));
      return mockRecorders.at(-1);
    }),
  },
}));

afterEach(async () => {
  await deviceMicrophone.stop();
  mockRecorders.length = 0;
});

test('reads the level only between start and stop', async () => {
  await deviceMicrophone.start();
  expect(deviceMicrophone.readDecibels()).toBe(-32);
  await deviceMicrophone.stop();
  expect(deviceMicrophone.readDecibels()).toBeUndefined();
});

test('passes metering and the options of this platform at the top level', async () => {
  await deviceMicrophone.start();
  const outputFormat = Platform.OS === 'ios' ? 'aac ' : '3gp';
  expect(mockRecorders[0].options).toMatchObject({ isMeteringEnabled: true, outputFormat });
});

test('sets a mixing audio mode around a recording on iOS, and no mode on Android', async () => {
  const mixingMode = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };
  const iosCalls = [true, false].map((allowsRecording) => [{ ...mixingMode, allowsRecording }]);
  jest.mocked(setAudioModeAsync).mockClear();
  await deviceMicrophone.start();
  await deviceMicrophone.stop();
  expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual(Platform.OS === 'ios' ? iosCalls : []);
});

test('stop deletes the recording', async () => {
  await deviceMicrophone.start();
  await deviceMicrophone.stop();
  expect(listRecordings()).toEqual([]);
});

test('a repeated start releases the previous recorder and deletes its recording', async () => {
  await deviceMicrophone.start();
  await deviceMicrophone.start();
  expect(mockRecorders[0].release).toHaveBeenCalledTimes(1);
  expect(listRecordings()).toEqual(['recording-2']);
});

test('a recorder that fails to stop is still released and its recording deleted', async () => {
  await deviceMicrophone.start();
  mockRecorders[0].stop.mockRejectedValue(new Error('Permission revoked.'));
  await expect(deviceMicrophone.stop()).rejects.toThrow('Permission revoked.');
  expect(mockRecorders[0].release).toHaveBeenCalledTimes(1);
  expect(listRecordings()).toEqual([]);
});

test('stop releases a recorder that failed to prepare', async () => {
  mockPrepareRecorder.mockRejectedValueOnce(new Error('Microphone in use.'));
  await expect(deviceMicrophone.start()).rejects.toThrow('Microphone in use.');
  await deviceMicrophone.stop();
  expect(mockRecorders[0].release).toHaveBeenCalledTimes(1);
});

test('deleteRecordings removes what a killed process left', async () => {
  writeRecording('recording-old');
  await deviceMicrophone.deleteRecordings();
  expect(listRecordings()).toEqual([]);
});
