import type { Size } from '@/utils/geometry';

export const KIT_FORMATS = ['phone', 'square', 'desktop'] as const;

export type KitFormat = (typeof KIT_FORMATS)[number];

export const FORMAT_SIZES: Record<KitFormat, Size> = {
  phone: { width: 1440, height: 2560 },
  square: { width: 2048, height: 2048 },
  desktop: { width: 2560, height: 1440 },
};

export const FORMAT_LABELS: Record<KitFormat, string> = { phone: 'Phone', square: 'Square', desktop: 'Desktop' };

export function getAspectRatio(format: KitFormat): number {
  return FORMAT_SIZES[format].width / FORMAT_SIZES[format].height;
}
