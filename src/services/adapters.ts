import { createRequiredContext } from '@/utils/create-required-context';

/** Key-value storage. Values are JSON text, so that a value that does not parse can be left untouched. */
export interface Storage {
  get(key: string): Promise<string | null>;
  set(key: string, json: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/** Files under the document directory. Every path is relative to it and separated by `/`. */
export interface Files {
  /** Creates missing parent directories and replaces an existing file. Not atomic. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if the file is missing. */
  readBytes(path: string): Promise<Uint8Array>;
  /** Resolves to the byte length, or null if the file is missing. */
  getSize(path: string): Promise<number | null>;
  /** Resolves to milliseconds since the epoch, or null if the file is missing. */
  getModificationTime(path: string): Promise<number | null>;
  /** Moves one file and creates missing parent directories. Rejects if `destinationPath` exists. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  delete(path: string): Promise<void>;
  /** Resolves to the direct children; a missing directory has none. */
  list(directoryPath: string): Promise<DirectoryEntry[]>;
  /** Returns a URI for an image view or another adapter. It can change between launches: never store it. */
  getUri(path: string): string;
}

export interface Hasher {
  /** Resolves to the lowercase hexadecimal digest. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}

export type SharedFileType = 'png' | 'zip';

export interface Sharing {
  isAvailable(): Promise<boolean>;
  /** Opens the share sheet for a `Files` path. The receiver may read the file after the promise resolves. */
  shareFile(path: string, type: SharedFileType): Promise<void>;
}

export interface Permission {
  granted: boolean;
  canAskAgain: boolean;
}

export interface PhotoLibrary {
  requestAddPermission(): Promise<Permission>;
  /** Copies the image at a `Files` path into the user's photos. */
  addImage(path: string): Promise<void>;
}

export interface PhotoPicker {
  /**
   * Opens the system picker. Resolves to the chosen photo as a base64 PNG, upright and at most `maxDimension` pixels
   * wide and high, or to null if the user cancels. Rejects with `ImageDecodeError` if the photo does not decode.
   * Leaves no copy of the photo on disk.
   */
  pickPhoto(maxDimension: number): Promise<string | null>;
  /** Deletes the copies that a process killed during `pickPhoto` left behind. */
  deleteCopies(): Promise<void>;
}

/** Calls of `start` and `stop` must not overlap. */
export interface Microphone {
  requestPermission(): Promise<Permission>;
  /** Starts metering, which may record to a file. A repeated call discards that file and continues in a new one. */
  start(): Promise<void>;
  /** Stops metering and deletes the recording. Also cleans up after a rejected `start`. */
  stop(): Promise<void>;
  /** Returns the input level in dBFS, from −160 to 0, or undefined if there is no reading. */
  readDecibels(): number | undefined;
  /** Deletes the recordings that a process killed while metering left behind. */
  deleteRecordings(): Promise<void>;
}

export interface Haptics {
  playLightImpact(): void;
}

export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

/** Everything that touches the device. The entry point passes the implementations to `<App>`. */
export interface Adapters {
  storage: Storage;
  files: Files;
  hasher: Hasher;
  sharing: Sharing;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  microphone: Microphone;
  haptics: Haptics;
  keepAwake: KeepAwake;
}

export const [AdaptersProvider, useAdapters] = createRequiredContext<Adapters>('Adapters');
