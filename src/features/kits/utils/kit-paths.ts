import { TEMP_DIRECTORY } from '@/services/temp-directory';

import type { Kit } from './kit';
import type { KitFormat } from './kit-formats';

export const KITS_DIRECTORY = 'kits';

export const MANIFEST_FILE_NAME = 'manifest.json';

/** Directories are named by id, so a kit's name never reaches a stored path. */
export function getKitDirectory(kitId: string): string {
  return `${KITS_DIRECTORY}/${kitId}`;
}

/** Holds a build's outputs until they are verified. */
export function getStagingDirectory(kitId: string): string {
  return `${TEMP_DIRECTORY}/${kitId}`;
}

export function getOutputFileName(format: KitFormat): string {
  return `${format}.png`;
}

export function getOutputPath(kitId: string, format: KitFormat): string {
  return `${getKitDirectory(kitId)}/${getOutputFileName(format)}`;
}

export function getOutputThumbnailPath(kitId: string, format: KitFormat): string {
  return `${getKitDirectory(kitId)}/${format}-thumbnail.jpg`;
}

export function getManifestPath(kitId: string): string {
  return `${getKitDirectory(kitId)}/${MANIFEST_FILE_NAME}`;
}

/** A rename writes the path that the record does not use, then switches the record to it. */
export function getManifestPaths(kitId: string): [string, string] {
  return [getManifestPath(kitId), `${getKitDirectory(kitId)}/manifest-renamed.json`];
}

export function getUnusedManifestPath({ id, manifestPath }: Pick<Kit, 'id' | 'manifestPath'>): string {
  const [firstPath, secondPath] = getManifestPaths(id);
  return manifestPath === firstPath ? secondPath : firstPath;
}
