import { formatHex } from 'culori';

const HEX_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;

/** Accepts `RGB` or `RRGGBB` in either case, with or without `#` and surrounding spaces. Returns `#rrggbb` or null. */
export function parseHexColor(text: string): string | null {
  const digits = HEX_PATTERN.exec(text.trim())?.[1];
  return digits === undefined ? null : (formatHex(`#${digits}`) ?? null);
}
