/** An image file is corrupt, or has a format that the platform does not decode. */
export class ImageDecodeError extends Error {
  override name = 'ImageDecodeError';

  constructor(cause?: unknown) {
    super('The image does not decode.', { cause });
  }
}
