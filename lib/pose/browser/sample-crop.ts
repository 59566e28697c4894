/** One colour's byte within a pixel, and the model input for each value of that byte. */
function channelOf(colourMatrix: Float32Array, bias: Float32Array, channel: number) {
  const weights = colourMatrix.subarray(4 * channel, 4 * channel + 4);
  const byte = weights.findIndex((weight) => weight !== 0);
  const levels = new Float32Array(256).map((_, level) =>
    Math.min(1, level * weights[byte] + bias[channel]),
  );
  return { shift: 8 * byte, levels };
}

/**
 * What a crop model computes, from the same inputs, written into `output`. A browser compiles this
 * loop, so there it takes a fraction of the model's time; on a phone it would be interpreted.
 */
export function sampleCrop([pixelBuffer, ...floats]: ArrayBuffer[], output: Float32Array) {
  const pixels = new Int32Array(pixelBuffer);
  const [xColumns, xRows, oneMinusWidth, yColumns, yRows, oneMinusHeight, strides, matrix, bias] =
    floats.map((buffer) => new Float32Array(buffer));
  const [red, green, blue] = [0, 1, 2].map((channel) => channelOf(matrix, bias, channel));
  const width = 1 - oneMinusWidth[0];
  const height = 1 - oneMinusHeight[0];
  const stride = strides[0] | 0;
  const side = xRows.length;

  for (let row = 0, at = 0; row < side; row++) {
    const rowX = xRows[row];
    const rowY = yRows[row];
    for (let column = 0; column < side; column++) {
      // The model adds in single precision, which decides the pixel at a boundary.
      const x = Math.fround(xColumns[column] + rowX);
      const y = Math.fround(yColumns[column] + rowY);
      const isInside = x >= 0 && x < width && y >= 0 && y < height;
      const pixel = isInside ? pixels[(y | 0) * stride + (x | 0)] : 0;
      output[at++] = red.levels[(pixel >> red.shift) & 255];
      output[at++] = green.levels[(pixel >> green.shift) & 255];
      output[at++] = blue.levels[(pixel >> blue.shift) & 255];
    }
  }
}
