/** A camera frame, four bytes a pixel. */
export interface Image {
  pixels: Uint8Array;
  width: number;
  height: number;
  /** Rows may be padded past `4 * width`. */
  bytesPerRow: number;
  order: 'rgba' | 'bgra';
  timestampMs: number;
}
