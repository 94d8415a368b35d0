/** "412 kB" or "3.9 MB", in the decimal units that the system's file views use. */
export function formatByteSize(byteCount: number): string {
  const kilobytes = Math.max(Math.round(byteCount / 1000), 1);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
