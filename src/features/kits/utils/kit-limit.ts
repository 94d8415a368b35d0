import { MAX_KIT_COUNT, type Kit } from './kit';

export const KIT_LIMIT_MESSAGE = 'Delete a kit to make room.';

/** Every record counts, including kits that cannot be read. */
export function isKitLimitReached(kits: readonly Kit[]): boolean {
  return kits.length >= MAX_KIT_COUNT;
}
