const ROW_PADDING_BYTES = 64;

/** The picture with each row reversed. */
export function mirror(picture) {
  const pixels = picture.pixels.slice();
  const words = new Uint32Array(pixels.buffer);
  for (let row = 0; row < words.length; row += picture.width) {
    words.subarray(row, row + picture.width).reverse();
  }
  return { ...picture, pixels };
}

/** A VisionCamera `Frame` of an RGBA picture, laid out as that platform lays it out. */
export function createPhoneFrame(platform, { pixels, width, height }, timestampMs, isMirrored) {
  const isAndroid = platform === 'android';
  const bytesPerRow = 4 * width + ROW_PADDING_BYTES;
  // Android leaves the last row's padding out.
  const bytes = new Uint8Array(bytesPerRow * height - (isAndroid ? ROW_PADDING_BYTES : 0)).fill(99);
  for (let row = 0; row < height; row++) {
    const start = row * bytesPerRow;
    bytes.set(pixels.subarray(4 * width * row, 4 * width * (row + 1)), start);
    for (let at = start; !isAndroid && at < start + 4 * width; at += 4) {
      const red = bytes[at];
      bytes[at] = bytes[at + 2];
      bytes[at + 2] = red;
    }
  }
  const plane = { width: bytesPerRow / 4, height, bytesPerRow, getPixelBuffer: () => bytes.buffer };
  return {
    width,
    height,
    bytesPerRow,
    isMirrored,
    pixelFormat: isAndroid ? 'rgb-rgba-8-bit' : 'rgb-bgra-8-bit',
    timestamp: isAndroid ? timestampMs * 1e6 : timestampMs / 1e3,
    getPlanes: () => (isAndroid ? [plane] : []),
    getPixelBuffer() {
      if (isAndroid) throw new Error('This would lock a HardwareBuffer until garbage collection.');
      return bytes.buffer;
    },
    dispose: jest.fn(() => void bytes.fill(0)),
  };
}
