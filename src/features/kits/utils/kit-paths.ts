import type { KitFormat } from './kit-formats';

export const KITS_DIRECTORY = 'kits';

export const MANIFEST_FILE_NAME = 'manifest.json';

/** Directories are named by id, so a kit's name never reaches a stored path. */
export function getKitDirectory(kitId: string): string {
  return `${KITS_DIRECTORY}/${kitId}`;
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
